import { readRecordText, writeRecordText } from './recordText.js';

function readValue(text, fits) {
	try {
		const value = readRecordText(text);
		return fits(value) ? value : undefined;
	} catch {
		// Reported to the user through `wasDamaged`.
		return undefined;
	}
}

/**
 * One small stored value. `rebuild(wasDamaged)` supplies it when it is missing or damaged, and
 * damaged text is copied aside before anything is written over it.
 */
export async function openRecord(backend, { key, label, fits, rebuild }) {
	const text = await backend.getItem(key);
	const stored = text === null ? undefined : readValue(text, fits);
	const wasDamaged = text !== null && stored === undefined;
	let mustCopyAside = wasDamaged;

	const record = {
		label,
		wasDamaged,
		value: stored ?? (await rebuild(wasDamaged)),
		async save(value) {
			if (mustCopyAside) await backend.setItem(`damaged:${key}:${Date.now()}`, text);
			mustCopyAside = false;
			await backend.setItem(key, writeRecordText(value));
			record.value = value;
		},
	};
	return record;
}
