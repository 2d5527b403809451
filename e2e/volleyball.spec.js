const { existsSync, readFileSync } = require('node:fs');
const { test, expect } = require('./phone');

const RECORDED_MATCHES = '../shared/matches/volleyball.jsonl';

test.beforeEach(({ phone }) => phone.open());

test('the deciding set ends at 15, and Undo reopens the match', async ({ phone }) => {
	await phone.start('volleyball');
	await phone.play(
		`${('A'.repeat(25) + 'B'.repeat(25)).repeat(2)}${'B'.repeat(13)}${'A'.repeat(14)}`,
	);
	await expect(phone.get('cue-A')).toHaveText('Match point');
	await phone.play('AB');
	await expect(phone.get('result')).toContainText(/Home win.*3–2.*15:13/);
	await phone.tap('result-undo');
	await phone.expectPoints(14, 13);
	await phone.play('B');
	await phone.expectPoints(14, 14);
});

test('a match resumes after a reload', async ({ phone }) => {
	await phone.start('volleyball');
	await phone.play(`${'AB'.repeat(10)}AA`);
	await phone.page.reload();
	await expect(phone.get('resume')).toContainText('12:10');
	await phone.tap('resume');
	await phone.expectPoints(12, 10);
});

test('a long press renames without scoring, and a tap on the name scores', async ({ phone }) => {
	await phone.start('volleyball');
	await phone.hold('name-A');
	await expect(phone.get('rename-input')).toBeFocused();
	await phone.page.keyboard.type('Blue');
	await phone.tap('confirm');
	await phone.relaunch();
	await expect(phone.get('name-A')).toHaveText('Blue');
	await phone.expectPoints(0, 0);
	await phone.tap('name-A');
	await phone.expectPoints(1, 0);
});

test('invalid rules show an error and disable Start', async ({ phone }) => {
	await phone.tap('sport-volleyball');
	await phone.get('rule-pointsPerSet').fill('11');
	await phone.get('rule-pointCap').fill('10');
	await expect(phone.get('rule-error')).toContainText('Point cap');
	await expect(phone.get('start')).toBeDisabled();
});

test('a slow or sliding tap, a mouse and a keyboard each score once', async ({ phone, page }) => {
	await phone.start('volleyball');
	await phone.hold('points-A');
	await phone.drag('points-A', 0, 25);
	await phone.get('half-B').click();
	await phone.get('half-B').press('Enter');
	await phone.expectPoints(2, 2);
	await expect(page.getByTestId('announcer')).toHaveText('Home 2, Away 2. Away to serve');
	await page.getByLabel('Rename Away').press('Enter');
	await expect(phone.get('rename-input')).toHaveValue('Away');
});

test('a double tap on Resume or Cancel does not score', async ({ phone }) => {
	await phone.start('volleyball');
	for (const [opener, id] of [
		['back', 'resume'],
		['end', 'cancel'],
	]) {
		await phone.tap(opener);

		const { x, y, height } = await phone.get(id).boundingBox();
		// The touches carry their own times, so that a slow machine makes the same double tap.
		const now = Date.now() / 1000;
		for (const timestamp of [now, now + 0.15]) {
			await phone.touchEvent('touchStart', [{ x: x + 40, y: y + height - 8 }], timestamp);
			await phone.touchEvent('touchEnd', [], timestamp + 0.03);
			await expect(phone.get(id)).toHaveCount(0);
		}
		await phone.expectPoints(0, 0);
	}
});

test('a resting finger neither scores nor stops the taps beside it', async ({ phone, page }) => {
	await phone.start('volleyball');
	const send = (type, ...points) => phone.touchEvent(type, points);
	const [resting, tapping] = [
		{ id: 0, x: 380, y: 500 },
		{ id: 1, x: 100, y: 500 },
	];
	await send('touchStart', resting);
	for (let taps = 0; taps < 3; taps += 1) {
		await page.waitForTimeout(450);
		await send('touchStart', resting, tapping);
		await send('touchEnd', tapping);
	}
	await send('touchEnd');
	await phone.expectPoints(3, 0);
});

test('Rename stays usable in the strip that a keyboard leaves', async ({ phone, page }) => {
	await phone.start('volleyball');
	await phone.hold('name-B');
	await page.setViewportSize({ width: 800, height: 140 });
	await expect(phone.get('rename-input')).toBeInViewport({ ratio: 1 });
	await phone.get('rename-input').fill('Otters');
	await phone.tap('confirm');
	await page.setViewportSize({ width: 800, height: 360 });
	await expect(phone.get('name-B')).toHaveText('Otters');
});

test('no tap or key scores behind a dialog', async ({ phone, page }) => {
	await phone.start('volleyball');
	await phone.get('half-A').focus();
	await phone.tap('end');
	await phone.tap('cancel', 'end');
	await page.touchscreen.tap(60, 650);
	for (const key of ['Enter', 'Space']) await page.keyboard.press(key);
	await phone.get('half-A').focus();
	await page.keyboard.press('Enter');
	await phone.tap('cancel');
	await phone.expectPoints(0, 0);
});

test('turning the phone keeps the score, the server and Undo', async ({ phone, page }) => {
	await phone.start('volleyball');
	await phone.play(`${'A'.repeat(25)}B`);
	await page.setViewportSize({ width: 844, height: 390 });
	await phone.tap('day-night');
	await phone.expectPoints(0, 1);
	await expect(phone.get('serve-B')).toBeVisible();
	await phone.tap('undo', 'undo');
	await phone.expectPoints(24, 0);
});

test('a real five-setter with a reload in every set ends on its result, and undoes to 0:0', async ({
	phone,
}) => {
	test.skip(!existsSync(RECORDED_MATCHES), 'The recorded matches are not beside the project.');
	const { rallies, sets, winner } = readFileSync(RECORDED_MATCHES, 'utf8')
		.trim()
		.split('\n')
		.map((line) => JSON.parse(line))
		.find((match) => match.sets.length === 5);

	await phone.start('volleyball');
	let next = 0;
	for (const { a, b } of sets) {
		await phone.play(rallies.slice(next, next + 11));
		await phone.relaunch();
		await phone.play(rallies.slice(next + 11, next + a + b));
		next += a + b;
	}
	await expect(phone.get('result')).toContainText(winner === 'A' ? 'Home win' : 'Away win');
	await expect(phone.get('result')).toContainText(sets.map(({ a, b }) => `${a}:${b}`).join(' '));

	await phone.tap('result-undo', ...Array(rallies.length - 1).fill('undo'));
	await phone.expectPoints(0, 0);
	await expect(phone.get('rule-line')).toContainText('Set 1');
	await expect(phone.get('undo')).toBeDisabled();
});
