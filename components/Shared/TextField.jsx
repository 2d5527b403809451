import { TextInput } from 'react-native';
import { BOARD_TEXT_SCALE, cardOf, PAGE_TEXT_SCALE, TARGET } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/palette';

/** Inside a dialog, pass `defaultValue`: a `value` reaches it a render late and moves the cursor. */
export default function TextField({ label, hasError, isNumber, style, ...props }) {
	const styles = useStyles();
	const palette = usePalette();
	return (
		<TextInput
			aria-label={label}
			aria-invalid={Boolean(hasError)}
			inputMode={isNumber ? 'numeric' : 'text'}
			autoCapitalize={isNumber ? 'none' : 'words'}
			autoCorrect={false}
			autoComplete="off"
			selectTextOnFocus
			enterKeyHint="done"
			disableFullscreenUI
			keyboardAppearance={palette.isDark ? 'dark' : 'light'}
			maxFontSizeMultiplier={isNumber ? BOARD_TEXT_SCALE : PAGE_TEXT_SCALE}
			placeholderTextColor={palette.softText}
			style={[styles.field, isNumber && styles.number, style, hasError && styles.error]}
			{...props}
		/>
	);
}

const useStyles = themedStyles((palette) => ({
	field: {
		...cardOf(palette),
		minHeight: TARGET,
		paddingHorizontal: 12,
		color: palette.text,
		fontSize: 16,
	},
	number: {
		width: 60,
		paddingHorizontal: 0,
		textAlign: 'center',
		fontSize: 22,
		fontVariant: ['tabular-nums'],
	},
	error: { borderColor: palette.danger },
}));
