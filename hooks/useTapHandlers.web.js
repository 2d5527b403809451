import { useRef } from 'react';

const SLIDE_PX = 40;

/**
 * Answers when the finger lifts, as a phone does. A browser's click comes later, and not at all
 * after a slow or slightly sliding tap. A mouse, a keyboard and a screen reader still click.
 */
export function useTapHandlers(onTap) {
	const start = useRef(null);
	return {
		onPress: onTap,
		onTouchStart({ touches }) {
			start.current = touches.length === 1 ? [touches[0].pageX, touches[0].pageY] : null;
		},
		onTouchEnd(event) {
			const from = start.current;
			start.current = null;
			if (!from || event.isDefaultPrevented()) return;
			const { pageX, pageY } = event.changedTouches[0];
			if (Math.hypot(pageX - from[0], pageY - from[1]) > SLIDE_PX) return;
			// Once the browser takes a slide for a scroll, there is no click to cancel.
			if (event.cancelable) event.preventDefault();
			onTap();
		},
	};
}
