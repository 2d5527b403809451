import { endFinishes } from '../../helpers/scoring';
import { useMatch } from '../../hooks/useSession';
import AppDialog from '../Shared/AppDialog';

export default function EndDialog({ onClose }) {
	const end = useMatch((state) => state.end);
	const finishes = useMatch(({ live }) => endFinishes(live, live.score));
	const points = useMatch((state) => state.board.pointsWords);

	function confirm() {
		onClose();
		end();
	}

	return (
		<AppDialog
			title={finishes ? 'End the match?' : 'End the match early?'}
			text={`${finishes ? `The result will be ${points}.` : 'The score so far is kept, with no winner.'} You can undo this.`}
			confirm={{ label: 'End', onPress: confirm }}
			onCancel={onClose}
		/>
	);
}
