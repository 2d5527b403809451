import { createLogEncoder } from './eventLog.js';
import { decodeMatch, encodeMatch } from './matchRecord.js';

// multiGet is quadratic in its keys.
export const MOST_KEYS_A_READ = 200;

const MATCH_KEY = /^match:([1-9]\d*)$/;

const keyOfMatch = (id) => `match:${id}`;

export function* pagesOf(ids) {
	for (let start = 0; start < ids.length; start += MOST_KEYS_A_READ) {
		yield ids.slice(start, start + MOST_KEYS_A_READ);
	}
}

/** Match records by id, one key each. Which match is in progress is the archive's business. */
export function createMatchShelf(backend) {
	const encodeLog = createLogEncoder();
	// iOS serves a failed write back from its read cache, so the last good state is kept here.
	const beforeFailedWrite = new Map();

	// On iOS one unreadable file fails its whole batch. Read alone, it counts as a damaged match.
	async function readTexts(keys) {
		const readAlone = async (key) => [key, await backend.getItem(key).catch(() => '')];
		return new Map(await backend.multiGet(keys).catch(() => Promise.all(keys.map(readAlone))));
	}

	return {
		async listIds() {
			const keys = await backend.getAllKeys();
			return keys.flatMap((key) => Number(MATCH_KEY.exec(key)?.[1]) || []).sort((x, y) => y - x);
		},

		isTaken: async (id) => (await backend.getItem(keyOfMatch(id))) !== null,

		/** Passes each match through `keep` as it is decoded, so its events need not stay in memory. */
		async read(ids, keep) {
			const matches = [];
			const unreadableIds = [];
			for (const page of pagesOf(ids)) {
				const texts = await readTexts(page.map(keyOfMatch));
				for (const id of page) {
					const text = texts.get(keyOfMatch(id)) ?? null;
					let match = beforeFailedWrite.get(id);
					try {
						if (match === undefined && text !== null) match = decodeMatch(id, text);
					} catch {
						unreadableIds.push(id);
					}
					if (match) matches.push(keep(match));
				}
			}
			return { matches, unreadableIds };
		},

		async write(match, before) {
			try {
				await backend.setItem(keyOfMatch(match.id), encodeMatch(match, encodeLog(match)));
				beforeFailedWrite.delete(match.id);
			} catch (error) {
				beforeFailedWrite.set(match.id, before);
				throw error;
			}
		},

		async remove(ids) {
			await backend.multiRemove(ids.map(keyOfMatch));
			for (const id of ids) beforeFailedWrite.delete(id);
		},
	};
}
