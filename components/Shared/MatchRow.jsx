import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { View } from 'react-native';
import {
	endedEarlyWords,
	matchupWords,
	setsLine,
	shareText,
} from '../../helpers/results/resultWords';
import { sportOf } from '../../helpers/sports/catalog';
import { joinParts } from '../../helpers/sports/ruleWords';
import { BOARD_TEXT_SCALE, cardOf } from '../../theme/metrics';
import { themedStyles } from '../../theme/palette';
import AppText from './AppText';
import Touchable from './Touchable';

export default function MatchRow({ summary, showsDate, ...props }) {
	const styles = useStyles();
	const navigation = useNavigation();
	const when = dayjs(summary.startedAt).format(showsDate ? 'D MMM YYYY[\n]HH:mm' : 'HH:mm');
	return (
		<Touchable
			label={`${shareText(summary)}, ${when}`}
			testID="match-row"
			onPress={() => navigation.navigate('MatchDetail', { id: summary.id })}
			style={styles.row}
			{...props}
		>
			<View style={styles.words}>
				<AppText kind="strong">{matchupWords(summary)}</AppText>
				<AppText kind="soft">
					{joinParts(sportOf(summary.sport).label, setsLine(summary), endedEarlyWords(summary))}
				</AppText>
			</View>
			<AppText kind="soft" maxFontSizeMultiplier={BOARD_TEXT_SCALE} style={styles.when}>
				{when}
			</AppText>
		</Touchable>
	);
}

const useStyles = themedStyles((palette) => ({
	row: { ...cardOf(palette), flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
	words: { flex: 1, gap: 2 },
	when: { textAlign: 'right', fontSize: 13 },
}));
