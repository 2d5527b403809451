import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import App from '../App';
import { createServices } from '../helpers/services';
import { createDisk } from './createDisk';
import { rallies } from './matches';

// Covered parts count too: the board keeps its score under a dialog or the result.
const ANYWHERE = { includeHiddenElements: true };

export const get = (id) => screen.getByTestId(id);
export const find = (id) => screen.queryByTestId(id);
export const covered = (id) => screen.getByTestId(id, ANYWHERE);

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(...ids) {
	for (const id of ids) {
		fireEvent.press(screen.getAllByTestId(id)[0]);
		await wait();
	}
}

export const type = (id, text) => fireEvent.changeText(get(id), text);

export async function play(script) {
	const halves = { A: get('half-A'), B: get('half-B') };
	for (const side of rallies(script)) fireEvent.press(halves[side]);
	await wait();
}

export const points = () =>
	`${covered('points-A').props.children}:${covered('points-B').props.children}`;

export const server = () => ['A', 'B'].filter((side) => find(`serve-${side}`)).join('');

export async function start(sport, fields = {}, taps = []) {
	await tap(`sport-${sport}`);
	for (const [id, text] of Object.entries(fields)) type(id, text);
	await tap(...taps, 'start');
}

export async function returnToForeground() {
	const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
	await act(async () => listeners.forEach(([, listener]) => listener('active')));
	await wait();
}

/** The whole app on an empty disk, past the consent sheet. `prepare` adjusts the local services. */
export async function openApp({ consent = 'consent-decline', prepare } = {}) {
	// React's act() waits on these, and would hang on fakes.
	const doNotFake = ['nextTick', 'setImmediate', 'queueMicrotask'];
	jest.useFakeTimers({ now: new Date('2027-01-06T14:00'), doNotFake });
	const app = { disk: createDisk() };

	function createTestServices(needs) {
		app.services = createServices(needs);
		prepare?.(app.services);
		return app.services;
	}

	async function mount() {
		render(<App backend={app.disk} createServices={createTestServices} />);
		await wait();
	}

	app.relaunch = async (localTime) => {
		screen.unmount();
		if (localTime) jest.setSystemTime(new Date(localTime.replace(' ', 'T')));
		await mount();
	};
	await mount();
	if (consent) await tap(consent);
	return app;
}

/** The text of the file that was last offered to the share sheet. */
export const sharedFile = () =>
	jest.requireMock('expo-file-system').written.get(shareAsync.mock.lastCall[0]);

export const buyPlus = () => tap('history-link', 'buy-plus_yearly');

export async function playSoccer() {
	await start('soccer');
	await play('A2 B');
	await tap('end', 'confirm', 'done');
}
