import { fixOf, logged, newMatch, played } from '../../../testing/matches';
import { describeBoard, readFixRows, spokenScore, undoTargetOf } from '..';

const volleyball = (script, rules) => played(newMatch('volleyball', rules), script);

test.each([
	['A25', {}, 'Set 2 · to 25 · win by 2'],
	['A50 B50', {}, 'Deciding set · to 15 · win by 2'],
	[
		'A25 B25',
		{ setsToWin: 2, pointCap: 27, decidingSetCap: 17 },
		'Deciding set · to 15 · win by 2 · cap 17',
	],
	['A', { setsToWin: 1, decidingSetPoints: null }, 'Set 1 · to 25 · win by 2'],
])('the rule line after %s %j', (script, rules, line) => {
	const { stage, terms } = describeBoard(volleyball(script, rules));
	expect(`${stage} · ${terms}`).toBe(line);
});

test('a won set shows on its winner until the next rally, read as the halves are drawn', () => {
	const match = volleyball('A20 B25');
	expect(describeBoard(match)).toMatchObject({ A: { cue: null }, B: { cue: 'Won set 1\n20:25' } });
	expect(describeBoard({ ...match, swapped: true }).B.cue).toBe('Won set 1\n25:20');
	expect(describeBoard(played(match, 'A')).B.cue).toBeNull();
});

test('Undo says what it will take back', () => {
	expect(undoTargetOf(volleyball(''))).toBeNull();
	expect(undoTargetOf(volleyball('A3 B'))).toEqual({ side: 'B', words: '3:1' });
	expect(undoTargetOf(volleyball('B3 A25'))).toEqual({ side: 'A', words: '25:3' });
	expect(undoTargetOf(played(newMatch('tennis'), 'B4'))).toEqual({ side: 'B', words: 'game' });
	expect(undoTargetOf(logged(volleyball(''), fixOf('3:3')))).toEqual({
		side: null,
		words: 'Score fix',
	});
});

test('a screen reader hears the score, the stakes and the server', () => {
	const match = volleyball('B22 A24');
	expect(spokenScore(match, describeBoard(match))).toBe(
		'Blue 24, Red 22. Blue: Set point. Blue to serve',
	);
});

test('the Fix form reads typed numbers, and blank current points as 0', () => {
	const { rules } = newMatch('volleyball');
	expect(
		readFixRows(rules, [
			{ a: ' 025', b: '20 ' },
			{ a: '', b: '3' },
		]).fix,
	).toEqual({ sets: [{ a: 25, b: 20 }], points: { a: 0, b: 3 } });
	expect(
		readFixRows(rules, [
			{ a: '25', b: '' },
			{ a: '', b: '' },
		]).problem,
	).toEqual({ row: 0, message: expect.stringMatching(/0 to 999/) });
});
