// Walks every screen at each size, checks it, and leaves its picture in test-results/screens/.
const { enlargeText, findLayoutFaults } = require('./layoutAudit');
const { test, expect } = require('./phone');

const SHORT = ['Falcons', 'Tigers'];
const LONG = ['Northside Volleyball U14 Blue', 'Northside Volleyball U14 Red'];
const WIDEST = ['W'.repeat(30), 'Wolverhampton Wanderers Women'];

const DEVICES = {
	'phone-night': { width: 390, height: 844, scheme: 'dark', names: SHORT },
	'phone-day': { width: 390, height: 844, scheme: 'light', names: LONG },
	small: { width: 320, height: 568, scheme: 'light', names: LONG },
	'small-large-text': { width: 320, height: 568, scheme: 'dark', names: WIDEST, textScale: 2 },
	landscape: { width: 844, height: 390, scheme: 'dark', names: SHORT },
	'small-landscape': { width: 568, height: 320, scheme: 'light', names: LONG, textScale: 2 },
	tablet: { width: 1024, height: 768, scheme: 'light', names: LONG },
};

for (const [device, { width, height, scheme, names, textScale }] of Object.entries(DEVICES)) {
	test.describe(device, () => {
		test.use({ viewport: { width, height }, colorScheme: scheme, deviceScaleFactor: 1 });
		const sides = { 'name-input-A': names[0], 'name-input-B': names[1] };

		async function inspect({ page }, screen) {
			await page.evaluate(() => document.fonts.ready);
			// The rally strip draws a frame after the score.
			await page.waitForTimeout(100);
			if (textScale) await page.evaluate(enlargeText, textScale);
			await expect.soft
				.poll(() => page.evaluate(findLayoutFaults), { message: screen, timeout: 3000 })
				.toEqual([]);
			await page.screenshot({ path: `test-results/screens/${device}/${screen}.png` });
		}

		test('volleyball fits', async ({ phone }) => {
			await phone.page.goto('/');
			await phone.get('consent-decline').waitFor();
			await inspect(phone, '01-consent');
			await phone.tap('consent-decline', 'sport-volleyball');
			for (const [id, text] of Object.entries(sides)) await phone.get(id).fill(text);
			await phone.tap('format-capped');
			await inspect(phone, '02-setup');
			await expect(phone.get('start')).toBeInViewport({ ratio: 1 });
			await phone.tap('start');
			await inspect(phone, '03-first-serve');
			const undoPlace = await phone.get('undo').boundingBox();
			const halfPlace = await phone.get('half-A').boundingBox();
			await phone.play(`${'AB'.repeat(20)}AABAA`);
			await inspect(phone, '04-set-point');
			await phone.play(`A${'AB'.repeat(26)}B`);
			await inspect(phone, '05-deciding-set');
			expect(await phone.get('half-A').boundingBox()).toEqual(halfPlace);
			await phone.play('AABABABBAABAA');
			await inspect(phone, '06-change-ends');
			await phone.tap('fix');
			await phone.get('fix-set-1-B').fill('24');
			await inspect(phone, '07-fix');
			await phone.tap('cancel');
			await phone.play('BBBBAAAAAA');
			await inspect(phone, '08-match-point');
			await phone.play('A');
			await inspect(phone, '09-result');
			expect(await phone.get('result-undo').boundingBox()).toEqual(undoPlace);
		});

		test('the other screens fit', async ({ phone }) => {
			await phone.open();
			await phone.start('tennis', sides);
			await phone.play(`${'A'.repeat(24)}${'AAAABBBB'.repeat(2)}AAABBBA`);
			await inspect(phone, '10-tennis');
			await phone.tap('end', 'confirm', 'done');
			await phone.start('basketball');
			for (let basket = 0; basket < 34; basket += 1) await phone.tap('add-A-3');
			await inspect(phone, '11-basketball');
			await phone.tap('back');
			await inspect(phone, '12-home');
			await phone.tap('history-link');
			await inspect(phone, '13-paywall');
			await phone.tap('buy-plus_yearly');
			await expect(phone.get('toast')).toBeHidden();
			await phone.tap('history-link');
			await inspect(phone, '14-history');
			await phone.tap('match-row');
			await inspect(phone, '15-detail');
			await phone.tap('share');
			await inspect(phone, '16-share');
			await phone.tap('cancel', 'back', 'back', 'players-link', 'add-player');
			await phone.get('player-name').fill(names[0]);
			await inspect(phone, '17-add-player');
			await phone.tap('confirm');
			await inspect(phone, '18-players');
			await phone.tap('back', 'settings-link');
			await inspect(phone, '19-settings');
			await phone.tap('back', 'sport-padel', 'color-A');
			await inspect(phone, '20-setup-padel');
		});
	});
}
