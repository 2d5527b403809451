import { hasRallySets, hasSets, sportOf } from '../sports/catalog.js';
import { applyFix, findFixProblem } from './fix.js';
import { settleRally } from './rallySets.js';
import { copyOfScore, isInPlay, leaderOf, openingScore } from './score.js';
import { pickServer } from './serve.js';
import { settleTennisPoint } from './tennisSets.js';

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

function applyRules(format, settle, score, event) {
	const { rules } = format;
	switch (event.type) {
		case 'point':
			if (event.value !== 1 && !rules.pointButtons.includes(event.value)) return false;
			if (event.side === 'A') score.a += event.value;
			else score.b += event.value;
			settle(rules, score);
			return true;
		case 'quarter':
			if (!canStartQuarter(format, score)) return false;
			score.quarter += 1;
			return true;
		case 'fix':
			if (!hasRallySets(format.sport) || findFixProblem(rules, event)) return false;
			applyFix(rules, score, event);
			return true;
		case 'end':
		case 'giveUp':
			if (event.type === 'end' && endFinishes(format, score)) {
				score.status = 'finished';
				score.winner = leaderOf(score);
			} else score.status = 'abandoned';
			return true;
		default:
			throw new Error(`Unknown event type: ${event.type}`);
	}
}

/** Works in place, since a copy for each event would make a replay several times slower. */
function advance(format, settle, score, event) {
	if (!isInPlay(score) || !applyRules(format, settle, score, event)) return false;
	score.event = event;
	score.seq += 1;
	score.pick = null;
	return true;
}

/**
 * The score after an event, or the very same score if the rules do not allow the event.
 * `format` is anything with a `sport` id and `rules`, such as a match.
 */
export function applyEvent(format, score, event) {
	const next = copyOfScore(score);
	return advance(format, settleOf(format.sport), next, event) ? next : score;
}

/** Plays a whole log. `picks` lists each `{ seq, side }` picked to serve after `seq` events. */
export function replay(format, events, picks = []) {
	const settle = settleOf(format.sport);
	let score = openingScore();
	let played = 0;
	for (const { seq, side } of picks) {
		for (; played < seq; played += 1) advance(format, settle, score, events[played]);
		score = pickServer(format, score, side);
	}
	for (; played < events.length; played += 1) advance(format, settle, score, events[played]);
	return score;
}
