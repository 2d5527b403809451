import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { SPORTS } from '../../helpers/sports/catalog';
import { BOARD_TEXT_SCALE, cardOf, PAGE_PADDING, PAGE_WIDTH } from '../../theme/metrics';
import { themedStyles } from '../../theme/palette';
import AppText from '../Shared/AppText';
import Icon from '../Shared/Icon';
import Touchable from '../Shared/Touchable';

const NARROWEST_CELL = 82;

export default function SportGrid() {
	const styles = useStyles();
	const navigation = useNavigation();
	const { width, fontScale } = useWindowDimensions();
	const room = Math.min(width, PAGE_WIDTH) - 2 * PAGE_PADDING + 8;
	const columns = Math.floor(
		room / (NARROWEST_CELL * Math.min(Math.max(fontScale, 1), BOARD_TEXT_SCALE)),
	);

	return (
		<View style={styles.grid}>
			{SPORTS.map(({ id, label, icon }) => (
				<View key={id} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
					<Touchable
						label={label}
						testID={`sport-${id}`}
						onPress={() => navigation.navigate('Setup', { sport: id })}
						style={styles.tile}
					>
						<Icon name={icon} size={28} />
						<AppText maxFontSizeMultiplier={BOARD_TEXT_SCALE} style={styles.label}>
							{label}
						</AppText>
					</Touchable>
				</View>
			))}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
	cell: { padding: 4 },
	tile: { ...cardOf(palette), flexGrow: 1, alignItems: 'center', gap: 4, paddingVertical: 10 },
	label: { fontSize: 13, textAlign: 'center' },
}));
