import { isFromBeforeToday } from '../plus/retention.js';
import { ifInPlay, isInPlay, summarize, withEvent } from '../scoring/index.js';
import { createMatchShelf, MOST_KEYS_A_READ } from './createMatchShelf.js';
import { openRecord } from './openRecord.js';
import { isMatchIndex } from './shapes.js';

async function rebuildIndex(shelf) {
	const ids = await shelf.listIds();
	const { matches, unreadableIds } = await shelf.read(ids, summarize);
	const recent = matches.filter((match) => !isFromBeforeToday(match, Date.now()));
	return {
		lastId: ids[0] ?? 0,
		currentId: recent.find(isInPlay)?.id ?? null,
		recentIds: [...recent.map(({ id }) => id), ...unreadableIds],
	};
}

/**
 * All stored matches, behind a small index that names the current one and the recent ones, so
 * that a launch reads the same amount however long the history is.
 */
export async function openArchive(backend) {
	const shelf = createMatchShelf(backend);
	const index = await openRecord(backend, {
		key: 'index',
		label: 'match list',
		fits: isMatchIndex,
		rebuild: () => rebuildIndex(shelf),
	});
	let { recentIds } = index.value;

	// Only the current match can be in progress. Another one reads as given up, and Undo reopens it.
	const settled = (match) =>
		match.id === index.value.currentId
			? match
			: withEvent(match, {
					type: 'giveUp',
					at: match.score.event?.at ?? Date.parse(match.startedAt),
				});

	const readSummaries = (ids) => shelf.read(ids, (match) => summarize(settled(match)));

	const readMatch = async (id) => (await shelf.read([id], settled)).matches[0] ?? null;

	return {
		index,
		listIds: shelf.listIds,
		remove: shelf.remove,
		readSummaries,
		readMatch,

		async readMatchInPlay() {
			const { currentId } = index.value;
			return currentId === null ? null : ifInPlay(await readMatch(currentId));
		},

		/** Matches that are in progress or ended today. Older ones leave the index at its next write. */
		async readRecent(now) {
			const { matches, unreadableIds } = await readSummaries(recentIds);
			const recent = matches.filter((match) => !isFromBeforeToday(match, now));
			const kept = new Set([
				index.value.currentId,
				...recent.map(({ id }) => id),
				...unreadableIds,
			]);
			recentIds = recentIds.filter((id) => kept.has(id));
			return { matches: recent, unreadableIds };
		},

		/** Summaries going back from `fromId`, and where the next page starts (0 after the last). */
		async readPage(fromId, size) {
			const page = { matches: [], unreadableIds: [], nextId: fromId };
			// Purged matches leave gaps in the ids, so a short page reaches further each time.
			for (let reach = size; page.nextId > 0 && page.matches.length < size; reach *= 2) {
				const length = Math.min(reach, MOST_KEYS_A_READ, page.nextId);
				const found = await readSummaries(Array.from({ length }, (_, back) => page.nextId - back));
				page.matches.push(...found.matches);
				page.unreadableIds.push(...found.unreadableIds);
				page.nextId -= length;
			}
			return page;
		},

		async freeId() {
			let id = index.value.lastId + 1;
			while (await shelf.isTaken(id)) id += 1;
			return id;
		},

		/** The index is written first: one that points at a missing or ended match is harmless. */
		async save(match, before) {
			const { id } = match;
			if (isInPlay(match.score) && id !== index.value.currentId) {
				const withId = [id, ...recentIds.filter((other) => other !== id)];
				const lastId = Math.max(id, index.value.lastId);
				await index.save({ lastId, currentId: id, recentIds: withId });
				recentIds = withId;
			}
			await shelf.write(match, before);
		},
	};
}
