import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announce } from '../helpers/device/announce';

/** iOS has no live regions, so a message that appears has to be announced. */
export function useAlertForVoiceOver(message) {
	useEffect(() => {
		if (message && Platform.OS === 'ios') announce(message);
	}, [message]);
}
