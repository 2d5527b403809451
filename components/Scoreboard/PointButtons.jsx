import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import Touchable from '../Shared/Touchable';
import BoardText from './BoardText';

export default function PointButtons({ side, name, values, paint, layout, onAdd }) {
	return (
		<View style={layout.isRoomy ? styles.stacked : styles.inRow}>
			{values.map((value) => (
				<Touchable
					key={value}
					label={`Add ${value} for ${name}`}
					testID={`add-${side}-${value}`}
					onPress={() => onAdd(side, value)}
					style={[
						styles.button,
						{ backgroundColor: paint.ink },
						!layout.isRoomy && !layout.isLow && styles.tall,
					]}
				>
					<BoardText style={[styles.label, { color: paint.color }]}>+{value}</BoardText>
				</Touchable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	stacked: { height: '45%', gap: 8, padding: 10 },
	inRow: { flexDirection: 'row', gap: 3, padding: 4 },
	button: { flex: 1, alignItems: 'center', borderRadius: RADIUS },
	tall: { height: 96 },
	label: { fontSize: 26, fontWeight: '700' },
});
