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
	const strip = useMatch((state) => hasSets(state.live.sport)) && <SetStrip layout={layout} />;

	return (
		<>
			<View style={styles.bar}>
				<BackButton />
				<BoardText role="heading" testID="rule-line" style={styles.ruleLine}>
					<BoardText style={styles.stage}>{stage}</BoardText>
					{terms && ` · ${terms}`}
				</BoardText>
				{changeEnds && (
					<BoardText testID="change-ends" style={styles.changeEnds}>
						Change ends
					</BoardText>
				)}
				{layout.isLow && strip}
			</View>
			{!layout.isLow && strip}
		</>
	);
}

const useStyles = themedStyles((palette) => ({
	bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingRight: 8, gap: 4 },
	ruleLine: { flex: 1, color: palette.softText, fontSize: 15 },
	changeEnds: {
		maxWidth: 78,
		paddingHorizontal: 6,
		paddingVertical: 3,
		borderRadius: RADIUS,
		overflow: 'hidden',
		backgroundColor: palette.accent,
		color: palette.accentInk,
		fontSize: 14,
		fontWeight: '700',
		textAlign: 'center',
	},
	stage: { color: palette.accent, fontSize: 16, fontWeight: '700' },
}));
