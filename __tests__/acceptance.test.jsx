import { fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

import { shareAsync } from 'expo-sharing';
import {
	buyPlus,
	covered,
	find,
	get,
	openApp,
	play,
	playSoccer,
	points,
	sharedFile,
	start,
	tap,
	type,
} from '../testing/screens';

test('1. volleyball’s deciding set ends at 15', async () => {
	await openApp();
	await start('volleyball');
	await play('A25 B25 A25 B25 B13 A14');
	expect([points(), find('result')]).toEqual(['14:13', null]);
	await play('A');
	expect(get('result')).toHaveTextContent(/Home win.*3–2.*25:0 0:25 25:0 0:25 15:13/);
});

test('2. badminton is capped at 30', async () => {
	await openApp();
	await start('badminton');
	await play('AB29 A');
	expect(get('set-strip')).toHaveTextContent('30:29');
	expect(get('cue-A')).toHaveTextContent(/Won set 1/);
});

test('3. a golden point wins the game, with no Adv', async () => {
	await openApp();
	await start('tennis', {}, ['rule-advantage']);
	await play('AB3');
	expect(points()).toBe('40:40');
	await play('B');
	expect(get('games-B')).toHaveTextContent('1');
	expect([points(), screen.queryByText(/Adv/)]).toEqual(['0:0', null]);
});

test('4. a tiebreak is recorded as 7:6(5)', async () => {
	await openApp();
	await start('tennis');
	await play('AAAABBBB6 B5 A7');
	expect(get('set-strip')).toHaveTextContent('7:6(5)');
});

test('5. Undo reopens a finished match, which is listed once', async () => {
	await openApp();
	await start('volleyball', { 'rule-setsToWin': '2' });
	await play('A50');
	await tap('result-undo');
	expect([points(), find('result')]).toEqual(['24:0', null]);
	await play('B A');
	await tap('done');
	expect(get('match-row')).toHaveTextContent(/Home 2–0 Away.*25:0 25:1/);
});

test('6. a match resumes after a kill, and Undo reaches 0:0', async () => {
	const app = await openApp();
	await start('volleyball');
	await play('AB10 A2');
	await app.relaunch();
	expect(get('resume')).toHaveTextContent(/Home 0–0 Away.*12:10/);
	await tap('resume');
	expect(points()).toBe('12:10');
	await tap(...Array(22).fill('undo'));
	expect(points()).toBe('0:0');
	expect(get('undo')).toBeDisabled();
});

test('7. a long press renames, and the name survives a relaunch', async () => {
	const app = await openApp();
	await start('volleyball');
	fireEvent(get('name-A'), 'longPress');
	type('rename-input', ' Blue ');
	await tap('confirm');
	expect(covered('name-A')).toHaveTextContent('Blue');
	await app.relaunch();
	await tap('resume');
	expect(get('name-A')).toHaveTextContent('Blue');
	expect(points()).toBe('0:0');
});

test('8. yesterday’s match is purged at launch, and today’s stays', async () => {
	const app = await openApp();
	await playSoccer();
	jest.setSystemTime(new Date('2027-01-07T09:00'));
	await start('hockey');
	await tap('end', 'confirm', 'done');
	expect(app.disk.matchKeys()).toHaveLength(2);
	await app.relaunch();
	expect(app.disk.matchKeys()).toEqual(['match:2']);
	expect(get('match-row')).toHaveTextContent(/Hockey/);
});

test('9. History opens the Paywall for a free user', async () => {
	await openApp();
	await tap('history-link');
	expect(get('buy-plus_yearly')).toHaveTextContent(/7-day free trial.*\$9\.99 a year/);
	expect(screen.getByText(/No money is charged/)).toBeOnTheScreen();
});

test('10. Export CSV offers a header and two rows to the share sheet', async () => {
	await openApp();
	await buyPlus();
	await playSoccer();
	await playSoccer();
	await tap('history-link', 'export-csv');
	const [uri] = shareAsync.mock.lastCall;
	expect(uri).toBe('file:///cache/score-keeper-2027-01-06.csv');
	const row = { sport: 'Soccer', setScores: '2–1', winner: 'Home' };
	expect(parse(sharedFile(), { bom: true, columns: true })).toMatchObject([row, row]);
});

test('11. a cap under points per set shows an error and disables Start', async () => {
	await openApp();
	await tap('sport-volleyball');
	type('rule-pointsPerSet', '11');
	type('rule-pointCap', '10');
	expect(get('rule-error')).toHaveTextContent(/Point cap must be more than points per set \(11\)/);
	expect(get('start')).toBeDisabled();
});

test.each([
	['consent-decline', []],
	['consent-allow', ['match_started', 'match_ended']],
])('12. after %s, a full match records %j', async (consent, events) => {
	const app = await openApp({ consent });
	await start('miniTennis');
	await play('A10');
	expect(get('result')).toBeOnTheScreen();
	expect(app.services.stats.events).toEqual(events);
});
