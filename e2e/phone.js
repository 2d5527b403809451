const { test: base, expect } = require('@playwright/test');

const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** The app in one tab, driven by touch. */
function phoneOf(page) {
	// Screens behind the top one stay in the page, hidden.
	const get = (id) => page.getByTestId(id).filter({ visible: true });

	let devtools;
	async function touchEvent(type, touchPoints, timestamp) {
		devtools ??= await page.context().newCDPSession(page);
		await devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
	}

	/** One finger along a path. Its events carry their own times, whatever the machine's speed. */
	async function touch(points, stepMs) {
		const start = Date.now();
		const timeAt = (step) => (start + step * stepMs) / 1000;
		for (const [index, point] of points.entries()) {
			await touchEvent(index ? 'touchMove' : 'touchStart', [point], timeAt(index));
			await page.waitForTimeout(stepMs);
		}
		await touchEvent('touchEnd', [], timeAt(points.length));
	}

	const phone = {
		page,
		get,
		touchEvent,
		async tap(...ids) {
			for (const id of ids) await get(id).first().tap();
		},
		async open() {
			await page.goto('/');
			await phone.tap('consent-decline');
		},
		/** `fields` are typed by test ID, and `taps` follow them. */
		async start(sport, fields = {}, taps = []) {
			await phone.tap(`sport-${sport}`);
			for (const [id, text] of Object.entries(fields)) await get(id).fill(text);
			await phone.tap(...taps, 'start');
			await expect(get('half-A')).toBeVisible();
		},
		/** Taps the halves for a string of rallies, such as 'AAB'. */
		async play(rallies) {
			const at = {
				A: centreOf(await get('half-A').boundingBox()),
				B: centreOf(await get('half-B').boundingBox()),
			};
			for (const side of rallies) await page.touchscreen.tap(at[side].x, at[side].y);
		},
		async expectPoints(a, b) {
			await expect(get('points-A')).toHaveText(String(a));
			await expect(get('points-B')).toHaveText(String(b));
		},
		async relaunch() {
			await page.reload();
			await phone.tap('resume');
		},
		buyPlus: () => phone.tap('history-link', 'buy-plus_monthly'),
		hold: async (id) => touch([centreOf(await get(id).boundingBox())], 700),
		async drag(id, dx, dy) {
			const { x, y } = centreOf(await get(id).first().boundingBox());
			await touch(
				Array.from({ length: 11 }, (_, step) => ({
					x: x + (dx * step) / 10,
					y: y + (dy * step) / 10,
				})),
				16,
			);
		},
	};
	return phone;
}

/** Every test also fails on an uncaught error, a console warning or a request to another origin. */
const test = base.extend({
	phone: async ({ page, baseURL }, provide) => {
		const complaints = [];
		page.on('pageerror', (error) => complaints.push(`uncaught: ${error.stack}`));
		page.on('console', (message) => {
			if (['warning', 'error'].includes(message.type())) complaints.push(message.text());
		});
		page.on('request', (request) => {
			const url = request.url();
			if (!url.startsWith(baseURL) && !/^(data|blob|about):/.test(url))
				complaints.push(`requested ${url}`);
		});
		await provide(phoneOf(page));
		expect(complaints).toEqual([]);
	},
});

module.exports = { test, expect, phoneOf };
