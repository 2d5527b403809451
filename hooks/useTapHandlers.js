import { useRef } from 'react';
import { answerTouch, claim, HOLD_MS, startOf } from '../helpers/device/touches';

/**
 * Props for a Pressable that scores or undoes. The press is timed here, since React Native turns
 * a long press back into a tap as soon as the finger drifts.
 */
export function useTapHandlers(onTap, onHold) {
	const start = useRef(null);
	return {
		delayLongPress: HOLD_MS,
		onLongPress: onHold,
		onPressIn(event) {
			start.current = startOf(event, event.nativeEvent);
		},
		onTouchEnd: claim,
		onPress(event) {
			// A press from a screen reader or a keyboard has no touch.
			if (event?.nativeEvent?.changedTouches && start.current)
				answerTouch(start.current, event, onTap, onHold);
			else onTap?.();
			start.current = null;
		},
	};
}
