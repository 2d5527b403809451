import { tiebreakTarget } from '../scoring/index.js';

const CALLS = ['0', '15', '30', '40'];

/** The points as they are called: 15, 30, 40 and Adv in a tennis game, plain numbers elsewhere. */
export function calledPoints(rules, score) {
	const { a, b } = score;
	if (!rules.tennisStyle || tiebreakTarget(rules, score)) return { a: String(a), b: String(b) };
	const call = (own, other) => CALLS[own] ?? (own > other ? 'Adv' : '40');
	return { a: call(a, b), b: call(b, a) };
}

export function deuceCall(rules, score) {
	const isDeuce = rules.tennisStyle && score.a >= 3 && score.a === score.b;
	if (!isDeuce || tiebreakTarget(rules, score)) return null;
	return rules.advantage ? 'Deuce' : 'Golden point';
}
