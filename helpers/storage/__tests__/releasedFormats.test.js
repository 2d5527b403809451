import { createDisk } from '../../../testing/createDisk';
import { launch, setClock } from '../../../testing/sessions';
import { shareText } from '../../results/resultWords';
import { undone } from '../../scoring';
import format1 from './fixtures/format-1.json';

// The sample is what release 1.0.0 stored. It is never edited or generated again.
test('everything stored in format 1 opens whole', async () => {
	setClock('2027-01-08 09:00');
	const app = await launch(createDisk(Object.entries(format1)));
	const { matches, unreadableIds } = await app.history.getState().readPage(null, 30);
	expect([app.repairedLabels, app.toasts, unreadableIds]).toEqual([[], [], []]);

	expect(matches.map(shareText)).toEqual([
		'Counter · Blue 1–0 Red',
		'Floorball · Blue 0–4 Red',
		'Hockey · Blue 3–0 Red',
		'Soccer · Blue 2–2 Red',
		'Squash · Blue 0–3 Red · 0:11 0:11 0:11',
		'Pickleball · Blue 2–0 Red · 11:0 11:0',
		'Mini tennis · Blue 0–1 Red · 0:10',
		'Table tennis · Blue 0–0 Red · 3:0 · ended early',
		'Badminton · Blue 1–0 Red · 30:29 9:7 · ended early',
		'Basketball · Blue 6–8 Red',
		'Padel · Blue 2–1 Red · 6:0 0:6 [10:7]',
		'Tennis · Blue 2–0 Red · 7:6(5) 6:0',
	]);
	expect(matches.at(-1)).toMatchObject({
		startedAt: '2027-01-06T14:00:00.000Z',
		playedMs: 84 * 20_000,
	});

	const { live, board } = app.store();
	expect(live).toMatchObject({ swapped: true, sideA: { name: 'Falcons 🏐', color: '#15803D' } });
	expect(board).toMatchObject({ pointsWords: '8:5', stage: 'Deciding set', changeEnds: true });
	const backTo = (seq) => live.events.slice(seq).reduce(undone, live).score;
	expect([backTo(54).pick, backTo(53).sets, backTo(0).pick]).toEqual([
		'A',
		[{ a: 27, b: 26 }],
		'B',
	]);

	expect(app.plus.getState()).toMatchObject({
		isPlus: true,
		entitlement: { productId: 'plus_yearly' },
	});
	expect(app.settings.getState().value).toMatchObject({
		appearance: 'night',
		vibration: false,
		statsConsent: true,
	});
	expect(app.players.getState().value).toMatchObject([
		{ name: 'Falcons 🏐', kind: 'team' },
		{ name: 'Zoë', kind: 'player' },
	]);
	expect(app.drafts.getState().value).toMatchObject({
		volleyball: { decidingSetCap: '17' },
		padel: { advantage: false },
	});
});

test('format 1 history outlives the subscription that it was stored under', async () => {
	setClock('2029-01-01 09:00');
	const disk = createDisk(Object.entries(format1));
	expect((await launch(disk)).isPlus()).toBe(false);
	expect([...disk.items.keys()]).toEqual(Object.keys(format1));
});
