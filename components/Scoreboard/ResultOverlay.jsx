import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
	durationWords,
	outcomeWords,
	setsLine,
	tallyWords,
} from '../../helpers/results/resultWords';
import { summarize } from '../../helpers/scoring';
import { joinParts } from '../../helpers/sports/ruleWords';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useMatch } from '../../hooks/useSession';
import { cardOf, SHEET_RADIUS } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/palette';
import Icon from '../Shared/Icon';
import { lockedLabel } from '../Shared/lockedLabel';
import ShareDialog from '../Shared/ShareDialog';
import Touchable from '../Shared/Touchable';
import BoardText from './BoardText';
import UndoRow from './UndoRow';

function Action({ word, isLocked, ...props }) {
	const styles = useStyles();
	const palette = usePalette();
	return (
		<Touchable label={lockedLabel(word, isLocked)} style={styles.action} {...props}>
			{isLocked && <Icon name="lock-outline" size={16} color={palette.text} />}
			<BoardText style={styles.actionWord}>{word}</BoardText>
		</Touchable>
	);
}

export default function ResultOverlay({ layout }) {
	const styles = useStyles();
	const navigation = useNavigation();
	const { top, bottom, left, right } = useSafeAreaInsets();
	const { isPlus, gate } = usePlusGate();
	const summary = summarize(useMatch((state) => state.live));
	const [isSharing, setSharing] = useState(false);

	return (
		<View style={[styles.scrim, { paddingTop: top }]}>
			<View
				testID="result"
				style={[
					styles.sheet,
					layout.isLow && styles.lowSheet,
					{ paddingBottom: bottom, paddingLeft: left, paddingRight: right },
				]}
			>
				<ScrollView style={styles.scroller} contentContainerStyle={styles.words}>
					<BoardText role="heading" style={styles.outcome}>
						{outcomeWords(summary)}
					</BoardText>
					<View style={styles.matchup}>
						<BoardText style={[styles.name, styles.nameA]}>{summary.sideA.name}</BoardText>
						<BoardText allowFontScaling={false} style={styles.tally}>
							{tallyWords(summary)}
						</BoardText>
						<BoardText style={styles.name}>{summary.sideB.name}</BoardText>
					</View>
					<BoardText style={styles.sets}>
						{joinParts(setsLine(summary), durationWords(summary))}
					</BoardText>
				</ScrollView>
				<UndoRow
					layout={layout}
					undoTestID="result-undo"
					left={
						<Action
							word="Share"
							testID="share"
							isLocked={!isPlus}
							onPress={gate(() => setSharing(true))}
						/>
					}
					right={<Action word="Done" testID="done" onPress={() => navigation.popTo('Home')} />}
				/>
			</View>
			{isSharing && <ShareDialog summary={summary} onClose={() => setSharing(false)} />}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	scrim: {
		position: 'absolute',
		inset: 0,
		justifyContent: 'flex-end',
		backgroundColor: palette.scrim,
	},
	sheet: {
		flexShrink: 1,
		alignItems: 'center',
		borderTopLeftRadius: SHEET_RADIUS,
		borderTopRightRadius: SHEET_RADIUS,
		backgroundColor: palette.card,
	},
	lowSheet: { alignItems: 'flex-end' },
	scroller: { flexGrow: 0, alignSelf: 'stretch' },
	words: { gap: 4, paddingHorizontal: 16, paddingTop: 20, paddingBottom: 12 },
	outcome: { color: palette.accent, fontSize: 24, fontWeight: '700', textAlign: 'center' },
	matchup: { flexDirection: 'row', alignItems: 'center', gap: 12 },
	name: { flex: 1, minWidth: 0, color: palette.text, fontSize: 15 },
	nameA: { textAlign: 'right' },
	tally: { color: palette.text, fontSize: 48, fontWeight: '700' },
	sets: { color: palette.softText, fontSize: 15, textAlign: 'center' },
	action: { ...cardOf(palette), flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
	actionWord: { color: palette.text, fontSize: 16, fontWeight: '700' },
}));
