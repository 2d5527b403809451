import { sportOf } from './catalog.js';

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

const setsWords = ({ setsToWin }) => (setsToWin === 1 ? 'One set' : `First to ${setsToWin} sets`);

const targetWords = (points, cap) => `to ${points}${cap ? ` (cap ${cap})` : ''}`;

export const leadWords = ({ requiredLead }) => requiredLead > 1 && `win by ${requiredLead}`;

const SUMMARIES = {
	rallySets: (rules) => [
		setsWords(rules),
		targetWords(rules.pointsPerSet, rules.pointCap),
		rules.decidingSetPoints &&
			`decider ${targetWords(rules.decidingSetPoints, rules.decidingSetCap ?? rules.pointCap)}`,
		leadWords(rules),
	],
	tennisSets: (rules) => [
		setsWords(rules),
		`${rules.pointsPerSet} games`,
		rules.advantage ? 'advantage' : 'golden point',
		rules.tiebreakAt ? `tiebreak at ${rules.tiebreakAt}:${rules.tiebreakAt}` : 'no tiebreak',
		rules.superTiebreak && 'super tiebreak',
	],
	runningTotal: ({ quarters, pointButtons }) => [
		quarters && countOf(quarters, 'quarter'),
		pointButtons.length > 1 ? pointButtons.map((value) => `+${value}`).join(', ') : '+1 a tap',
		'ends when you tap End',
	],
};

/** The whole format in one line, for Setup and Match Detail. */
export const rulesInWords = (sportId, rules) =>
	joinParts(...SUMMARIES[sportOf(sportId).counting](rules));
