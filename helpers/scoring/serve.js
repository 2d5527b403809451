import { rivalOf } from '../sides/sides.js';
import { sportOf } from '../sports/catalog.js';
import { copyOfScore, isAnnouncedDecider, isAtSetStart, isInPlay } from './score.js';
import { tiebreakTarget } from './tennisSets.js';

function twoEachTurns(rules, { a, b }) {
	const pointsInPairs = Math.min(a + b, 2 * (rules.pointsPerSet - 1));
	return Math.floor(pointsInPairs / 2) + (a + b - pointsInPairs);
}

function gameTurns(rules, score) {
	const games = score.sets.reduce((sum, set) => sum + set.a + set.b, score.gamesA + score.gamesB);
	return games + (tiebreakTarget(rules, score) ? Math.ceil((score.a + score.b) / 2) : 0);
}

/**
 * `turn` counts how often the serve has passed by rotation, and `score.evenServer` has the even
 * turns. Where it gives null, the winner of the last rally serves.
 */
const SERVE_RULES = {
	rallyWinner: { turn: (rules, score) => (score.seq === 0 ? 0 : null) },
	rallyWinnerWithToss: {
		turn: (rules, score) => (isAtSetStart(score) ? score.sets.length : null),
		tossesForDecider: true,
	},
	twoEach: { turn: (rules, score) => score.sets.length + twoEachTurns(rules, score) },
	byGame: { turn: gameTurns },
};

const serveRuleOf = (sportId) => SERVE_RULES[sportOf(sportId).serve];

const afterTurns = (side, turns) => (turns % 2 ? rivalOf(side) : side);

const isJustFixed = (score) => score.event?.type === 'fix';

/** The side that serves next, or null if the sport has no marker or nobody knows. */
export function serverOf({ sport, rules }, score) {
	const rule = serveRuleOf(sport);
	if (!rule || !isInPlay(score)) return null;
	if (score.pick) return score.pick;
	if (isJustFixed(score)) return null;
	if (rule.tossesForDecider && isAtSetStart(score) && isAnnouncedDecider(rules, score)) return null;
	const turn = rule.turn(rules, score);
	return turn === null ? score.event.side : afterTurns(score.evenServer, turn);
}

export const canPickServer = ({ sport }, score) =>
	Boolean(serveRuleOf(sport)) && isInPlay(score) && (isAtSetStart(score) || isJustFixed(score));

export function pickServer(format, score, side) {
	if (!canPickServer(format, score) || score.pick === side) return score;
	const turn = serveRuleOf(format.sport).turn(format.rules, score);
	const evenServer = turn === null ? score.evenServer : afterTurns(side, turn);
	return copyOfScore(score, { evenServer, pick: side });
}
