import { useRef } from 'react';
import { answerTouch, claim, distanceBetween, startOf } from '../helpers/device/touches';

const SLIDE_PX = 40;

/**
 * Answers when a finger lifts, as a phone does. A browser's click comes later, and not at all
 * after a slow or sliding tap or beside a resting finger. A mouse and a keyboard still click.
 */
export function useTapHandlers(onTap, onHold) {
	const starts = useRef(new Map());
	return {
		onPress: onTap,
		onLongPress: onHold,
		onTouchStart(event) {
			if (!claim(event)) return;
			for (const touch of event.changedTouches) {
				if (event.currentTarget.contains(touch.target))
					starts.current.set(touch.identifier, startOf(event, touch));
			}
		},
		onTouchCancel: () => starts.current.clear(),
		onTouchEnd(event) {
			if (!claim(event)) return;
			// Stops the click, which would also land on any dialog that a hold has opened.
			if (event.cancelable) event.preventDefault();
			for (const touch of event.changedTouches) {
				const start = starts.current.get(touch.identifier);
				starts.current.delete(touch.identifier);
				if (start && distanceBetween(start, touch) <= SLIDE_PX)
					answerTouch(start, event, onTap, onHold);
			}
		},
	};
}
