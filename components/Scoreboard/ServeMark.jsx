import { StyleSheet, View } from 'react-native';
import { useMatch } from '../../hooks/useSession';
import Icon from '../Shared/Icon';

export default function ServeMark({ side, icon, paint, layout }) {
	const serves = useMatch((state) => state.board[side].serves);
	const size = layout.isTablet ? 56 : layout.isRoomy ? 38 : 28;
	return (
		<View style={[styles.slot, { height: size }]}>
			{serves && (
				<View role="img" aria-label="Serving" testID={`serve-${side}`}>
					<Icon name={icon} size={size} color={paint.ink} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ slot: { alignItems: 'center' } });
