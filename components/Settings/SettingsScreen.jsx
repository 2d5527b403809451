import dayjs from 'dayjs';
import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';
import { hasExpired } from '../../helpers/plus/entitlement';
import { usePlus, useRecord } from '../../hooks/useSession';
import AppButton from '../Shared/AppButton';
import AppText from '../Shared/AppText';
import Choices from '../Shared/Choices';
import Page from '../Shared/Page';
import RestoreButton from '../Shared/RestoreButton';
import SwitchRow from '../Shared/SwitchRow';

const APPEARANCES = [
	{ id: 'day', label: 'Day' },
	{ id: 'night', label: 'Night' },
	{ id: 'system', label: 'System' },
];

function subscriptionWords({ isPlus, entitlement, isStoreUnreachable }) {
	const unchecked = isStoreUnreachable ? ' The store could not be reached to check this.' : '';
	if (!isPlus) {
		const lapse = entitlement?.productId ? ' Plus has ended, and your history is kept.' : '';
		return `Free.${lapse}${unchecked}`;
	}
	const hasEnd = entitlement.expiresAt && !hasExpired(entitlement, Date.now());
	const until = hasEnd ? ` until ${dayjs(entitlement.expiresAt).format('D MMMM YYYY')}` : '';
	return `Plus${until}.${unchecked}`;
}

export default function SettingsScreen({ navigation }) {
	const [settings, update] = useRecord('settings');
	const plus = usePlus((state) => state);
	const setter = (key) => (value) => update((before) => ({ ...before, [key]: value }));

	return (
		<Page title="Settings">
			<AppText kind="section">Appearance</AppText>
			<Choices
				label="Appearance"
				testID="appearance"
				options={APPEARANCES}
				chosenId={settings.appearance}
				onChoose={setter('appearance')}
			/>
			<SwitchRow
				label="Vibration"
				hint="A light pulse on each point"
				testID="vibration"
				isOn={settings.vibration}
				onChange={setter('vibration')}
			/>
			<SwitchRow
				label="Usage statistics"
				hint="Anonymous, with no names or scores"
				testID="stats-consent"
				isOn={settings.statsConsent === true}
				onChange={setter('statsConsent')}
			/>
			<AppText kind="section" style={styles.section}>
				Subscription
			</AppText>
			<AppText testID="subscription-status">{subscriptionWords(plus)}</AppText>
			{!plus.isPlus && (
				<AppButton
					kind="main"
					label="See plans"
					testID="see-plans"
					onPress={() => navigation.navigate('Paywall')}
				/>
			)}
			<RestoreButton />
			<AppText kind="soft" style={styles.section}>
				Version {Constants.expoConfig.version}
			</AppText>
		</Page>
	);
}

const styles = StyleSheet.create({ section: { marginTop: 12 } });
