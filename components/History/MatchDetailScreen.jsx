import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { durationWords } from '../../helpers/results/resultWords';
import { summarize } from '../../helpers/scoring';
import { rulesInWords } from '../../helpers/sports/ruleWords';
import { useHoldOnScreen } from '../../hooks/useHoldOnScreen';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useHistory, useMatch } from '../../hooks/useSession';
import { useTakeBoard } from '../../hooks/useTakeBoard';
import AppButton from '../Shared/AppButton';
import AppText from '../Shared/AppText';
import GiveUpDialog from '../Shared/GiveUpDialog';
import Page from '../Shared/Page';
import ResultCard from '../Shared/ResultCard';
import ShareDialog from '../Shared/ShareDialog';
import DeleteMatchDialog from './DeleteMatchDialog';

function Details({ match, navigation }) {
	const { isPlus, gate } = usePlusGate();
	const reopen = useMatch((state) => state.reopen);
	const { begin, question } = useTakeBoard((giveUpId) => reopen(match.id, giveUpId));
	const [dialog, setDialog] = useState(null);
	const close = () => setDialog(null);
	const summary = summarize(match);
	const facts = {
		Started: dayjs(summary.startedAt).format('dddd D MMMM YYYY, HH:mm'),
		Duration: durationWords(summary),
		Rules: rulesInWords(summary.sport, summary.rules),
	};

	return (
		<>
			<ResultCard summary={summary} />
			{Object.entries(facts).map(([name, words]) => (
				<View key={name}>
					<AppText kind="soft">{name}</AppText>
					<AppText>{words}</AppText>
				</View>
			))}
			<AppButton
				kind="main"
				icon="undo"
				label="Undo and reopen"
				testID="detail-undo"
				onPress={begin}
			/>
			<View style={styles.actions}>
				<AppButton
					label="Share"
					testID="share"
					isLocked={!isPlus}
					onPress={gate(() => setDialog('share'))}
					style={styles.action}
				/>
				<AppButton
					kind="danger"
					label="Delete"
					testID="delete"
					onPress={() => setDialog('delete')}
					style={styles.action}
				/>
			</View>
			{question && <GiveUpDialog {...question} />}
			{dialog === 'share' && <ShareDialog summary={summary} onClose={close} />}
			{dialog === 'delete' && (
				<DeleteMatchDialog
					summary={summary}
					onClose={close}
					onDeleted={() => navigation.isFocused() && navigation.goBack()}
				/>
			)}
		</>
	);
}

export default function MatchDetailScreen({ route, navigation }) {
	const { id } = route.params;
	const readMatch = useHistory((state) => state.readMatch);
	const [match, setMatch] = useState(undefined);
	useHoldOnScreen(id);

	useEffect(() => {
		readMatch(id).then(setMatch);
	}, [id, readMatch]);

	return (
		<Page title="Match">
			{match && <Details match={match} navigation={navigation} />}
			{match !== undefined && !match && <AppText>This match could not be opened.</AppText>}
		</Page>
	);
}

const styles = StyleSheet.create({
	actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
	action: { flexGrow: 1 },
});
