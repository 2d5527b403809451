import { findFixProblem } from '../scoring/index.js';
import { readWholeNumber } from '../sports/wholeNumber.js';

const MOST_POINTS = 999;

/** Reads the Fix form's rows of typed `{ a, b }`, the current points last, as `{ fix }` or `{ problem }`. */
export function readFixRows(rules, rows) {
	const scores = rows.map((row, index) => {
		const isCurrent = index === rows.length - 1;
		const read = (text) =>
			isCurrent && text.trim() === '' ? 0 : readWholeNumber(text, 0, MOST_POINTS);
		return { a: read(row.a), b: read(row.b) };
	});
	const row = scores.findIndex(({ a, b }) => a === null || b === null);
	if (row >= 0) {
		return {
			problem: { row, message: `Enter both scores as whole numbers from 0 to ${MOST_POINTS}.` },
		};
	}
	const fix = { sets: scores.slice(0, -1), points: scores[scores.length - 1] };
	const problem = findFixProblem(rules, fix);
	return problem ? { problem } : { fix };
}
