import { sportOf } from '../sports/catalog.js';
import { applyEvent } from './engine.js';
import { setTarget } from './rallySets.js';
import { isAnnouncedDecider, isInPlay } from './score.js';

/** 'match' or 'set' if the next point would win it for this side, found by playing that point. */
export function stakeOf(format, score, side) {
	const next = applyEvent(format, score, { type: 'point', side, value: 1, at: score.at });
	if (next.sets === score.sets) return null;
	return isInPlay(next) ? 'set' : 'match';
}

/** The set that the latest event won, if that event was a point. */
export const setJustWon = (score) =>
	score.event?.type === 'point' && score.sets !== score.previous.sets
		? score.sets[score.sets.length - 1]
		: null;

export function isChangeOfEnds({ sport, rules }, score) {
	if (!sportOf(sport).changesEnds || !isInPlay(score) || score.event?.type !== 'point')
		return false;
	if (setJustWon(score)) return true;
	if (!isAnnouncedDecider(rules, score)) return false;
	const halfway = Math.ceil(setTarget(rules, score) / 2);
	const { previous } = score;
	return Math.max(score.a, score.b) === halfway && Math.max(previous.a, previous.b) < halfway;
}

/** The latest rallies of this set since any fix, oldest first, each with its winner's new total. */
export function latestRallies(score, most) {
	const rallies = [];
	for (let at = score; rallies.length < most && at.event?.type === 'point'; at = at.previous) {
		if (setJustWon(at)) break;
		const { side } = at.event;
		rallies.unshift({ seq: at.seq, side, total: side === 'A' ? at.a : at.b });
	}
	return rallies;
}
