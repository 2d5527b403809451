import { useContext } from 'react';
import { useStore } from 'zustand';
import { SessionContext } from '../context/SessionContext';

export const useSession = () => useContext(SessionContext);

export const useMatch = (select) => useStore(useSession().match, select);

export const useHistory = (select) => useStore(useSession().history, select);

export const usePlus = (select) => useStore(useSession().plus, select);

export const useIsPlus = () => usePlus((state) => state.isPlus);

/** `[value, update]` for a small stored record: 'settings', 'drafts' or 'players'. */
export function useRecord(name) {
	const { value, update } = useStore(useSession()[name]);
	return [value, update];
}
