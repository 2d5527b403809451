import { Pressable, StyleSheet } from 'react-native';
import { useTapHandlers } from '../../hooks/useTapHandlers';
import BoardText from './BoardText';

export const RENAME_ACTION = [{ name: 'rename', label: 'Rename' }];

/** A tap scores like the rest of the half; a long press renames and never scores. */
export default function NameTag({ side, name, size, height, paint, onHeight, onTap, onRename }) {
	const tapHandlers = useTapHandlers(onTap, () => onRename(side));
	return (
		<Pressable
			// A half that scores speaks for its name; basketball's does not.
			accessible={!onTap}
			accessibilityActions={RENAME_ACTION}
			onAccessibilityAction={() => onRename(side)}
			tabIndex={-1}
			android_disableSound
			testID={`name-${side}`}
			{...tapHandlers}
			style={({ pressed }) => [styles.tag, { minHeight: height }, pressed && styles.pressed]}
		>
			<BoardText
				onLayout={(event) => onHeight(side, event.nativeEvent.layout.height)}
				style={[styles.name, { color: paint.ink, fontSize: size }]}
			>
				{name}
			</BoardText>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	tag: { justifyContent: 'center', paddingHorizontal: 6, paddingTop: 6, paddingBottom: 2 },
	pressed: { opacity: 0.65 },
	name: { fontWeight: '700', textAlign: 'center' },
});
