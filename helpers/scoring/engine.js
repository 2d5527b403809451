import { hasRallySets, hasSets, sportOf } from '../sports/catalog.js';
import { applyFix, findFixProblem } from './fix.js';
import { settleRally } from './rallySets.js';
import { isInPlay, leaderOf, openingScore, scoreAfter } from './score.js';
import { pickServer } from './serve.js';
import { settleTennisPoint } from './tennisSets.js';

export const MAX_EVENTS = 100_000;

const SETTLE_POINT = {
	rallySets: settleRally,
	tennisSets: settleTennisPoint,
	runningTotal: () => {},
};

const settleOf = (sportId) => SETTLE_POINT[sportOf(sportId).counting];

export const canStartQuarter = ({ rules }, score) =>
	isInPlay(score) &&
	rules.quarters !== null &&
	(score.quarter < rules.quarters || score.a === score.b);

/** Whether End gives a result here, rather than leaving the match ended early. */
export const endFinishes = ({ sport, rules }, score) =>
	!hasSets(sport) && score.quarter >= (rules.quarters ?? 1);

function advance(format, settle, before, event) {
	if (!isInPlay(before)) return before;
	const { rules } = format;
	const score = scoreAfter(before, event);
	switch (event.type) {
		case 'point':
			if (event.value !== 1 && !rules.pointButtons.includes(event.value)) return before;
			if (event.side === 'A') score.a += event.value;
			else score.b += event.value;
			settle(rules, score);
			return score;
		case 'quarter':
			if (!canStartQuarter(format, before)) return before;
			score.quarter += 1;
			return score;
		case 'fix':
			if (!hasRallySets(format.sport) || findFixProblem(rules, event)) return before;
			applyFix(rules, score, event);
			return score;
		case 'end':
		case 'giveUp':
			if (event.type === 'end' && endFinishes(format, before)) {
				score.status = 'finished';
				score.winner = leaderOf(score);
			} else score.status = 'abandoned';
			return score;
		default:
			throw new Error(`Unknown event type: ${event.type}`);
	}
}

/**
 * The score after an event, or the very same score if the rules do not allow the event.
 * `format` is anything with a `sport` id and `rules`, such as a match.
 */
export const applyEvent = (format, score, event) =>
	advance(format, settleOf(format.sport), score, event);

/** Plays a whole log. `picks` maps a count of events to the server picked at that moment. */
export function replay(format, events, { picks = new Map(), startedAt = 0 } = {}) {
	const settle = settleOf(format.sport);
	let score = openingScore(startedAt);
	for (let seq = 0; ; seq += 1) {
		if (picks.size && picks.has(seq)) score = pickServer(format, score, picks.get(seq));
		if (seq === events.length) return score;
		score = advance(format, settle, score, events[seq]);
	}
}
