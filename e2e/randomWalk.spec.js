const fc = require('fast-check');
const { test, expect } = require('./phone');

const STEPS = Number(process.env.WALK_STEPS ?? 400);
const SEEDS = (process.env.WALK_SEEDS ?? '1,2').split(',').map(Number);
const TYPED = [
	'',
	'0',
	'3',
	' 07 ',
	'25',
	'2,5',
	'-1',
	'999',
	'Zoë 🏐',
	'<b>x</b>',
	'W'.repeat(31),
];

// One landmark for each screen. A walk goes on past its steps until it has seen them all.
const LANDMARKS = [
	'sport-tennis',
	'start',
	'undo',
	'result',
	'paywall',
	'vibration',
	'detail-undo',
	'export-csv',
	'add-player',
];

/** Runs in the page. Marks one usable control, choosing first among kinds so that none crowds out the rest. */
function markControl([kindRoll, controlRoll]) {
	document.querySelector('[data-walk]')?.removeAttribute('data-walk');
	const usable = [
		...document.querySelectorAll('button, input, textarea, [role="radio"], [role="switch"]'),
	].filter(
		(control) =>
			control.checkVisibility() &&
			!control.closest('[inert], [aria-disabled="true"]') &&
			getComputedStyle(control).pointerEvents !== 'none',
	);
	const kinds = Object.values(
		Object.groupBy(usable, (control) =>
			(control.dataset.testid ?? '').replace(
				/^(sport|color|rule|plus|minus|fix|add-[AB])-.*/,
				'$1',
			),
		),
	);
	if (kinds.length === 0) return null;
	const kind = kinds[kindRoll % kinds.length];
	const control = kind[controlRoll % kind.length];
	control.dataset.walk = '';
	return {
		isField: control.matches('input, textarea'),
		shown: [...document.querySelectorAll('[data-testid]')]
			.filter((node) => node.checkVisibility())
			.map((node) => node.dataset.testid),
	};
}

for (const seed of SEEDS) {
	test(`random walk ${seed} meets no error, warning or dead end`, async ({ phone, page }) => {
		test.setTimeout(STEPS * 2000);
		const seen = new Set();
		const roll = fc.noBias(fc.nat(9999));
		await phone.open();

		const rolls = fc.sample(fc.tuple(roll, roll, roll), { seed, numRuns: 10 * STEPS });
		for (const [step, [kind, control, extra]] of rolls.entries()) {
			if (step >= STEPS && LANDMARKS.every((id) => seen.has(id))) break;
			if (extra % 60 === 0) await page.reload();
			// Drawing can replace the marked control, so the choice is made again until a tap lands.
			await expect(async () => {
				const marked = await page.evaluate(markControl, [kind, control]);
				expect(marked, 'a dead end').not.toBeNull();
				marked.shown.forEach((id) => seen.add(id));
				const target = page.locator('[data-walk]');
				if (marked.isField) await target.fill(TYPED[extra % TYPED.length], { timeout: 2000 });
				else await target.tap({ timeout: 2000 });
			}).toPass({ timeout: 15_000 });
		}
		expect(seen.has('recover'), 'the error page').toBe(false);
		expect(LANDMARKS.filter((id) => !seen.has(id))).toEqual([]);
	});
}
