import AppText from './AppText';

export default function ErrorText({ message, testID }) {
	if (!message) return null;
	return (
		<AppText kind="error" role="alert" aria-live="polite" testID={testID}>
			{message}
		</AppText>
	);
}
