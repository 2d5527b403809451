import { useEffect } from 'react';
import { useHistory } from './useSession';

/** Spares a match from the midnight purge for as long as this screen is open. */
export function useHoldOnScreen(id) {
	const holdOnScreen = useHistory((state) => state.holdOnScreen);
	useEffect(() => holdOnScreen(id), [holdOnScreen, id]);
}
