import { createStore } from 'zustand';
import { givesPlus } from '../helpers/plus/entitlement';

export const STORE_PATIENCE_MS = 10_000;

const BOUGHT_BUT_UNSAVED = {
	title: 'Plus is bought, but could not be saved',
	detail: 'Free up some storage, then tap Restore.',
	isError: true,
};

/** Stops waiting for the store. The request itself goes on, so a late answer still counts. */
function unlessSlow(request, patienceMs = STORE_PATIENCE_MS) {
	let timer;
	const slow = new Promise((_, reject) => {
		timer = setTimeout(() => reject(new Error('The store did not answer.')), patienceMs);
	});
	return Promise.race([request, slow]).finally(() => clearTimeout(timer));
}

/** The entitlement, and the mark of the last match that a subscription protects from the purge. */
export function createPlusStore({ storage, attempt, billing, stats, notify }) {
	const { archive, entitlement: cache, mark } = storage;
	const hasDamage = cache.wasDamaged || mark.wasDamaged;
	let isKnownFree = false;
	let purchases = 0;

	async function protectThrough(id) {
		if (id > (mark.value?.lastProtectedId ?? -1)) await mark.save({ lastProtectedId: id });
	}

	return createStore((set, get) => {
		// The mark is raised first: Plus never shows as on over a match that could still be purged.
		async function publish(entitlement) {
			const isPlus = givesPlus(entitlement, Date.now());
			const hasLostMark = mark.value === null && Boolean(entitlement?.productId);
			if (isPlus || hasLostMark) await protectThrough(archive.index.value.lastId);
			set({ isPlus, entitlement });
			return true;
		}

		const inQueue = (task) => attempt('Your subscription status could not be saved', task);

		const accept = ({ isPlus, productId, expiresAt }) =>
			inQueue(async () => {
				const entitlement = { isPlus, productId, expiresAt, checkedAt: new Date().toISOString() };
				isKnownFree = false;
				await publish(entitlement);
				isKnownFree = !isPlus;
				await cache.save(entitlement);
				return true;
			});

		async function transact(title, request, patienceMs) {
			async function settle() {
				const answer = await request();
				if (answer.cancelled) return 'cancelled';
				purchases += 1;
				await accept(answer);
				return answer.isPlus ? 'plus' : 'free';
			}
			try {
				return await unlessSlow(settle(), patienceMs);
			} catch (error) {
				notify({ title, detail: error.message, isError: true });
				return 'failed';
			}
		}

		return {
			isPlus: false,
			entitlement: cache.value,
			isStoreUnreachable: false,
			chargesMoney: billing.chargesMoney,

			applyCache: () => inQueue(() => publish(get().entitlement)),

			async check() {
				const purchasesBefore = purchases;
				isKnownFree = false;
				async function ask() {
					const answer = await billing.getEntitlement();
					set({ isStoreUnreachable: false });
					// An answer that a purchase has overtaken would switch Plus off again.
					if (purchases === purchasesBefore) await accept(answer);
				}
				try {
					await unlessSlow(ask());
				} catch {
					// Being offline is ordinary here. Settings says so, and the cache stands in.
					set({ isStoreUnreachable: true });
					if ((await get().applyCache()) && mark.value === null) isKnownFree = true;
				}
			},

			loadProducts: () => unlessSlow(billing.getProducts()),

			async purchase(productId) {
				// The user needs time in the store's own sheet.
				const patienceMs = 3 * STORE_PATIENCE_MS;
				const request = () => billing.purchase(productId);
				const outcome = await transact('The purchase did not go through', request, patienceMs);
				if (outcome === 'cancelled') notify({ title: 'Purchase cancelled' });
				if (outcome === 'free') notify({ title: 'The store has not confirmed the purchase' });
				if (outcome !== 'plus') return;
				stats.record('plus_purchased');
				notify(get().isPlus ? { title: 'Plus is on' } : BOUGHT_BUT_UNSAVED);
			},

			async restore() {
				const outcome = await transact('Plus could not be restored', () => billing.restore());
				if (outcome === 'free') notify({ title: 'No active subscription was found' });
				if (outcome === 'plus' && get().isPlus) notify({ title: 'Plus is restored' });
			},

			/** For a task that is already in the queue, before it writes a new match. */
			protectIfPlus: (id) => get().isPlus && protectThrough(id),

			mayPurge: (id) =>
				isKnownFree && !hasDamage && !get().isPlus && id > (mark.value?.lastProtectedId ?? 0),
		};
	});
}
