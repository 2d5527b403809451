import { sportOf } from '../sports/catalog.js';
import { applyEvent } from './engine.js';
import { setTarget } from './rallySets.js';
import { isAnnouncedDecider, isAtSetStart, isInPlay } from './score.js';

/** 'match' or 'set' if the next point would win it for this side, found by playing that point. */
export function stakeOf(format, score, side) {
	const next = applyEvent(format, score, { type: 'point', side, value: 1 });
	if (next.sets === score.sets) return null;
	return isInPlay(next) ? 'set' : 'match';
}

const wasPoint = (score) => score.event?.type === 'point';

/** The set that the latest event won, if that event was a point. */
export const setJustWon = (score) =>
	wasPoint(score) && isAtSetStart(score) ? score.sets[score.sets.length - 1] : null;

export function isChangeOfEnds({ sport, rules }, score) {
	if (!sportOf(sport).changesEnds || !isInPlay(score) || !wasPoint(score)) return false;
	if (setJustWon(score)) return true;
	const halfway = Math.ceil(setTarget(rules, score) / 2);
	const [scorer, rival] = score.event.side === 'A' ? [score.a, score.b] : [score.b, score.a];
	return isAnnouncedDecider(rules, score) && scorer === halfway && rival < halfway;
}

/** The latest rallies of this set since any fix, oldest first, each with its winner's new total. */
export function latestRallies({ events, score }, most) {
	const totals = { A: score.a, B: score.b };
	const rallies = [];
	for (let seq = events.length; rallies.length < most && totals.A + totals.B > 0; seq -= 1) {
		const { type, side, value } = events[seq - 1];
		if (type !== 'point') break;
		rallies.unshift({ seq, side, total: totals[side] });
		totals[side] -= value;
	}
	return rallies;
}
