import { pairWords } from '../results/resultWords.js';
import { setJustWon } from '../scoring/index.js';

import { calledPoints } from './tennisCalls.js';

const EVENT_WORDS = { quarter: 'Next quarter', end: 'End', giveUp: 'Giving up', fix: 'Score fix' };

function pointWords({ rules, swapped }, score) {
	if (rules.pointButtons.length > 1) return `+${score.event.value}`;
	const set = setJustWon(score);
	if (set) return pairWords(set.tiebreak ?? set, { swapped });
	if (rules.tennisStyle && score.a + score.b === 0) return 'game';
	return pairWords(calledPoints(rules, score), { swapped });
}

/** What Undo would take back: whose point it was, if anyone's, and the words for it. */
export function undoTargetOf(match) {
	const { event } = match.score;
	if (!event) return null;
	return event.type === 'point'
		? { side: event.side, words: pointWords(match, match.score) }
		: { side: null, words: EVENT_WORDS[event.type] };
}
