/** Tells a tap that is meant to score from a hold, a resting finger and a double tap's echo. */

export const HOLD_MS = 500;
const RESTING_MS = 1200;
const ECHO_MS = 300;
const ECHO_PX = 24;

const claimed = new WeakSet();
let lastOtherTouch = null;

// The touch's own time, so that a busy moment cannot turn a tap into a hold.
const timeOf = (event) => event.nativeEvent.timestamp ?? event.timeStamp;

const markOf = (event, { pageX, pageY }) => ({ pageX, pageY, at: timeOf(event) });

export const distanceBetween = (one, other) =>
	Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);

/** Marks a touch event as dealt with, for the views that it bubbles on to. True the first time. */
export function claim({ nativeEvent }) {
	const isFirst = !claimed.has(nativeEvent);
	claimed.add(nativeEvent);
	return isFirst;
}

/** For the root view, which sees every touch end. */
export function noteTouchEnd(event) {
	lastOtherTouch = claim(event) ? markOf(event, event.nativeEvent.changedTouches[0]) : null;
}

/** Call it as a finger lands. A double tap on Resume or Save ends on the board that it uncovers. */
export function startOf(event, touch) {
	const start = markOf(event, touch);
	const isEcho =
		lastOtherTouch !== null &&
		Math.abs(start.at - lastOtherTouch.at) < ECHO_MS &&
		distanceBetween(start, lastOtherTouch) < ECHO_PX;
	return { ...start, isEcho };
}

export function answerTouch(start, endEvent, onTap, onHold) {
	if (timeOf(endEvent) - start.at >= (onHold ? HOLD_MS : RESTING_MS)) onHold?.();
	else if (!start.isEcho) onTap?.();
}
