import { createServices as createDefaultServices } from '../helpers/services';
import { openStorage } from '../helpers/storage';
import { createAdStore } from './createAdStore';
import { createAttempt } from './createAttempt';
import { createHistoryStore } from './createHistoryStore';
import { createMatchStore } from './createMatchStore';
import { createPlusStore } from './createPlusStore';
import { createRecordStore } from './createRecordStore';

/** Loads what is stored and builds the stores: one run of the app. It never waits for Billing. */
export async function openSession({
	backend,
	mayWrite,
	notify,
	createServices = createDefaultServices,
}) {
	const storage = await openStorage({ backend, mayWrite });
	const { archive, enqueue, damagedRecords } = storage;
	const attempt = createAttempt(enqueue, notify);
	for (const record of damagedRecords) {
		await attempt(`Your ${record.label} could not be repaired`, () => record.save(record.value));
	}

	const settings = createRecordStore(storage.settings, attempt);
	const services = createServices({
		cachedEntitlement: storage.entitlement.value,
		wasSubscriber: storage.mark.value !== null,
		hasConsent: () => settings.getState().value.statsConsent === true,
	});
	const { billing, adSlot, stats } = services;

	const plus = createPlusStore({ storage, attempt, billing, stats, notify });
	const history = createHistoryStore({ archive, enqueue, attempt, plus });
	const matchInPlay = await archive.readMatchInPlay();
	await plus.getState().applyCache();
	await history.getState().refreshToday();

	return {
		services,
		settings,
		plus,
		history,
		match: createMatchStore({ matchInPlay, archive, attempt, plus, stats }),
		drafts: createRecordStore(storage.drafts, attempt),
		players: createRecordStore(storage.players, attempt),
		ads: createAdStore(adSlot),
		repairedLabels: damagedRecords.map(({ label }) => label),

		/** For launch and each return to the foreground. */
		async catchUp() {
			await plus.getState().check();
			await history.getState().purge();
		},
	};
}
