import { createStore } from 'zustand';
import { isFromBeforeToday } from '../helpers/plus/retention';
import { csvOf, csvRowOf } from '../helpers/results/csv';
import { isInPlay } from '../helpers/scoring';
import { MOST_KEYS_A_READ, pagesOf } from '../helpers/storage';

const NOT_READ = 'Your matches could not be read';

const endedOf = (matches) => matches.filter((match) => !isInPlay(match));

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

/** Matches that have ended. Long jobs queue one page at a time, so a tap never waits for more. */
export function createHistoryStore({ archive, enqueue, attempt, plus }) {
	const idsOnScreen = [];
	const sparedIds = new Set();

	return createStore((set, get) => {
		function noteUnreadable(ids) {
			const known = get().unreadableIds;
			const found = ids.filter((id) => !known.includes(id));
			if (found.length) set({ unreadableIds: [...known, ...found] });
		}

		async function readEnded(fromId, size) {
			const page = await archive.readPage(fromId ?? archive.index.value.lastId, size);
			noteUnreadable(page.unreadableIds);
			return { ...page, matches: endedOf(page.matches) };
		}

		async function purgePage(ids) {
			const purgeable = ids.filter(plus.getState().mayPurge);
			const { matches, unreadableIds } = await archive.readSummaries(purgeable);
			noteUnreadable(unreadableIds);
			const now = Date.now();
			const due = matches.filter((match) => isFromBeforeToday(match, now)).map(({ id }) => id);
			for (const id of due) if (idsOnScreen.includes(id)) sparedIds.add(id);
			const unseen = due.filter((id) => !idsOnScreen.includes(id));
			if (unseen.length) await archive.remove(unseen);
			return true;
		}

		return {
			today: [],
			unreadableIds: [],
			deletedIds: [],

			refreshToday: () =>
				attempt(NOT_READ, async () => {
					const { matches, unreadableIds } = await archive.readRecent(Date.now());
					noteUnreadable(unreadableIds);
					set({ today: endedOf(matches) });
				}),

			readMatch: (id) => attempt(NOT_READ, () => archive.readMatch(id)),

			/** Newest first. Pass null for the first page, then each page's `nextId`. */
			readPage: (fromId, size) => attempt(NOT_READ, () => readEnded(fromId, size)),

			remove: (id) =>
				attempt('The match could not be deleted', async () => {
					if ((await archive.readMatchInPlay())?.id === id) throw new Error('It is in progress.');
					await archive.remove([id]);
					const { today, deletedIds } = get();
					set({ today: today.filter((match) => match.id !== id), deletedIds: [...deletedIds, id] });
					return true;
				}),

			async buildCsv(onProgress) {
				const { lastId } = archive.index.value;
				const rows = [];
				let unreadable = 0;
				for (let fromId = lastId; fromId > 0;) {
					const page = await enqueue(() => readEnded(fromId, MOST_KEYS_A_READ));
					rows.push(...page.matches.map(csvRowOf));
					unreadable += page.unreadableIds.length;
					fromId = page.nextId;
					onProgress(1 - fromId / lastId);
					if (fromId > 0) await letScreenDraw();
				}
				return { csv: csvOf(rows), unreadable };
			},

			async purge() {
				const { mayPurge } = plus.getState();
				if (!mayPurge(archive.index.value.lastId)) return;
				const title = 'Old matches could not be cleared';
				const ids = (await attempt(title, archive.listIds)) || [];
				for (const [index, page] of [...pagesOf(ids.filter(mayPurge))].entries()) {
					if (index > 0) await letScreenDraw();
					if (!(await attempt(title, () => purgePage(page)))) return;
				}
			},

			/** Keeps the purge off a match until the returned function is called. */
			holdOnScreen(id) {
				idsOnScreen.push(id);
				return () => {
					idsOnScreen.splice(idsOnScreen.indexOf(id), 1);
					if (sparedIds.delete(id)) get().purge();
				};
			},
		};
	});
}
