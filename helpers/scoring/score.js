/**
 * A score is the state after one event, linked to the score before it. A published score never
 * changes, so Undo is `score.previous` and costs the same at any length of match.
 */

const LONGEST_COUNTED_GAP_MS = 3 * 60 * 60 * 1000;

export function openingScore(at) {
	return {
		previous: null,
		event: null,
		seq: 0,
		at,
		playedMs: 0,
		status: 'inProgress',
		winner: null,
		sets: [],
		setsA: 0,
		setsB: 0,
		gamesA: 0,
		gamesB: 0,
		a: 0,
		b: 0,
		quarter: 1,
		evenServer: 'A',
		pick: null,
	};
}

/** A copy for the engine to fill in. Spelled out because a spread is several times slower. */
export function scoreAfter(previous, event) {
	const gap = event.at - previous.at;
	return {
		previous,
		event,
		seq: previous.seq + 1,
		at: event.at,
		playedMs: previous.playedMs + (gap > 0 && gap <= LONGEST_COUNTED_GAP_MS ? gap : 0),
		status: previous.status,
		winner: previous.winner,
		sets: previous.sets,
		setsA: previous.setsA,
		setsB: previous.setsB,
		gamesA: previous.gamesA,
		gamesB: previous.gamesB,
		a: previous.a,
		b: previous.b,
		quarter: previous.quarter,
		evenServer: previous.evenServer,
		pick: null,
	};
}

export const isInPlay = (score) => score.status === 'inProgress';

export const isAtSetStart = (score) => score.a + score.b + score.gamesA + score.gamesB === 0;

export const leaderOf = ({ a, b }) => (a === b ? null : a > b ? 'A' : 'B');

export const isDecidingSet = (rules, score) =>
	score.setsA === rules.setsToWin - 1 && score.setsB === rules.setsToWin - 1;

/** A one-set match has no deciding set to announce, toss for or change ends in. */
export const isAnnouncedDecider = (rules, score) =>
	rules.setsToWin > 1 && isDecidingSet(rules, score);

export const isRaceWon = (a, b, target, lead) =>
	(a >= target || b >= target) && Math.abs(a - b) >= lead;

/** Records a finished set, and finishes the match if it was the last one needed. */
export function closeSet(rules, score, set) {
	score.sets = [...score.sets, set];
	score.a = score.b = score.gamesA = score.gamesB = 0;
	const setsWon = set.a > set.b ? ++score.setsA : ++score.setsB;
	if (setsWon === rules.setsToWin) {
		score.status = 'finished';
		score.winner = leaderOf(set);
	}
}
