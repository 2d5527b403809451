import { useNavigation } from '@react-navigation/native';
import { useIsPlus } from './useSession';

/** `gate(action)` is the action for a subscriber, and the way to the Paywall for anyone else. */
export function usePlusGate() {
	const isPlus = useIsPlus();
	const navigation = useNavigation();
	return { isPlus, gate: (action) => (isPlus ? action : () => navigation.navigate('Paywall')) };
}
