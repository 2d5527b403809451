import * as fc from 'fast-check';
import { anyActions, anyMatch } from '../../../testing/arbitraries';
import { acted, played } from '../../../testing/matches';
import { describeBoard, undoTargetOf } from '../../board';
import { hasRallySets, SPORTS } from '../../sports/catalog';
import { createLogEncoder } from '../../storage/eventLog';
import { decodeMatch, encodeMatch } from '../../storage/matchRecord';
import { findFixProblem, latestRallies, undone } from '..';

const seen = (match) =>
	JSON.stringify([
		describeBoard(match),
		latestRallies(match, 12),
		undoTargetOf(match),
		match.score,
	]);

/** Calls `check(before, after)` at every step of random matches. */
const atEveryStep = (sport, check) =>
	fc.assert(
		fc.property(anyMatch(sport), anyActions, (start, actions) => {
			actions.reduce((before, action) => {
				const after = acted(before, action);
				check(before, after);
				return after;
			}, start);
		}),
		{ numRuns: sport === 'volleyball' ? 120 : 15 },
	);

/** The spec's rule for a set, written without the engine's help. */
function isWonBySpec(rules, earlierSets, own, rival) {
	const setsOfA = earlierSets.filter(({ a, b }) => a > b).length;
	const isDeciding = setsOfA === rules.setsToWin - 1 && earlierSets.length === 2 * setsOfA;
	const target = (isDeciding ? rules.decidingSetPoints : null) ?? rules.pointsPerSet;
	const cap = (isDeciding ? rules.decidingSetCap : null) ?? rules.pointCap;
	return own === cap || (own >= target && own - rival >= rules.requiredLead);
}

describe.each(SPORTS.map(({ id }) => id))('%s', (sport) => {
	test('Undo restores exactly the earlier score, status and cues', () => {
		atEveryStep(sport, (before, after) => {
			if (after.events.length > before.events.length)
				expect(seen(undone(after))).toBe(seen(before));
		});
	});

	test('a relaunch at any step changes nothing, and the encoding loses nothing', () => {
		const encodeLog = createLogEncoder();
		atEveryStep(sport, (before, after) => {
			if (after === before) return;
			const reopened = decodeMatch(after.id, encodeMatch(after, encodeLog(after)));
			expect(reopened).toEqual(after);
		});
	});
});

describe.each(SPORTS.map(({ id }) => id).filter(hasRallySets))('%s sets', (sport) => {
	test('end on the first rally that can end them, and a cue shows exactly then', () => {
		atEveryStep(sport, (_, match) => {
			const { rules, score } = match;
			if (score.status !== 'inProgress') return;
			for (const [side, own, rival, setsWon] of [
				['A', score.a, score.b, score.setsA],
				['B', score.b, score.a, score.setsB],
			]) {
				const winsSet = isWonBySpec(rules, score.sets, own + 1, rival);
				const winsMatch = winsSet && setsWon + 1 === rules.setsToWin;
				const next = played(match, side).score;
				expect([next.sets.length > score.sets.length, next.winner === side]).toEqual([
					winsSet,
					winsMatch,
				]);
				const cue = /(Set|Match) point/.exec(describeBoard(match)[side].cue)?.[1];
				expect(cue).toBe(winsMatch ? 'Match' : winsSet ? 'Set' : undefined);
			}
		});
	});
});

test('Fix accepts exactly the scores that rallies can reach', () => {
	const SIZE = 12;
	fc.assert(
		fc.property(anyMatch('volleyball'), ({ rules }) => {
			const running = new Set(['0:0']);
			const finished = new Set();
			for (let a = 0; a <= SIZE; a += 1) {
				for (let b = 0; b <= SIZE; b += 1) {
					const score = `${a}:${b}`;
					const accepts = (fix) => findFixProblem(rules, fix) === null;
					expect([
						score,
						accepts({ sets: [], points: { a, b } }),
						accepts({ sets: [{ a, b }], points: { a: 0, b: 0 } }),
					]).toEqual([score, running.has(score), finished.has(score)]);
					if (!running.has(score)) continue;
					(isWonBySpec(rules, [], a + 1, b) ? finished : running).add(`${a + 1}:${b}`);
					(isWonBySpec(rules, [], b + 1, a) ? finished : running).add(`${a}:${b + 1}`);
				}
			}
		}),
		{ numRuns: 60 },
	);
});
