import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueue } from './createQueue.js';
import { openArchive } from './openArchive.js';
import { openRecord } from './openRecord.js';
import {
	isDraftsBySport,
	isEntitlement,
	isPlayerList,
	isProtectionMark,
	isSettings,
} from './shapes.js';

export { MOST_KEYS_A_READ, pagesOf } from './createMatchShelf.js';

const FIRST_SETTINGS = {
	appearance: 'system',
	vibration: true,
	statsConsent: null,
	consentAskedAt: null,
	seenUnreadableIds: [],
};

function guardWrites(backend, mayWrite) {
	const guarded =
		(method) =>
		(...args) =>
			mayWrite()
				? backend[method](...args)
				: Promise.reject(new Error('The app is open in another tab.'));
	return { ...backend, setItem: guarded('setItem'), multiRemove: guarded('multiRemove') };
}

/** Reads everything but the matches themselves, and writes nothing. */
export async function openStorage({ backend: device = AsyncStorage, mayWrite = () => true }) {
	const backend = guardWrites(device, mayWrite);
	const archive = await openArchive(backend);
	const open = (key, label, fits, rebuild) => openRecord(backend, { key, label, fits, rebuild });

	const [settings, drafts, players, entitlement, mark] = await Promise.all([
		open('settings', 'settings', isSettings, () => FIRST_SETTINGS),
		open('drafts', 'remembered rules', isDraftsBySport, () => ({})),
		open('players', 'saved players', isPlayerList, () => []),
		open('entitlement', 'subscription status', isEntitlement, () => null),
		// With the mark damaged there is no telling which matches were paid for, so all are kept.
		open('mark', 'subscription history', isProtectionMark, (wasDamaged) =>
			wasDamaged ? { lastProtectedId: archive.index.value.lastId } : null,
		),
	]);
	const records = { settings, drafts, players, entitlement, mark };

	return {
		...records,
		archive,
		enqueue: createQueue(),
		damagedRecords: [archive.index, ...Object.values(records)].filter((one) => one.wasDamaged),
	};
}
