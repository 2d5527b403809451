import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../theme/metrics';

/** Anything that can be tapped: it has a role and a label, fits a thumb, and shows the press. */
export default function Touchable({ label, style, disabled, ...props }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			android_disableSound
			disabled={disabled}
			style={({ pressed }) => [
				styles.target,
				style,
				pressed && styles.pressed,
				disabled && styles.disabled,
			]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center', userSelect: 'none' },
	pressed: { opacity: 0.65 },
	disabled: { opacity: 0.4 },
});
