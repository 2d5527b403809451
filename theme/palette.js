import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { day } from './palettes/day';
import { night } from './palettes/night';

export const PaletteContext = createContext(null);

export const paletteFor = (appearance, systemScheme) =>
	appearance === 'night' || (appearance === 'system' && systemScheme === 'dark') ? night : day;

export const usePalette = () => useContext(PaletteContext);

export const useSystemPalette = () => paletteFor('system', useColorScheme());

/** Makes a hook for a style sheet that follows Day and Night. Each sheet is built once. */
export function themedStyles(build) {
	const sheets = new Map();
	return function useStyles() {
		const palette = usePalette();
		if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(build(palette)));
		return sheets.get(palette);
	};
}
