import * as fc from 'fast-check';
import { fixOf, logged, newMatch, played } from '../../../testing/matches';
import { describeBoard } from '../../board';
import { csvRowOf } from '../../results/csv';
import { shareText } from '../../results/resultWords';
import { summarize, undone, withPick } from '../../scoring';
import { decodeMatch, encodeMatch } from '../matchRecord';

const SAMPLES = [
	played(
		logged(played(withPick(newMatch('volleyball'), 'B'), 'AB20 A5'), fixOf('25:20 3:4')),
		'B3',
	),
	played(newMatch('tennis'), 'AAAABBBB6 B5 A7 A24'),
	logged(logged(played(newMatch('basketball'), 'AB9'), { type: 'quarter' }), { type: 'end' }),
];

test('a 180-rally match takes under 2 KB, and no record is short enough for the iOS manifest', () => {
	expect(
		Buffer.byteLength(
			encodeMatch(played(newMatch('volleyball'), 'AB20 A5 AB20 B5 AB20 A5 AB20 B5')),
		),
	).toBeLessThan(2000);
	expect(encodeMatch(newMatch('counter')).length).toBeGreaterThan(1024);
});

test.each([
	['a newer version', '"version":1', '"version":2'],
	["another match's id", '"id":1', '"id":2'],
	['a point moved to the other side', '"log":"A', '"log":"B'],
	['impossible rules', '"setsToWin":3', '"setsToWin":0'],
	['a pick after the last event', '"seq":0', '"seq":999'],
])('a record with %s is refused', (_, from, to) => {
	const text = encodeMatch(played(withPick(newMatch('volleyball'), 'B'), 'A3'));
	expect(text).toContain(from);
	expect(() => decodeMatch(1, text.replace(from, to))).toThrow();
});

test('seeded damage is either refused, or leaves a usable match with its true score', () => {
	const scraps = fc.oneof(
		fc.string({ maxLength: 3 }),
		fc.constantFrom('', 'A', 'B', 'S', '9', '-', 'zzzzzzzzzzzz', 'null', '[]', '{}', '"', '1e999'),
	);
	const outcomes = { read: 0, refused: 0 };
	fc.assert(
		fc.property(
			fc.constantFrom(...SAMPLES),
			fc.noBias(fc.nat(9999)),
			fc.nat(6),
			scraps,
			(sample, place, length, scrap) => {
				const text = encodeMatch(sample).trimEnd();
				const at = place % text.length;
				let match;
				try {
					match = decodeMatch(1, text.slice(0, at) + scrap + text.slice(at + length));
				} catch {
					outcomes.refused += 1;
					return;
				}
				outcomes.read += 1;
				const summary = summarize(match);
				expect(summary.setScores).toEqual(summarize(sample).setScores);
				expect(
					JSON.stringify([shareText(summary), csvRowOf(summary), describeBoard(match)]),
				).not.toMatch(/NaN|undefined|Invalid/);
				expect(decodeMatch(1, encodeMatch(undone(match))).events).toHaveLength(
					match.events.length - 1,
				);
			},
		),
		{ numRuns: 6000 },
	);
	expect(Math.min(outcomes.read, outcomes.refused)).toBeGreaterThan(50);
});
