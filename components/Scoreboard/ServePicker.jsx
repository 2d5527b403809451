import { View } from 'react-native';
import { shortNameOf } from '../../helpers/sides/names';
import { drawnOrder, sideOf } from '../../helpers/sides/sides';
import { useMatch } from '../../hooks/useSession';
import { cardOf } from '../../theme/metrics';
import { themedStyles } from '../../theme/palette';
import Touchable from '../Shared/Touchable';
import BoardText from './BoardText';

const QUESTION_WIDTH = 76;
const LETTER_WIDTH = 8;

export default function ServePicker({ layout }) {
	const styles = useStyles();
	const live = useMatch((state) => state.live);
	const server = useMatch((state) => state.board.server);
	const pickServer = useMatch((state) => state.pickServer);
	const buttonWidth = (layout.stripWidth - QUESTION_WIDTH) / 2 - 24;
	const letters = Math.floor(buttonWidth / (LETTER_WIDTH * layout.textScale));

	return (
		<View role="radiogroup" aria-label="Who serves?" style={styles.row}>
			<BoardText style={[styles.question, !server && styles.unanswered]}>
				{server ? 'Serving' : 'Who serves?'}
			</BoardText>
			{drawnOrder(live.swapped).map((side) => {
				const { name } = sideOf(live, side);
				const isChosen = side === server;
				return (
					<Touchable
						key={side}
						role="radio"
						label={`${name} to serve`}
						aria-checked={isChosen}
						testID={`first-serve-${side}`}
						onPress={() => pickServer(side)}
						style={[styles.choice, isChosen && styles.chosen]}
					>
						<BoardText numberOfLines={2} style={[styles.name, isChosen && styles.chosenName]}>
							{shortNameOf(live, side, letters)}
						</BoardText>
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
	question: {
		width: QUESTION_WIDTH - 6,
		color: palette.softText,
		fontSize: 14,
		textAlign: 'center',
	},
	unanswered: { color: palette.accent, fontWeight: '700' },
	choice: { ...cardOf(palette), flex: 1, paddingHorizontal: 2 },
	chosen: { borderWidth: 2, borderColor: palette.accent, backgroundColor: palette.accentWash },
	name: { color: palette.text, fontSize: 14, fontWeight: '600', textAlign: 'center' },
	chosenName: { color: palette.accent },
}));
