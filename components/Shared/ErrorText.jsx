import { useAlertForVoiceOver } from '../../hooks/useAlertForVoiceOver';
import AppText from './AppText';

export default function ErrorText({ message, testID }) {
	useAlertForVoiceOver(message);
	if (!message) return null;
	return (
		<AppText kind="error" role="alert" aria-live="polite" testID={testID}>
			{message}
		</AppText>
	);
}
