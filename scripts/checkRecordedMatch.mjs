import { isDeepStrictEqual } from 'node:util';
import {
	applyEvent,
	isInPlay,
	openingScore,
	pickServer,
	serverOf,
	setScoresOf,
} from '../helpers/scoring/index.js';
import { hasSets, sportOf } from '../helpers/sports/catalog.js';

/** Every way in which the engine disagrees with one recorded match. */
export function checkRecordedMatch({
	sport,
	rules,
	rallies,
	servers,
	values,
	periodOf,
	...result
}) {
	if (!sportOf(sport)) throw new Error(`unknown sport "${sport}"`);
	if (!/^[AB]*$/.test(rallies)) throw new Error('rallies must be a string of A and B');
	const format = { sport, rules: { ...sportOf(sport).preset, ...rules } };
	const problems = [];
	let score = openingScore();
	const play = (event) => {
		const before = score;
		score = applyEvent(format, score, event);
		return score !== before;
	};

	for (const [index, side] of [...rallies].entries()) {
		const rally = `rally ${index + 1}`;
		if (!isInPlay(score)) return [...problems, `the match was over before ${rally}`];
		while (score.quarter < Number(periodOf?.[index])) {
			if (!play({ type: 'quarter' })) return [...problems, `no next quarter before ${rally}`];
		}
		if (servers) {
			// Only a toss is taken from the record; the engine has to know every other server.
			const isToss = index === 0 || serverOf(format, score) === null;
			if (isToss) score = pickServer(format, score, servers[index]);
			const server = serverOf(format, score);
			if (server !== servers[index]) {
				problems.push(`${rally}: ${server} serves, recorded ${servers[index]}`);
			}
		}
		if (!play({ type: 'point', side, value: Number(values?.[index] ?? 1) })) {
			return [...problems, `${rally} has a value that the rules do not allow`];
		}
	}
	if (!hasSets(sport)) play({ type: 'end' });

	for (const [field, played] of Object.entries({
		sets: setScoresOf(format, score),
		winner: score.winner,
	})) {
		if (!isDeepStrictEqual(played, result[field])) {
			problems.push(
				`${field} ${JSON.stringify(played)}, recorded ${JSON.stringify(result[field])}`,
			);
		}
	}
	return problems;
}
