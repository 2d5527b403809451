import { Appearance, Platform } from 'react-native';

const SCHEMES = { day: 'light', night: 'dark', system: 'unspecified' };

/** Has the phone's own bars and sheets follow the app's Day or Night. */
export function matchSystemParts(appearance) {
	if (Platform.OS !== 'web') Appearance.setColorScheme(SCHEMES[appearance]);
}
