import { create } from 'zustand';

/** How many dialogs are open. While one is, the screen behind it takes no input. */
export const useOpenDialogs = create(() => 0);
