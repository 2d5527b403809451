import { startTransition, useEffect, useState } from 'react';
import { useSession } from './useSession';

/**
 * Like useMatch, for the parts of the board that may draw a moment after the score does.
 * `select` must keep its identity between renders.
 */
export function useMatchAfterScore(select) {
	const { match } = useSession();
	const [value, setValue] = useState(() => select(match.getState()));
	useEffect(() => {
		const follow = (state) => startTransition(() => setValue(select(state)));
		follow(match.getState());
		return match.subscribe(follow);
	}, [match, select]);
	return value;
}
