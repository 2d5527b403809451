import { View } from 'react-native';
import { hasSets } from '../../helpers/sports/catalog';
import { useMatch } from '../../hooks/useSession';
import { RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/palette';
import BackButton from '../Shared/BackButton';
import BoardText from './BoardText';
import SetStrip from './SetStrip';

export default function TopBar({ layout }) {
	const styles = useStyles();
	const stage = useMatch((state) => state.board.stage);
	const terms = useMatch((state) => state.board.terms);
	const changeEnds = useMatch((state) => state.board.changeEnds);
	const sets = useMatch((state) => hasSets(state.live.sport)) && (
		<View style={[styles.sets, layout.isLow ? styles.beside : styles.below]}>
			<SetStrip />
			{changeEnds && (
				<BoardText testID="change-ends" style={styles.changeEnds}>
					Change ends
				</BoardText>
			)}
		</View>
	);

	return (
		<>
			<View style={styles.bar}>
				<BackButton />
				<BoardText
					role="heading"
					testID="rule-line"
					style={[styles.ruleLine, layout.isRoomy && styles.roomy]}
				>
					<BoardText style={styles.stage}>{stage}</BoardText>
					{terms && ` · ${terms}`}
				</BoardText>
				{layout.isLow && sets}
			</View>
			{!layout.isLow && sets}
		</>
	);
}

const useStyles = themedStyles((palette) => ({
	bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingRight: 8, gap: 4 },
	ruleLine: { flex: 1, color: palette.softText, fontSize: 14 },
	roomy: { fontSize: 16 },
	stage: { color: palette.accent, fontWeight: '700' },
	sets: {
		height: 32,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 5,
	},
	below: { marginBottom: 4, paddingHorizontal: 6 },
	beside: { maxWidth: '52%' },
	changeEnds: {
		flexShrink: 0,
		paddingHorizontal: 8,
		paddingVertical: 3,
		borderRadius: RADIUS,
		overflow: 'hidden',
		backgroundColor: palette.accent,
		color: palette.accentInk,
		fontSize: 15,
		fontWeight: '700',
	},
}));
