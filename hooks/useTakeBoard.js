import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ifInPlay } from '../helpers/scoring';
import { useBusy } from './useBusy';
import { useSession } from './useSession';

/**
 * Puts a match on the board through `take(giveUpId)`, then opens it with Home behind it.
 * While another match is in progress, `question` holds the props for GiveUpDialog.
 */
export function useTakeBoard(take) {
	const { match } = useSession();
	const navigation = useNavigation();
	const [inTheWay, setInTheWay] = useState(null);
	const [, run] = useBusy();

	const proceed = (giveUpId) =>
		run(async () => {
			setInTheWay(null);
			if (!(await take(giveUpId))) return;
			const [home] = navigation.getState().routes;
			navigation.reset({ index: 1, routes: [home, { name: 'Scoreboard' }] });
		});

	return {
		begin() {
			const live = ifInPlay(match.getState().live);
			if (live) setInTheWay(live);
			else proceed(null);
		},
		question: inTheWay && {
			match: inTheWay,
			onConfirm: () => proceed(inTheWay.id),
			onCancel: () => setInTheWay(null),
		},
	};
}
