import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnForeground } from '../../hooks/useOnForeground';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useHistory } from '../../hooks/useSession';
import AppButton from '../Shared/AppButton';
import AppText from '../Shared/AppText';
import MatchRow from '../Shared/MatchRow';

export default function TodayList() {
	const navigation = useNavigation();
	const { isPlus, gate } = usePlusGate();
	const today = useHistory((state) => state.today);
	const refreshToday = useHistory((state) => state.refreshToday);

	const refresh = useCallback(() => {
		refreshToday();
	}, [refreshToday]);
	useFocusEffect(refresh);
	useOnForeground(refresh);

	return (
		<>
			<View style={styles.heading}>
				<AppText kind="section">Today</AppText>
				<AppButton
					kind="link"
					label="History"
					testID="history-link"
					isLocked={!isPlus}
					onPress={gate(() => navigation.navigate('History'))}
				/>
			</View>
			{today.map((summary) => (
				<MatchRow key={summary.id} summary={summary} />
			))}
			{today.length === 0 && (
				<AppText kind="soft">No results yet today. Pick a sport to start.</AppText>
			)}
			{!isPlus && <AppText kind="soft">Without Plus, today’s matches go at midnight.</AppText>}
		</>
	);
}

const styles = StyleSheet.create({
	heading: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		marginRight: -12,
		marginBottom: -8,
	},
});
