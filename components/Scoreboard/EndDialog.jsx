import { matchupWords } from '../../helpers/results/resultWords';
import { endFinishes, summarize } from '../../helpers/scoring';
import { useMatch } from '../../hooks/useSession';
import AppDialog from '../Shared/AppDialog';

export default function EndDialog({ onClose }) {
	const end = useMatch((state) => state.end);
	const live = useMatch((state) => state.live);
	const finishes = endFinishes(live, live.score);

	function confirm() {
		onClose();
		end();
	}

	return (
		<AppDialog
			title={finishes ? 'End the match?' : 'End the match early?'}
			text={`${finishes ? `The result will be ${matchupWords(summarize(live))}.` : 'The score so far is kept, with no winner.'} You can undo this.`}
			confirm={{ label: 'End', onPress: confirm }}
			onCancel={onClose}
		/>
	);
}
