import { StyleSheet, View } from 'react-native';

/** Takes what lies under a dialog or overlay away from screen readers and the keyboard. */
export default function Covered({ isCovered, children }) {
	return (
		<View aria-hidden={isCovered} inert={isCovered} collapsable={false} style={styles.fill}>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
