import dayjs from 'dayjs';
import { View } from 'react-native';
import { outcomeWords, setsLine, tallyWords } from '../../helpers/results/resultWords';
import { sideColorOf } from '../../helpers/sides/sideColors';
import { sportOf } from '../../helpers/sports/catalog';
import { joinParts } from '../../helpers/sports/ruleWords';
import { BOARD_TEXT_SCALE, cardOf, RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/palette';
import AppText from './AppText';

/** An ended match, as Match Detail shows it and as it is shared in a picture. */
export default function ResultCard({ summary }) {
	const styles = useStyles();
	const day = dayjs(summary.startedAt).format('D MMM YYYY');
	const sets = setsLine(summary);
	return (
		<View testID="result-card" style={styles.card}>
			<AppText kind="soft" style={styles.centred}>
				{joinParts(sportOf(summary.sport).label, day)}
			</AppText>
			<View style={styles.sides}>
				{[summary.sideA, summary.sideB].map(({ name, color }, index) => (
					<View key={index} style={[styles.side, { backgroundColor: color }]}>
						<AppText
							kind="strong"
							maxFontSizeMultiplier={BOARD_TEXT_SCALE}
							style={[styles.centred, { color: sideColorOf(color).ink }]}
						>
							{name}
						</AppText>
					</View>
				))}
			</View>
			<AppText allowFontScaling={false} style={styles.tally}>
				{tallyWords(summary)}
			</AppText>
			<AppText kind="accent" style={styles.outcome}>
				{outcomeWords(summary)}
			</AppText>
			{sets !== '' && <AppText style={styles.centred}>{sets}</AppText>}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	card: { ...cardOf(palette), gap: 8, padding: 12, paddingBottom: 16 },
	centred: { textAlign: 'center' },
	sides: { flexDirection: 'row', gap: 6 },
	side: {
		flex: 1,
		minHeight: 52,
		justifyContent: 'center',
		padding: 6,
		borderRadius: RADIUS,
		borderWidth: 1,
		borderColor: palette.line,
	},
	tally: { textAlign: 'center', fontSize: 56, fontWeight: '800' },
	outcome: { textAlign: 'center', fontSize: 20, fontWeight: '700' },
}));
