import { replayed, undone, withEvent, withPick } from '../helpers/scoring';
import { sportOf } from '../helpers/sports/catalog';

export const BLUE = { name: 'Blue', color: '#1D4ED8', playerId: null };
export const RED = { name: 'Red', color: '#C81E1E', playerId: null };

export const setupOf = (sport, rules) => ({
	sport,
	rules: { ...sportOf(sport).preset, ...rules },
	sideA: BLUE,
	sideB: RED,
});

export const newMatch = (sport, rules) =>
	replayed(
		{ id: 1, ...setupOf(sport, rules), startedAt: '2027-01-06T19:05:00.000Z', swapped: false },
		[],
		[],
	);

/** 'A3 B2 AB2' is AAABBABAB. */
export const rallies = (script) =>
	script.split(' ').flatMap((word) => {
		const [, sides, times] = /^([AB]*)(\d*)$/.exec(word);
		return [...sides.repeat(Number(times || 1))];
	});

/** Adds an event `gap` milliseconds after the one before it. */
export const logged = (match, event, gap = 30_000) =>
	withEvent(match, { ...event, at: (match.score.event?.at ?? Date.parse(match.startedAt)) + gap });

export const played = (match, script) =>
	rallies(script).reduce(
		(before, side) => logged(before, { type: 'point', side, value: 1 }),
		match,
	);

export const pair = (text) => {
	const [a, b] = text.split(':').map(Number);
	return { a, b };
};

/** '25:20 12:9' is one finished set and the current points. */
export function fixOf(text) {
	const scores = text.split(' ').map(pair);
	return { type: 'fix', sets: scores.slice(0, -1), points: scores.at(-1) };
}

export function acted(match, action) {
	if (action.type === 'undo') return undone(match);
	if (action.type === 'pick') return withPick(match, action.side);
	const { gap, ...event } = action;
	return logged(match, event, gap);
}
