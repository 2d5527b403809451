import { afterDelay, createDisk, failWith } from '../../testing/createDisk';
import { fixOf, setupOf } from '../../testing/matches';
import { launch, setClock } from '../../testing/sessions';

const SHORT = { setsToWin: 2, pointsPerSet: 3, decidingSetPoints: 2 };
const point = (side) => (app) => app.store().addPoint(side);
const reopen = (id, giveUpId) => (app) => app.store().reopen(id, giveUpId);

// Match 1 is a bystander, match 2 is in progress, and these steps play match 3.
const STEPS = [
	(app) => app.start('volleyball', SHORT),
	(app) => app.store().pickServer('B'),
	...[...'ABAA'].map(point),
	(app) => app.store().undo(),
	(app) => app.store().swap(),
	(app) => app.store().rename('A', 'Otters'),
	(app) => app.store().fix(fixOf('3:1 1:3 1:0')),
	point('A'),
	(app) => app.store().undo(),
	point('A'),
	reopen(2),
	point('B'),
	reopen(3, 2),
	(app) => app.store().end(),
	(app) => app.history.getState().remove(3),
];

async function prepared() {
	const disk = createDisk();
	const app = await launch(disk);
	await app.playSoccer();
	await app.start('badminton');
	await app.play('A4 B2');
	return { disk, app };
}

/** All that a user could find after a relaunch on a copy of this disk. */
async function relaunched(disk) {
	const app = await launch(createDisk(disk.items));
	const { readMatch, unreadableIds } = app.history.getState();
	const matches = await Promise.all([1, 2, 3, 4].map(readMatch));
	const storedInPlay = disk
		.matchKeys()
		.filter((key) => disk.items.get(key).includes('"inProgress"'));
	expect(storedInPlay).toEqual(app.store().live ? [`match:${app.store().live.id}`] : []);
	expect([unreadableIds, app.repairedLabels, app.toasts]).toEqual([[], [], []]);
	return { live: app.store().live, matches };
}

const inTurn = async (app) => {
	for (const step of STEPS) await step(app);
};

let states;
let bystander;

// The clock stands still, so that every run of the steps writes the same bytes.
const stopClock = () =>
	jest.useFakeTimers({
		now: new Date('2027-01-06T14:00'),
		doNotFake: ['setTimeout', 'clearTimeout'],
	});
beforeEach(stopClock);

beforeAll(async () => {
	stopClock();
	const { disk, app } = await prepared();
	bystander = disk.items.get('match:1');
	states = [await relaunched(disk)];
	disk.aroundWrite = async (apply) => {
		apply();
		states.push(await relaunched(disk));
	};
	for (const step of STEPS) expect(await step(app)).toBe(true);
});

test('the steps pass through every kind of write', () => {
	// Starting and each reopening write the index, and two of the three give up a match first.
	expect(states).toHaveLength(1 + STEPS.length + 3 + 2);
	expect(states.at(-1).matches.map((match) => match?.score.status)).toEqual([
		'finished',
		'abandoned',
		undefined,
		undefined,
	]);
});

describe.each([
	['in turn', (apply) => apply(), inTurn],
	['with slow writes', afterDelay(2), inTurn],
	[
		'with slow writes and every tap at once',
		afterDelay(2),
		(app) => STEPS.map((step) => step(app)),
	],
])('%s', (_, write, runSteps) => {
	test.each([false, true])(
		'a kill at any write (landed: %s) leaves the state on one side of it',
		async (lands) => {
			for (let target = 1; target < states.length; target += 1) {
				const { disk, app } = await prepared();
				let count = 0;
				await new Promise((killed) => {
					disk.aroundWrite = async (apply) => {
						count += 1;
						if (count < target) return write(apply);
						if (lands) await write(apply);
						killed();
						return new Promise(() => {});
					};
					runSteps(app);
				});
				expect(await relaunched(disk)).toEqual(states[lands ? target : target - 1]);
				expect(disk.items.get('match:1')).toBe(bystander);
			}
		},
	);
});

test.each([0, 2])(
	'a failure of any %i ms write says so, and screen and disk stay in step',
	async (ms) => {
		for (let target = 1; target < states.length; target += 1) {
			const { disk, app } = await prepared();
			let count = 0;
			disk.aroundWrite = (apply) =>
				++count === target ? failWith('I/O error')() : afterDelay(ms)(apply);
			for (const step of STEPS) {
				const hadFailed = count >= target;
				await step(app);
				const stored = await relaunched(disk);
				if (!hadFailed && count >= target) {
					expect(stored).toEqual(states[target - 1]);
					expect(app.toasts).toEqual([
						expect.objectContaining({ detail: 'I/O error', isError: true }),
					]);
				}
				const { live, board } = app.store();
				expect(board.isOver ? null : live).toEqual(stored.live);
			}
			expect(disk.items.get('match:1')).toBe(bystander);
		}
	},
);

describe('fast taps on slow storage', () => {
	const TAPS = 'A B A A B A';

	test.each([1, 2, 3, 4, 5, 6])('a failure of write %i costs that tap only', async (target) => {
		const { disk, app } = await prepared();
		let count = 0;
		disk.aroundWrite = (apply) =>
			++count === target ? failWith('I/O error')() : afterDelay(2)(apply);
		await app.play(TAPS);
		const { live } = await relaunched(disk);
		expect(live.events.slice(6).map(({ side }) => side)).toEqual(
			TAPS.split(' ').filter((_, index) => index !== target - 1),
		);
		expect(app.toasts).toHaveLength(1);
	});

	test('taps that are still waiting when the match ends are discarded', async () => {
		const { disk, app } = await prepared();
		disk.aroundWrite = afterDelay(1);
		await app.play('A45');
		expect((await relaunched(disk)).matches[1].events).toHaveLength(44);
	});
});

test('a failed write that iOS serves back from its cache is not believed', async () => {
	setClock('2027-01-06 14:00');
	const { disk, app } = await prepared();
	disk.aroundWrite = (apply) => {
		apply();
		throw new Error('I/O error');
	};
	await app.store().end();
	await app.history.getState().refreshToday();
	expect(app.history.getState().today.map(({ id }) => id)).toEqual([1]);
	expect(app.store().board.isOver).toBe(false);
});

test('a second press of Start does not abandon the match that the first began', async () => {
	const app = await launch(createDisk());
	const start = () => app.store().start(setupOf('volleyball'), null);
	expect(await Promise.all([start(), start()])).toEqual([true, false]);
});
