/** AsyncStorage's interface over a Map. `aroundWrite(apply, key)` can slow, fail or cut a write. */
export function createDisk(entries) {
	const items = new Map(entries);
	const disk = {
		items,
		reads: [],
		aroundWrite: (apply) => apply(),
		async getItem(key) {
			disk.reads.push([key]);
			return items.get(key) ?? null;
		},
		async multiGet(keys) {
			disk.reads.push(keys);
			return keys.map((key) => [key, items.get(key) ?? null]);
		},
		getAllKeys: async () => [...items.keys()],
		setItem: async (key, text) => disk.aroundWrite(() => items.set(key, text), key),
		multiRemove: async (keys) =>
			disk.aroundWrite(() => keys.forEach((key) => items.delete(key)), keys[0]),
		matchKeys: () => [...items.keys()].filter((key) => key.startsWith('match:')),
		cutInHalf: (key) =>
			items.set(key, items.get(key).slice(0, items.get(key).trimEnd().length / 2)),
	};
	return disk;
}

export const failWith = (message) => () => {
	throw new Error(message);
};

export const afterDelay = (ms) => async (apply) => {
	await new Promise((resolve) => setTimeout(resolve, ms));
	apply();
};
