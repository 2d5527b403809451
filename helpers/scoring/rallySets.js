import { closeSet, isDecidingSet, isRaceWon } from './score.js';

export const setTarget = (rules, score) =>
	(isDecidingSet(rules, score) && rules.decidingSetPoints) || rules.pointsPerSet;

export const setCap = (rules, score) =>
	(isDecidingSet(rules, score) && rules.decidingSetCap) || rules.pointCap;

/** Whether the set being played in `score` is over at a:b, or was over before reaching it. */
export function isSetOver(rules, score, a, b) {
	const target = setTarget(rules, score);
	const highest = Math.max(a, b);
	if (highest < target) return false;
	// With a lead of 1 the target is its own cap: 25:25 is never reached.
	const cap = rules.requiredLead === 1 ? target : (setCap(rules, score) ?? Infinity);
	return highest >= cap || isRaceWon(a, b, target, rules.requiredLead);
}

export function settleRally(rules, score) {
	const { a, b } = score;
	if (isSetOver(rules, score, a, b)) closeSet(rules, score, { a, b });
}
