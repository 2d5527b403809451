import { StyleSheet, View } from 'react-native';
import { shortNameOf } from '../../helpers/sides/names';
import { drawnOrder, sideOf } from '../../helpers/sides/sides';
import { BOARD_TEXT_SCALE, TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import AppText from '../Shared/AppText';
import ColorDot from '../Shared/ColorDot';
import ErrorText from '../Shared/ErrorText';
import IconButton from '../Shared/IconButton';
import TextField from '../Shared/TextField';

export function FixHeading({ match }) {
	return (
		<View style={[styles.row, styles.heading]}>
			{drawnOrder(match.swapped).map((side) => {
				const { color } = sideOf(match, side);
				return (
					<View key={side} style={[styles.column, styles.side]}>
						<ColorDot color={color} size={14} />
						<AppText kind="soft" maxFontSizeMultiplier={BOARD_TEXT_SCALE} style={styles.name}>
							{shortNameOf(match, side, 14)}
						</AppText>
					</View>
				);
			})}
		</View>
	);
}

/** A finished set, or the current points when `setNumber` is null. */
export default function FixRow({ match, row, setNumber, error, onEdit, onRemove }) {
	const palette = usePalette();
	const title = setNumber ? `Set ${setNumber}` : 'Now';
	return (
		<View style={styles.block}>
			<View style={styles.row}>
				<AppText kind="strong" maxFontSizeMultiplier={BOARD_TEXT_SCALE} style={styles.title}>
					{title}
				</AppText>
				{drawnOrder(match.swapped).map((side) => {
					const key = side.toLowerCase();
					return (
						<TextField
							key={side}
							isNumber
							label={`${title}, ${sideOf(match, side).name}`}
							testID={`fix-${setNumber ? `set-${setNumber}` : 'points'}-${side}`}
							defaultValue={row[key]}
							hasError={error}
							onChangeText={(text) => onEdit({ [key]: text })}
							style={styles.column}
						/>
					);
				})}
				<View style={styles.end}>
					{setNumber && (
						<IconButton
							icon="close"
							label={`Remove set ${setNumber}`}
							testID={`fix-remove-${setNumber}`}
							color={palette.softText}
							onPress={onRemove}
						/>
					)}
				</View>
			</View>
			<ErrorText testID="fix-error" message={error} />
		</View>
	);
}

const TITLE_WIDTH = 54;
const GAP = 6;

const styles = StyleSheet.create({
	block: { gap: 4 },
	row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
	heading: { alignItems: 'flex-start', paddingLeft: TITLE_WIDTH + GAP, paddingRight: TARGET + GAP },
	title: { width: TITLE_WIDTH },
	column: { flex: 1, minWidth: 0 },
	side: { alignItems: 'center', gap: 2 },
	name: { alignSelf: 'stretch', textAlign: 'center' },
	end: { width: TARGET },
});
