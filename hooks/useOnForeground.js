import { useEffect } from 'react';
import { AppState } from 'react-native';

export function useOnForeground(callback) {
	useEffect(() => {
		const listener = AppState.addEventListener('change', (state) => {
			if (state === 'active') callback();
		});
		return () => listener.remove();
	}, [callback]);
}
