import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { stageWords } from '../../helpers/board';
import { matchupWords } from '../../helpers/results/resultWords';
import { summarize } from '../../helpers/scoring';
import { hasSets, sportOf } from '../../helpers/sports/catalog';
import { joinParts } from '../../helpers/sports/ruleWords';
import { useSession } from '../../hooks/useSession';
import { RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/palette';
import AppText from '../Shared/AppText';
import Touchable from '../Shared/Touchable';

/** Home stays mounted under the board, where redrawing on every point would slow each tap. */
function useMatchWhileFocused() {
	const { match } = useSession();
	const [state, setState] = useState(match.getState);
	useFocusEffect(
		useCallback(() => {
			setState(match.getState());
			return match.subscribe(setState);
		}, [match]),
	);
	return state;
}

export default function ResumeCard() {
	const styles = useStyles();
	const navigation = useNavigation();
	const { live, board } = useMatchWhileFocused();
	if (!live || board.isOver) return null;

	const title = `Resume ${sportOf(live.sport).label.toLowerCase()}`;
	const standing = joinParts(
		hasSets(live.sport) ? matchupWords(summarize(live)) : `${live.sideA.name} – ${live.sideB.name}`,
		stageWords(live, live.score)?.toLowerCase(),
		live.rules.tennisStyle && `games ${board.A.games}:${board.B.games}`,
	);
	return (
		<Touchable
			label={`${title}. ${standing}. ${board.pointsWords}`}
			testID="resume"
			onPress={() => navigation.navigate('Scoreboard')}
			style={styles.card}
		>
			<View style={styles.words}>
				<AppText style={styles.title}>{title}</AppText>
				<AppText style={styles.standing}>{standing}</AppText>
			</View>
			<AppText allowFontScaling={false} style={styles.points}>
				{board.pointsWords}
			</AppText>
		</Touchable>
	);
}

const useStyles = themedStyles((palette) => ({
	card: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		columnGap: 10,
		padding: 14,
		borderRadius: RADIUS,
		backgroundColor: palette.resume,
	},
	words: { flex: 1, minWidth: 140, gap: 2 },
	title: { fontSize: 17, fontWeight: '700' },
	standing: { fontSize: 14 },
	points: { fontSize: 32, fontWeight: '700' },
}));
