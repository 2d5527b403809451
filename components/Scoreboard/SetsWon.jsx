import { StyleSheet, View } from 'react-native';
import { useMatch } from '../../hooks/useSession';
import BoardText from './BoardText';

/** A dot for each set needed, filled once it is won, and in tennis the games of this set. */
export default function SetsWon({ side, paint, layout }) {
	const setsToWin = useMatch((state) => state.live.rules.setsToWin);
	const setsWon = useMatch((state) => state.board[side].setsWon);
	const games = useMatch((state) => state.board[side].games);
	const size = layout.isTablet ? 24 : layout.isLow ? 13 : 16;
	const dot = { width: size, height: size, borderRadius: size / 2, borderColor: paint.ink };

	return (
		<View style={styles.block}>
			<View
				role="img"
				aria-label={`${setsWon} of ${setsToWin} sets`}
				testID={`sets-${side}`}
				style={[styles.dots, { gap: size / 2.5 }]}
			>
				{Array.from({ length: setsToWin }, (_, index) => (
					<View
						key={index}
						style={[styles.dot, dot, index < setsWon && { backgroundColor: paint.ink }]}
					/>
				))}
			</View>
			{games !== null && (
				<BoardText style={[styles.games, { color: paint.ink }]}>
					<BoardText
						testID={`games-${side}`}
						allowFontScaling={false}
						style={layout.isRoomy ? styles.roomyCount : styles.count}
					>
						{games}
					</BoardText>
					{games === 1 ? ' game' : ' games'}
				</BoardText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	block: { alignItems: 'center', gap: 2 },
	dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingVertical: 4 },
	dot: { borderWidth: 2 },
	games: { fontSize: 13, textAlign: 'center' },
	count: { fontSize: 24, fontWeight: '700' },
	roomyCount: { fontSize: 44, fontWeight: '700' },
});
