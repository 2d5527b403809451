import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useHistoryPages } from '../../hooks/useHistoryPages';
import { useHistory, useIsPlus } from '../../hooks/useSession';
import AppButton from '../Shared/AppButton';
import AppText from '../Shared/AppText';
import Notice, { unreadableWords } from '../Shared/Notice';
import Page, { pageStyles } from '../Shared/Page';
import DeleteMatchDialog from './DeleteMatchDialog';
import SwipeRow, { SwipeArea } from './SwipeRow';

function MatchList() {
	const { matches, loadMore, isComplete, hasFailed } = useHistoryPages();
	const { progress, exportCsv } = useCsvExport();
	const unreadable = useHistory((state) => state.unreadableIds.length);
	const [toDelete, setToDelete] = useState(null);
	const renderRow = useCallback(
		({ item }) => <SwipeRow summary={item} onDelete={setToDelete} />,
		[],
	);

	const exportButton = (
		<AppButton
			kind="link"
			label={progress === null ? 'Export CSV' : `Exporting ${Math.round(progress * 100)}%`}
			testID="export-csv"
			disabled={matches.length === 0 || progress !== null}
			onPress={exportCsv}
		/>
	);

	return (
		<Page title="History" action={exportButton} scrolls={false}>
			<SwipeArea style={styles.fill}>
				<FlatList
					testID="history-list"
					data={matches}
					keyExtractor={({ id }) => String(id)}
					renderItem={renderRow}
					onEndReached={loadMore}
					windowSize={7}
					contentContainerStyle={pageStyles.content}
					ListHeaderComponent={
						unreadable > 0 ? <Notice text={unreadableWords(unreadable)} /> : null
					}
					ListEmptyComponent={
						isComplete ? (
							<AppText kind="soft">No matches yet. Each one that ends is kept here.</AppText>
						) : null
					}
					ListFooterComponent={
						hasFailed ? <AppButton label="Try again" onPress={loadMore} /> : null
					}
				/>
			</SwipeArea>
			{toDelete && <DeleteMatchDialog summary={toDelete} onClose={() => setToDelete(null)} />}
		</Page>
	);
}

export default function HistoryScreen({ navigation }) {
	if (useIsPlus()) return <MatchList />;
	return (
		<Page title="History">
			<AppText>Plus has ended. Your history is kept, and opens again when you subscribe.</AppText>
			<AppButton kind="main" label="See plans" onPress={() => navigation.navigate('Paywall')} />
		</Page>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
