import { View } from 'react-native';
import { cardOf } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/palette';
import AppText from '../Shared/AppText';
import ErrorText from '../Shared/ErrorText';
import IconButton from '../Shared/IconButton';
import TextField from '../Shared/TextField';

export default function NumberRule({ field, form }) {
	const styles = useStyles();
	const palette = usePalette();
	const error = form.errors[field.key];
	const stepper = (icon, verb, by) => (
		<IconButton
			icon={icon}
			label={`${verb} ${field.label.toLowerCase()}`}
			testID={`${icon}-${field.key}`}
			color={palette.text}
			onPress={() => form.step(field, by)}
			style={styles.step}
		/>
	);

	return (
		<View style={styles.rule}>
			<View style={styles.row}>
				<AppText style={styles.label}>{field.label}</AppText>
				<View style={styles.controls}>
					{stepper('minus', 'Decrease', -1)}
					<TextField
						isNumber
						label={field.label}
						testID={`rule-${field.key}`}
						placeholder={field.caps && '–'}
						value={form.draft[field.key]}
						hasError={error}
						onChangeText={(text) => form.type(field, text)}
						onBlur={form.leaveField}
						style={styles.value}
					/>
					{stepper('plus', 'Increase', 1)}
				</View>
			</View>
			<ErrorText testID="rule-error" message={error} />
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	rule: { gap: 4 },
	row: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'flex-end',
		gap: 4,
	},
	// Large text takes a line of its own rather than breaking a word.
	label: { flexGrow: 1, maxWidth: '100%', fontSize: 15 },
	controls: { flexDirection: 'row', gap: 2 },
	step: cardOf(palette),
	value: {
		width: 50,
		color: palette.accent,
		fontSize: 24,
		backgroundColor: 'transparent',
		borderColor: 'transparent',
	},
}));
