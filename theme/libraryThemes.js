import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { day } from './palettes/day';
import { night } from './palettes/night';

function build(palette, paper, navigation) {
	return {
		paper: {
			...paper,
			colors: {
				...paper.colors,
				primary: palette.accent,
				onPrimary: palette.accentInk,
				surface: palette.card,
				onSurface: palette.text,
				outline: palette.line,
				backdrop: palette.scrim,
			},
		},
		navigation: { ...navigation, colors: { ...navigation.colors, background: palette.page } },
	};
}

const DAY_THEMES = build(day, MD3LightTheme, DefaultTheme);
const NIGHT_THEMES = build(night, MD3DarkTheme, DarkTheme);

export const libraryThemesOf = (palette) => (palette.isDark ? NIGHT_THEMES : DAY_THEMES);
