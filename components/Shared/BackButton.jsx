import { useNavigation } from '@react-navigation/native';
import IconButton from './IconButton';

export default function BackButton() {
	const navigation = useNavigation();
	const leave = () => navigation.isFocused() && navigation.goBack();
	return <IconButton icon="arrow-left" label="Back" testID="back" onPress={leave} />;
}
