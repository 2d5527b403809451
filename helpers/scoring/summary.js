import { hasSets } from '../sports/catalog.js';
import { isInPlay } from './score.js';
import { tiebreakTarget } from './tennisSets.js';

const LONGEST_COUNTED_GAP_MS = 3 * 60 * 60 * 1000;

function unfinishedSet(rules, score) {
	const { a, b, gamesA, gamesB } = score;
	if (!rules.tennisStyle) return a + b > 0 ? { a, b } : null;
	const games = { a: gamesA, b: gamesB };
	if (a + b > 0 && tiebreakTarget(rules, score)) return { ...games, tiebreak: { a, b } };
	return gamesA + gamesB > 0 ? games : null;
}

/** Finished sets, then the unfinished one. A sport without sets has its total as the one entry. */
export function setScoresOf({ sport, rules }, score) {
	if (!hasSets(sport)) return [{ a: score.a, b: score.b }];
	const unfinished = unfinishedSet(rules, score);
	return unfinished ? [...score.sets, unfinished] : score.sets;
}

/** A clock set back, or a match ended the next day, leaves a gap that is not play. */
function playedMsOf({ startedAt, events }) {
	let total = 0;
	let before = Date.parse(startedAt);
	for (const { at } of events) {
		if (at > before && at - before <= LONGEST_COUNTED_GAP_MS) total += at - before;
		before = at;
	}
	return total;
}

/** A match without its events: what lists, results and exports need. */
export function summarize(match) {
	const { id, sport, rules, sideA, sideB, startedAt, score } = match;
	return {
		id,
		sport,
		rules,
		sideA,
		sideB,
		startedAt,
		endedAt: isInPlay(score) ? null : new Date(score.event.at).toISOString(),
		status: score.status,
		winner: score.winner,
		setScores: setScoresOf(match, score),
		setsA: score.setsA,
		setsB: score.setsB,
		currentSet: score.sets.length + (score.status === 'finished' && hasSets(sport) ? 0 : 1),
		quarter: rules.quarters === null ? null : score.quarter,
		playedMs: playedMsOf(match),
	};
}
