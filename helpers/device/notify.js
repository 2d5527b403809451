import Toast from 'react-native-toast-message';

export const notify = ({ title, detail, isError = false }) =>
	Toast.show({
		type: 'message',
		text1: title,
		text2: detail,
		visibilityTime: isError ? 6000 : 3000,
		props: { isError },
	});
