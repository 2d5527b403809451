import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { charactersOf } from '../../helpers/sides/names';
import { drawnOrder } from '../../helpers/sides/sides';
import { useMatch } from '../../hooks/useSession';
import { TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/palette';
import Half from './Half';
import RenameKey from './RenameKey';

const LETTER_WIDTH = 0.58;

/** One size for both names: the longest word fits on a line, and a long name on about two. */
function nameSizeFor(names, { halfWidth, isTablet, isLow, textScale }) {
	const lengthOf = (text) => charactersOf(text).length;
	const widest = Math.max(
		...names.flatMap((name) => [
			lengthOf(name) / (isLow ? 1 : 1.6),
			...name.split(' ').map(lengthOf),
		]),
	);
	const fitting = (halfWidth - 16) / (widest * LETTER_WIDTH * textScale);
	return Math.round(Math.max(15, Math.min(isTablet ? 36 : 22, fitting)));
}

export default function Halves({ layout, onRename }) {
	const styles = useStyles();
	const swapped = useMatch((state) => state.live.swapped);
	const nameA = useMatch((state) => state.live.sideA.name);
	const nameB = useMatch((state) => state.live.sideB.name);
	const nameSize = nameSizeFor([nameA, nameB], layout);
	// Both halves make room for the taller name, so that the two scores stay level.
	const [heights, setHeights] = useState({ A: 0, B: 0 });
	const noteHeight = useCallback(
		(side, height) => setHeights((all) => ({ ...all, [side]: height })),
		[],
	);

	return (
		<View style={styles.halves}>
			{drawnOrder(swapped).map((side) => (
				<View key={side} style={styles.column}>
					<Half
						side={side}
						layout={layout}
						nameSize={nameSize}
						nameHeight={Math.max(TARGET, heights.A + 8, heights.B + 8)}
						onNameHeight={noteHeight}
						onRename={onRename}
					/>
					<RenameKey name={side === 'A' ? nameA : nameB} onPress={() => onRename(side)} />
				</View>
			))}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	halves: {
		flex: 1,
		flexDirection: 'row',
		gap: 2,
		paddingVertical: 1,
		backgroundColor: palette.line,
	},
	column: { flex: 1 },
}));
