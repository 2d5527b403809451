import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { day } from './palettes/day';
import { night } from './palettes/night';

function build(palette, navigation) {
	return {
		// Spelled out, because importing one of Paper's own themes bundles the whole library.
		paper: {
			dark: palette.isDark,
			colors: {
				primary: palette.accent,
				onPrimary: palette.accentInk,
				onSurface: palette.text,
				surfaceDisabled: palette.line,
				onSurfaceDisabled: palette.softText,
				outline: palette.line,
				backdrop: palette.scrim,
				elevation: Object.fromEntries(
					[0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, palette.card]),
				),
			},
		},
		navigation: { ...navigation, colors: { ...navigation.colors, background: palette.page } },
	};
}

const DAY_THEMES = build(day, DefaultTheme);
const NIGHT_THEMES = build(night, DarkTheme);

export const libraryThemesOf = (palette) => (palette.isDark ? NIGHT_THEMES : DAY_THEMES);
