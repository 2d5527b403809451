import { BLUE, RED } from '../../../testing/matches';
import { readName, shortName } from '../names';
import { MOST_SAVED_PLAYERS, withPlayer } from '../savedPlayers';
import { withSide } from '../sides';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([
	['  Blue \n', 'Blue'],
	['U14\t\u00A0 Red', 'U14 Red'],
	['Zoe\u0308', 'Zoë'],
	['東京', '東京'],
	[FAMILY.repeat(30), FAMILY.repeat(30)],
])('%j is the name %j', (typed, name) => {
	expect(readName(typed)).toEqual({ name });
});

test.each([
	['', /Enter a name/],
	[' \u200B ', /Enter a name/],
	['x'.repeat(31), /30 characters at most/],
	[`a${'\u0301'.repeat(600)}`, /30 characters at most/],
])('a bad name is refused with its cause (%#)', (typed, message) => {
	expect(readName(typed)).toEqual({ error: expect.stringMatching(message) });
});

test('a short name keeps what tells two names apart, and whole emoji', () => {
	expect(shortName('Northside Volleyball U14 Blue', 'Northside Volleyball U14 Red', 10)).toBe(
		'…U14 Blue',
	);
	expect(shortName('Northside Volleyball U14 Girls', 'Northside Volleyball U16 Girls', 9)).toBe(
		'…U14 Gir…',
	);
	expect(shortName('NorthsideVolleyballA', 'NorthsideVolleyballB', 6)).toBe('…allA');
	expect(shortName('Falcons Volleyball', 'Tigers Volleyball', 8)).toBe('Falcons…');
	expect(shortName(FAMILY.repeat(5), 'Red', 3)).toBe(`${FAMILY.repeat(2)}…`);
});

test("taking the rival's colour trades colours", () => {
	expect(withSide({ sideA: BLUE, sideB: RED }, 'A', { color: RED.color })).toMatchObject({
		sideA: { color: RED.color },
		sideB: { color: BLUE.color },
	});
});

test('saved players get distinct ids, up to a stated limit', () => {
	const add = (players) =>
		withPlayer(players, { name: 'Sam', color: BLUE.color, kind: 'player' }, 1000);
	const full = Array.from({ length: MOST_SAVED_PLAYERS }).reduce(add, []);
	expect(new Set(full.map(({ id }) => id)).size).toBe(MOST_SAVED_PLAYERS);
	expect(() => add(full)).toThrow('500 at most');
});
