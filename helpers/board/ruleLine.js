import {
	isAnnouncedDecider,
	isInPlay,
	isSuperTiebreak,
	setCap,
	setTarget,
	tiebreakTarget,
} from '../scoring/index.js';
import { hasSets, sportOf } from '../sports/catalog.js';
import { joinParts, leadWords } from '../sports/ruleWords.js';

/** Where the match is: "Set 2", "Deciding set", "Quarter 3", "Overtime 1"; null if it has no parts. */
export function stageWords({ sport, rules }, score) {
	if (hasSets(sport)) {
		return isAnnouncedDecider(rules, score) ? 'Deciding set' : `Set ${score.sets.length + 1}`;
	}
	if (rules.quarters === null) return null;
	const overtime = score.quarter - rules.quarters;
	return overtime > 0 ? `Overtime ${overtime}` : `Quarter ${score.quarter} of ${rules.quarters}`;
}

const TERMS = {
	rallySets(rules, score) {
		const cap = setCap(rules, score);
		return joinParts(`to ${setTarget(rules, score)}`, leadWords(rules), cap && `cap ${cap}`);
	},
	tennisSets(rules, score) {
		const tiebreak = tiebreakTarget(rules, score);
		if (!tiebreak) return `to ${rules.pointsPerSet} games`;
		return `${isSuperTiebreak(rules, score) ? 'super tiebreak' : 'tiebreak'} to ${tiebreak}`;
	},
	runningTotal: () => '',
};

export function ruleLineOf(match, score) {
	if (!isInPlay(score)) return { stage: 'Final', terms: '' };
	const { label, counting } = sportOf(match.sport);
	return { stage: stageWords(match, score) ?? label, terms: TERMS[counting](match.rules, score) };
}
