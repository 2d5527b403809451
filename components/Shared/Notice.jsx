import { View } from 'react-native';
import { cardOf } from '../../theme/metrics';
import { themedStyles } from '../../theme/palette';
import AppText from './AppText';
import IconButton from './IconButton';

export default function Notice({ text, onDismiss, testID }) {
	const styles = useStyles();
	return (
		<View role="alert" testID={testID} style={styles.notice}>
			<AppText style={styles.text}>{text}</AppText>
			{onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
		</View>
	);
}

export const unreadableWords = (count) =>
	count === 1
		? 'One stored match could not be read. It is damaged or from a newer version, and has been left as it is.'
		: `${count} stored matches could not be read. They are damaged or from a newer version, and have been left as they are.`;

const useStyles = themedStyles((palette) => ({
	notice: {
		...cardOf(palette),
		borderColor: palette.danger,
		flexDirection: 'row',
		alignItems: 'center',
	},
	text: { flex: 1, padding: 12, fontSize: 14 },
}));
