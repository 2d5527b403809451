import { pairWords, setWords } from '../results/resultWords.js';
import {
	canPickServer,
	canStartQuarter,
	isChangeOfEnds,
	isInPlay,
	leaderOf,
	serverOf,
	setJustWon,
	stakeOf,
} from '../scoring/index.js';
import { ruleLineOf } from './ruleLine.js';
import { calledPoints, deuceCall } from './tennisCalls.js';

const STAKE_WORDS = { set: 'Set point', match: 'Match point' };

function cueOf(match, side) {
	const { rules, score, swapped } = match;
	if (!isInPlay(score)) return null;
	const set = setJustWon(score);
	const lines = [
		set && leaderOf(set) === side && `Won set ${score.sets.length}\n${setWords(set, { swapped })}`,
		STAKE_WORDS[stakeOf(match, score, side)] ?? deuceCall(rules, score),
	];
	return lines.filter(Boolean).join('\n') || null;
}

/** A won match keeps its last set on the board, where play would otherwise show the next 0:0. */
function numbersOf({ rules, score }) {
	const last = score.status === 'finished' && score.sets[score.sets.length - 1];
	if (!last)
		return { points: calledPoints(rules, score), games: { a: score.gamesA, b: score.gamesB } };
	const { a, b } = last.tiebreak ?? last;
	return { points: { a: String(a), b: String(b) }, games: last };
}

/** All that the Scoreboard shows, as plain values, so each part redraws only when its own changes. */
export function describeBoard(match) {
	const { rules, score } = match;
	const { points, games } = numbersOf(match);
	const server = serverOf(match, score);
	const half = (side, key, setsWon) => ({
		points: points[key],
		games: rules.tennisStyle ? games[key] : null,
		setsWon,
		serves: server === side,
		cue: cueOf(match, side),
	});
	return {
		A: half('A', 'a', score.setsA),
		B: half('B', 'b', score.setsB),
		...ruleLineOf(match, score),
		pointsWords: pairWords(points),
		server,
		isOver: !isInPlay(score),
		changeEnds: isChangeOfEnds(match, score),
		canPickServer: canPickServer(match, score),
		canStartQuarter: canStartQuarter(match, score),
	};
}
