import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { setWords } from '../../helpers/results/resultWords';
import { sportOf } from '../../helpers/sports/catalog';
import { useMatch } from '../../hooks/useSession';
import { cardOf } from '../../theme/metrics';
import { themedStyles } from '../../theme/palette';
import BoardText from './BoardText';

function SetChip({ set, number, swapped }) {
	const styles = useStyles();
	const words = setWords(set, { swapped });
	const [, open, left, right, rest] = /^(\D*)(\d+):(\d+)(.*)$/.exec(words);
	const won = (points, rival) => (Number(points) > Number(rival) ? styles.won : null);
	return (
		<BoardText accessibilityLabel={`Set ${number}, ${words}`} style={styles.chip}>
			{open}
			<BoardText style={won(left, right)}>{left}</BoardText>:
			<BoardText style={won(right, left)}>{right}</BoardText>
			{rest}
		</BoardText>
	);
}

/** Finished sets, read left to right as the halves are. */
export default function SetStrip() {
	const styles = useStyles();
	const scroller = useRef(null);
	const sets = useMatch((state) => state.live.score.sets);
	const swapped = useMatch((state) => state.live.swapped);
	const hint = useMatch((state) => sportOf(state.live.sport).hint);

	const showNewest = () => scroller.current?.scrollToEnd({ animated: false });

	return (
		<ScrollView
			ref={scroller}
			horizontal
			testID="set-strip"
			showsHorizontalScrollIndicator={false}
			onLayout={showNewest}
			onContentSizeChange={showNewest}
			style={styles.strip}
			contentContainerStyle={styles.row}
		>
			{sets.map((set, index) => (
				<SetChip key={index} set={set} number={index + 1} swapped={swapped} />
			))}
			{hint && <BoardText style={styles.hint}>{hint}</BoardText>}
		</ScrollView>
	);
}

const useStyles = themedStyles((palette) => ({
	strip: { flexGrow: 0, minWidth: 1, height: '100%' },
	row: {
		alignItems: 'center',
		gap: 5,
	},
	chip: {
		...cardOf(palette),
		paddingHorizontal: 7,
		paddingVertical: 2,
		overflow: 'hidden',
		color: palette.softText,
		fontSize: 14,
		fontVariant: ['tabular-nums'],
	},
	won: { color: palette.text, fontWeight: '700' },
	hint: { color: palette.softText, fontSize: 14 },
}));
