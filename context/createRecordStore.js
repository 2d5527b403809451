import { createStore } from 'zustand';

/** A store over one small stored record. `update` writes first, and resolves to whether it could. */
export const createRecordStore = (record, attempt) =>
	createStore((set) => ({
		value: record.value,
		update: (change) =>
			attempt(`Your ${record.label} could not be saved`, async () => {
				await record.save(change(record.value));
				set({ value: record.value });
				return true;
			}),
	}));
