import { useRef, useState } from 'react';

/** `[isBusy, run]`. A second press while a task runs is ignored, even before the next render. */
export function useBusy() {
	const isRunning = useRef(false);
	const [isBusy, setBusy] = useState(false);

	async function run(task) {
		if (isRunning.current) return;
		isRunning.current = true;
		setBusy(true);
		try {
			await task();
		} finally {
			isRunning.current = false;
			setBusy(false);
		}
	}
	return [isBusy, run];
}
