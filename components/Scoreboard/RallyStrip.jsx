import { memo } from 'react';
import { Text, View } from 'react-native';
import { latestRallies } from '../../helpers/scoring';
import { sideColorOf } from '../../helpers/sides/sideColors';
import { drawnOrder, sideOf } from '../../helpers/sides/sides';
import { useMatchAfterScore } from '../../hooks/useMatchAfterScore';
import { themedStyles } from '../../theme/palette';

const CHIP = 26;
const GAP = 3;

const selectLive = (state) => state.live;

const Rally = memo(function Rally({ total, name, color, isHigh }) {
	const styles = useStyles();
	return (
		<Text
			accessibilityLabel={`${name} ${total}`}
			allowFontScaling={false}
			style={[
				styles.chip,
				isHigh ? styles.high : styles.low,
				{ backgroundColor: color, color: sideColorOf(color).ink },
			]}
		>
			{total}
		</Text>
	);
});

/** The set's latest rallies, newest on the right. The left half's sit high and the right's low. */
export default function RallyStrip({ layout }) {
	const styles = useStyles();
	const live = useMatchAfterScore(selectLive);
	const room = Math.min(12, Math.floor((layout.stripWidth - 16 + GAP) / (CHIP + GAP)));
	const [leftSide] = drawnOrder(live.swapped);

	return (
		<View testID="rally-strip" style={styles.strip}>
			{latestRallies(live, room).map(({ seq, side, total }) => {
				const { name, color } = sideOf(live, side);
				return (
					<Rally key={seq} total={total} name={name} color={color} isHigh={side === leftSide} />
				);
			})}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	strip: { height: 44, flexDirection: 'row', justifyContent: 'center', gap: GAP },
	chip: {
		width: CHIP,
		height: CHIP,
		lineHeight: CHIP - 2,
		borderRadius: 6,
		borderWidth: 1,
		borderColor: palette.line,
		overflow: 'hidden',
		fontSize: 13,
		fontWeight: '700',
		textAlign: 'center',
	},
	high: { alignSelf: 'flex-start' },
	low: { alignSelf: 'flex-end' },
}));
