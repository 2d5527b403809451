import { fireEvent, screen } from '@testing-library/react-native';
import { find, get, openApp, play, points, start, tap, type } from '../testing/screens';

let app;
beforeEach(async () => {
	app = await openApp();
});

test('the Capped format gives both sides set point at 26:26', async () => {
	await start('volleyball', {}, ['format-capped']);
	await play('AB26');
	expect(get('rule-line')).toHaveTextContent(/cap 27/);
	for (const id of ['cue-A', 'cue-B']) expect(get(id)).toHaveTextContent('Set point');
});

test('one set goes to 25, and the deciding set comes back with a second set', async () => {
	await start('volleyball', { 'rule-setsToWin': '1' });
	await play('A15');
	expect(find('result')).toBeNull();
	await play('A10');
	expect(get('result')).toHaveTextContent(/25:0/);
	await tap('done', 'sport-volleyball');
	expect(find('rule-decidingSetPoints')).toBeNull();
	await tap('plus-setsToWin');
	expect(get('rule-decidingSetPoints')).toHaveDisplayValue('15');
});

test('the deciding set drops to match on leaving the field, not while typing', async () => {
	await tap('sport-volleyball');
	type('rule-pointsPerSet', '2');
	type('rule-pointsPerSet', '21');
	fireEvent(get('rule-pointsPerSet'), 'blur');
	expect(get('rule-decidingSetPoints')).toHaveDisplayValue('15');
	type('rule-pointsPerSet', '11');
	await tap('start', 'back', 'sport-volleyball');
	expect(get('rule-summary')).toHaveTextContent(/to 11 · decider to 11/);
});

test('rules are remembered for good, and names and colours for the day', async () => {
	await start('volleyball', { 'name-input-A': ' Falcons ' }, [
		'format-bestOf3',
		'color-A',
		'color-Green',
	]);
	await tap('end', 'confirm');
	await app.relaunch();
	await tap('sport-volleyball');
	expect(get('name-input-A')).toHaveDisplayValue('Falcons');
	expect(screen.getByLabelText('Colour of side A: Green')).toBeOnTheScreen();

	await app.relaunch('2027-01-07 09:00');
	await tap('sport-volleyball');
	expect(get('name-input-A')).toHaveDisplayValue('Home');
	expect(get('format-bestOf3')).toBeChecked();
	await tap('reset-rules');
	expect(get('format-bestOf5')).toBeChecked();
});

test('an empty name disables Start and says why', async () => {
	await tap('sport-squash');
	type('name-input-B', '  ');
	expect(get('name-error-B')).toHaveTextContent(/1 to 30/);
	expect(get('start')).toBeDisabled();
});

test('badminton that runs out of court time keeps both scores', async () => {
	await start('badminton');
	await play('B15 A21 B7 A9');
	await tap('end', 'confirm');
	expect(get('result')).toHaveTextContent(/Ended early.*21:15 9:7/);
});

test('basketball scores by its buttons only, and goes to overtime on a tie', async () => {
	await start('basketball', { 'rule-quarters': '2' });
	await tap('half-A', 'name-A', 'add-A-3', 'add-B-2', 'next-quarter');
	expect([points(), find('next-quarter')]).toEqual(['3:2', null]);
	await tap('add-B-1', 'next-quarter');
	expect(get('rule-line')).toHaveTextContent('Overtime 1');
	await tap('end', 'confirm');
	expect(get('result')).toHaveTextContent(/Draw.*3–3/);
});
