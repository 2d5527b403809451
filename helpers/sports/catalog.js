const BASE_RULES = {
	pointsPerSet: 1,
	requiredLead: 1,
	setsToWin: 1,
	pointCap: null,
	decidingSetPoints: null,
	decidingSetCap: null,
	tennisStyle: false,
	advantage: false,
	tiebreakAt: null,
	tiebreakPoints: 7,
	superTiebreak: false,
	superTiebreakPoints: 10,
	quarters: null,
	pointButtons: [1],
};

const rallySets = (pointsPerSet, setsToWin, more) => ({
	counting: 'rallySets',
	preset: { ...BASE_RULES, pointsPerSet, requiredLead: 2, setsToWin, ...more },
});

const tennisSets = () => ({
	...rallySets(6, 2, { tennisStyle: true, advantage: true, tiebreakAt: 6 }),
	counting: 'tennisSets',
	serve: 'byGame',
});

const runningTotal = (more) => ({ counting: 'runningTotal', preset: { ...BASE_RULES, ...more } });

const VOLLEYBALL_FORMATS = [
	{ id: 'bestOf5', label: 'Best of 5', rules: {} },
	{ id: 'bestOf3', label: 'Best of 3', rules: { setsToWin: 2 } },
	{ id: 'capped', label: 'Capped', rules: { setsToWin: 2, pointCap: 27, decidingSetCap: 17 } },
	{ id: 'oneSet', label: 'One set', rules: { setsToWin: 1 } },
];

/** Every sport, in Home's order. Ids are stored with matches, so they never change. */
// prettier-ignore
export const SPORTS = [
	{ id: 'volleyball', label: 'Volleyball', icon: 'volleyball', ...rallySets(25, 3, { decidingSetPoints: 15 }), serve: 'rallyWinnerWithToss', teams: true, changesEnds: true, formats: VOLLEYBALL_FORMATS },
	{ id: 'tennis', label: 'Tennis', icon: 'tennis', ...tennisSets() },
	{ id: 'miniTennis', label: 'Mini tennis', icon: 'tennis-ball', ...rallySets(10, 1) },
	{ id: 'padel', label: 'Padel', icon: 'racquetball', ...tennisSets() },
	{ id: 'tableTennis', label: 'Table tennis', icon: 'table-tennis', ...rallySets(11, 3), serve: 'twoEach' },
	{ id: 'badminton', label: 'Badminton', icon: 'badminton', ...rallySets(21, 2, { pointCap: 30 }), serve: 'rallyWinner' },
	{ id: 'pickleball', label: 'Pickleball', icon: 'dots-hexagon', ...rallySets(11, 2), hint: 'Tap points, not rallies' },
	{ id: 'squash', label: 'Squash', icon: 'racquetball', ...rallySets(11, 3), serve: 'rallyWinner' },
	{ id: 'basketball', label: 'Basketball', icon: 'basketball', ...runningTotal({ quarters: 4, pointButtons: [1, 2, 3] }), teams: true },
	{ id: 'soccer', label: 'Soccer', icon: 'soccer', ...runningTotal(), teams: true },
	{ id: 'hockey', label: 'Hockey', icon: 'hockey-puck', ...runningTotal(), teams: true },
	{ id: 'floorball', label: 'Floorball', icon: 'hockey-sticks', ...runningTotal(), teams: true },
	{ id: 'counter', label: 'Counter', icon: 'scoreboard-outline', ...runningTotal() },
];

const SPORTS_BY_ID = new Map(SPORTS.map((sport) => [sport.id, sport]));

export const sportOf = (id) => SPORTS_BY_ID.get(id);

export const hasSets = (id) => sportOf(id).counting !== 'runningTotal';

export const hasRallySets = (id) => sportOf(id).counting === 'rallySets';
