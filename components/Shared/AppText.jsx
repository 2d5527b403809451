import { Text } from 'react-native';
import { PAGE_TEXT_SCALE } from '../../theme/metrics';
import { themedStyles } from '../../theme/palette';

export default function AppText({ kind = 'body', style, ...props }) {
	const styles = useStyles();
	return (
		<Text
			maxFontSizeMultiplier={PAGE_TEXT_SCALE}
			role={kind === 'title' || kind === 'section' ? 'heading' : undefined}
			style={[styles.body, styles[kind], style]}
			{...props}
		/>
	);
}

const useStyles = themedStyles((palette) => ({
	body: { color: palette.text, fontSize: 16, fontVariant: ['tabular-nums'] },
	strong: { fontWeight: '700' },
	title: { fontSize: 22, fontWeight: '700' },
	section: { color: palette.softText, fontSize: 15, fontWeight: '700' },
	soft: { color: palette.softText, fontSize: 14 },
	accent: { color: palette.accent, fontSize: 15, fontWeight: '600' },
	error: { color: palette.danger, fontSize: 14 },
}));
