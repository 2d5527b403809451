import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { holdScreenAwake } from '../helpers/device/keepAwake';
import { useOnForeground } from './useOnForeground';

export function useScreenAwake(isWanted) {
	const isOn = useIsFocused() && isWanted;
	// A browser drops the lock whenever its tab is hidden.
	const [returns, countReturn] = useReducer((count) => count + 1, 0);
	useOnForeground(countReturn);
	useEffect(() => (isOn ? holdScreenAwake() : undefined), [isOn, returns]);
}
