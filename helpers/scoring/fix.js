import { isSetOver, setCap, setTarget } from './rallySets.js';
import { closeSet, isInPlay, openingScore } from './score.js';

function setTerms(rules, score) {
	const cap = setCap(rules, score);
	const lead = rules.requiredLead > 1 ? ` with a lead of ${rules.requiredLead}` : '';
	return `This set goes to ${setTarget(rules, score)}${lead}${cap ? `, or to the cap of ${cap}` : ''}.`;
}

/** Whether some rally can have ended the set at exactly this score. */
const endsOn = (rules, score, { a, b }) =>
	a !== b &&
	isSetOver(rules, score, a, b) &&
	!isSetOver(rules, score, Math.max(a, b) - 1, Math.min(a, b));

function problemWith(rules, score, set, isFinished) {
	if (!isInPlay(score)) {
		const isBlank = !isFinished && set.a + set.b === 0;
		return isBlank ? null : `The match was won in set ${score.sets.length}, so nothing follows it.`;
	}
	if (!isSetOver(rules, score, set.a, set.b)) {
		return isFinished ? `That score doesn't finish the set. ${setTerms(rules, score)}` : null;
	}
	if (!endsOn(rules, score, set)) {
		return `The set would have ended before that score. ${setTerms(rules, score)}`;
	}
	return isFinished ? null : 'That score ends the set. Enter it as a finished set.';
}

/** The first score that the rules cannot produce, as `{ row, message }`; the points come last. */
export function findFixProblem(rules, { sets, points }) {
	const score = openingScore();
	for (const [row, set] of [...sets, points].entries()) {
		const isFinished = row < sets.length;
		const message = problemWith(rules, score, set, isFinished);
		if (message) return { row, message };
		if (isFinished) closeSet(rules, score, set);
	}
	return null;
}

export function applyFix(rules, score, { sets, points }) {
	score.sets = [];
	score.setsA = score.setsB = 0;
	for (const set of sets) closeSet(rules, score, set);
	score.a = points.a;
	score.b = points.b;
}
