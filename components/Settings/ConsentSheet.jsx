import { useState } from 'react';
import { useRecord } from '../../hooks/useSession';
import AppDialog from '../Shared/AppDialog';

export default function ConsentSheet() {
	const [settings, update] = useRecord('settings');
	// Closes even if the answer cannot be stored, so that full storage never locks the user out.
	const [hasAnswered, setAnswered] = useState(false);
	if (hasAnswered || settings.consentAskedAt !== null) return null;

	function answer(statsConsent) {
		setAnswered(true);
		update((before) => ({ ...before, statsConsent, consentAskedAt: new Date().toISOString() }));
	}

	return (
		<AppDialog
			title="Share anonymous statistics?"
			text="They count which features are used, and never hold names or scores. You can change this in Settings."
			confirm={{ label: 'Allow', testID: 'consent-allow', onPress: () => answer(true) }}
			cancel={{ label: 'Not now', testID: 'consent-decline' }}
			onCancel={() => answer(false)}
		/>
	);
}
