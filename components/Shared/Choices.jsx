import { View } from 'react-native';
import { cardOf } from '../../theme/metrics';
import { themedStyles } from '../../theme/palette';
import AppText from './AppText';
import Touchable from './Touchable';

/** A row of chips, of which one at most is chosen. Each option has an `id` and a `label`. */
export default function Choices({ label, options, chosenId, onChoose, testID }) {
	const styles = useStyles();
	return (
		<View role="radiogroup" aria-label={label} style={styles.row}>
			{options.map((option) => {
				const isChosen = option.id === chosenId;
				return (
					<Touchable
						key={option.id}
						role="radio"
						label={option.label}
						aria-checked={isChosen}
						testID={`${testID}-${option.id}`}
						onPress={() => onChoose(option.id)}
						style={[styles.chip, isChosen && styles.chosen]}
					>
						<AppText style={[styles.label, isChosen && styles.chosenLabel]}>{option.label}</AppText>
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
	chip: { ...cardOf(palette), flexGrow: 1, alignItems: 'center', paddingHorizontal: 4 },
	chosen: {
		borderWidth: 2,
		paddingHorizontal: 3,
		borderColor: palette.accent,
		backgroundColor: palette.accentWash,
	},
	label: { fontSize: 14, fontWeight: '600' },
	chosenLabel: { color: palette.accent },
}));
