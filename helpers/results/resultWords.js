import { sideOf } from '../sides/sides.js';
import { hasSets, sportOf } from '../sports/catalog.js';
import { joinParts } from '../sports/ruleWords.js';

export const pairWords = ({ a, b }, { mark = ':', swapped = false } = {}) =>
	swapped ? `${b}${mark}${a}` : `${a}${mark}${b}`;

/** "25:20", "7:6(5)", "[10:7]", or "6:6(3:2)" for a tiebreak that was never finished. */
export function setWords(set, options) {
	const { a, b, tiebreak } = set;
	if (!tiebreak) return pairWords(set, options);
	if (a + b <= 1) return `[${pairWords(tiebreak, options)}]`;
	const inBrackets = a === b ? pairWords(tiebreak, options) : Math.min(tiebreak.a, tiebreak.b);
	return `${pairWords(set, options)}(${inBrackets})`;
}

export const setScoresWords = ({ setScores }, options) =>
	setScores.map((set) => setWords(set, options)).join(' ');

/** Set scores for lists and results, where a sport without sets has said it all in its tally. */
export const setsLine = (summary) => (hasSets(summary.sport) ? setScoresWords(summary) : '');

/** Sets won, or the total in a sport without sets: "2–1". */
export const tallyWords = ({ sport, setsA, setsB, setScores }) =>
	pairWords(hasSets(sport) ? { a: setsA, b: setsB } : setScores[0], { mark: '–' });

export const matchupWords = (summary) =>
	`${summary.sideA.name} ${tallyWords(summary)} ${summary.sideB.name}`;

export function outcomeWords(summary) {
	if (summary.status === 'abandoned') return 'Ended early';
	if (!summary.winner) return 'Draw';
	return `${sideOf(summary, summary.winner).name} ${sportOf(summary.sport).teams ? 'win' : 'wins'}`;
}

export const endedEarlyWords = ({ status }) => status === 'abandoned' && 'ended early';

export const shareText = (summary) =>
	joinParts(
		sportOf(summary.sport).label,
		matchupWords(summary),
		setsLine(summary),
		endedEarlyWords(summary),
	);

export const minutesPlayed = ({ playedMs }) => Math.round(playedMs / 60_000);

export function durationWords(summary) {
	const minutes = minutesPlayed(summary);
	if (minutes === 0) return 'under a minute';
	return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
