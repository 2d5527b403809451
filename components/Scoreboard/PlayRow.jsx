import { View } from 'react-native';
import { sideOf } from '../../helpers/sides/sides';
import { hasRallySets, hasSets } from '../../helpers/sports/catalog';
import { useMatch } from '../../hooks/useSession';
import { themedStyles } from '../../theme/palette';
import AppButton from '../Shared/AppButton';
import BoardText from './BoardText';
import RallyStrip from './RallyStrip';
import ServePicker from './ServePicker';

function NextQuarter() {
	const canStart = useMatch((state) => state.board.canStartQuarter);
	const nextQuarter = useMatch((state) => state.nextQuarter);
	if (!canStart) return <Hint>Last quarter. Tap End to finish.</Hint>;
	return <AppButton label="Next quarter" testID="next-quarter" onPress={nextQuarter} />;
}

function Hint({ children }) {
	return <BoardText style={useStyles().hint}>{children}</BoardText>;
}

function TennisServer() {
	const name = useMatch(({ live, board }) => board.server && sideOf(live, board.server).name);
	return name && <Hint>{name} to serve</Hint>;
}

function contentOf({ live, board }) {
	if (live.rules.quarters !== null) return 'quarter';
	if (!hasSets(live.sport)) return null;
	if (board.canPickServer) return 'pick';
	return hasRallySets(live.sport) ? 'rallies' : 'server';
}

/** The row between the halves and the toolbar. Its content changes, and its height never does. */
export default function PlayRow({ layout }) {
	const styles = useStyles();
	const content = useMatch(contentOf);
	if (!content) return null;
	return (
		<View style={[styles.row, { width: layout.stripWidth }]}>
			{content === 'quarter' && <NextQuarter />}
			{content === 'pick' && <ServePicker layout={layout} />}
			{content === 'rallies' && <RallyStrip layout={layout} />}
			{content === 'server' && <TennisServer />}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	row: { height: 56, justifyContent: 'center', paddingHorizontal: 8, paddingTop: 4 },
	hint: { color: palette.softText, fontSize: 14, textAlign: 'center' },
}));
