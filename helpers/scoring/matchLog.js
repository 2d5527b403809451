import { applyEvent, replay } from './engine.js';
import { isInPlay } from './score.js';
import { pickServer } from './serve.js';

/** A match's events and picks, and the score they give. A refused change returns the same match. */

export const MAX_EVENTS = 100_000;

export const replayed = (match, events, picks) => ({
	...match,
	events,
	picks,
	score: replay(match, events, picks),
});

export function withEvent(match, event) {
	const score = applyEvent(match, match.score, event);
	return score === match.score ? match : { ...match, events: match.events.concat(event), score };
}

export function withPick(match, side) {
	const score = pickServer(match, match.score, side);
	if (score === match.score) return match;
	const earlier = match.picks.filter(({ seq }) => seq < score.seq);
	return { ...match, picks: [...earlier, { seq: score.seq, side }], score };
}

/** Drops the last event, and with it any pick of server that was made after it. */
export function undone(match) {
	const { events, picks } = match;
	if (events.length === 0) return match;
	return replayed(
		match,
		events.slice(0, -1),
		picks.filter(({ seq }) => seq < events.length),
	);
}

/** The match if there is one and it is in progress, and otherwise null. */
export const ifInPlay = (match) => (match && isInPlay(match.score) ? match : null);
