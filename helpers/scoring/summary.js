import { hasSets } from '../sports/catalog.js';
import { isInPlay } from './score.js';
import { tiebreakTarget } from './tennisSets.js';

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
		endedAt: isInPlay(score) ? null : new Date(score.at).toISOString(),
		status: score.status,
		winner: score.winner,
		setScores: setScoresOf(match, score),
		setsA: score.setsA,
		setsB: score.setsB,
		currentSet: score.sets.length + (score.status === 'finished' && hasSets(sport) ? 0 : 1),
		quarter: rules.quarters === null ? null : score.quarter,
		playedMs: score.playedMs,
	};
}
