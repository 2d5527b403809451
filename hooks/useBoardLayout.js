import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOARD_TEXT_SCALE, TARGET } from '../theme/metrics';

const clamp = (value, least, most) => Math.max(least, Math.min(most, value));

/** The board's measures for this window. `isLow` is a phone on its side. */
export function useBoardLayout() {
	const window = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const width = window.width - insets.left - insets.right;
	const isLow = window.width > window.height && window.height < 520;
	const toolbarWidth = isLow ? clamp(width / 2, 320, 420) : Math.min(width, 560);
	return {
		isLow,
		isRoomy: window.height >= 640,
		isTablet: Math.min(window.width, window.height) >= 600,
		halfWidth: width / 2,
		toolbarWidth,
		undoWidth: Math.min(toolbarWidth * 0.38, toolbarWidth - 4 * TARGET - 16),
		stripWidth: isLow ? width - toolbarWidth : toolbarWidth,
		textScale: Math.min(window.fontScale, BOARD_TEXT_SCALE),
	};
}
