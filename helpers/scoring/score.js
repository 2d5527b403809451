/** All that is derived from a match's events. Only the engine changes one, and only its own copy. */
export const openingScore = () => ({
	event: null,
	seq: 0,
	status: 'inProgress',
	winner: null,
	sets: [],
	setsA: 0,
	setsB: 0,
	gamesA: 0,
	gamesB: 0,
	a: 0,
	b: 0,
	quarter: 1,
	evenServer: 'A',
	pick: null,
});

// A spread gives the copy a new hidden class, which makes every later replay several times slower.
export const copyOfScore = (score, changes) => Object.assign(openingScore(), score, changes);

export const isInPlay = (score) => score.status === 'inProgress';

export const isAtSetStart = (score) => score.a + score.b + score.gamesA + score.gamesB === 0;

export const leaderOf = ({ a, b }) => (a === b ? null : a > b ? 'A' : 'B');

export const isDecidingSet = (rules, score) =>
	score.setsA === rules.setsToWin - 1 && score.setsB === rules.setsToWin - 1;

/** A one-set match has no deciding set to announce, toss for or change ends in. */
export const isAnnouncedDecider = (rules, score) =>
	rules.setsToWin > 1 && isDecidingSet(rules, score);

export const isRaceWon = (a, b, target, lead) =>
	(a >= target || b >= target) && Math.abs(a - b) >= lead;

/** Records a finished set, and finishes the match if it was the last one needed. */
export function closeSet(rules, score, set) {
	score.sets = [...score.sets, set];
	score.a = score.b = score.gamesA = score.gamesB = 0;
	const setsWon = set.a > set.b ? ++score.setsA : ++score.setsB;
	if (setsWon === rules.setsToWin) {
		score.status = 'finished';
		score.winner = leaderOf(set);
	}
}
