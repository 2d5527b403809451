const { SPORTS } = require('../helpers/sports/catalog');
const { test, expect } = require('./phone');

for (const { id, counting } of SPORTS) {
	test(`${id} is started, scored, reloaded, resumed, ended and undone`, async ({ phone }) => {
		const point = (side) => (id === 'basketball' ? `add-${side}-1` : `half-${side}`);
		const [none, one, two] = counting === 'tennisSets' ? [0, 15, 30] : [0, 1, 2];
		const finishes = counting === 'runningTotal' && id !== 'basketball';

		await phone.open();
		await phone.start(id);
		await phone.tap(point('A'), point('A'), point('B'));
		await phone.relaunch();
		await phone.expectPoints(two, one);
		await phone.tap('end', 'confirm');
		await expect(phone.get('result')).toContainText(finishes ? 'Home win' : 'Ended early');
		await phone.tap('result-undo');
		await phone.expectPoints(two, one);
		await phone.tap('undo');
		await phone.expectPoints(two, none);
	});
}
