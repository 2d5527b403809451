import { sportOf } from '../../helpers/sports/catalog';
import AppDialog from './AppDialog';

export default function GiveUpDialog({ match, onConfirm, onCancel }) {
	const sport = sportOf(match.sport).label.toLowerCase();
	return (
		<AppDialog
			title="Abandon the match in progress?"
			text={`${match.sideA.name} against ${match.sideB.name} (${sport}) will be marked as ended early, with its score kept.`}
			confirm={{ label: 'Abandon', onPress: onConfirm }}
			onCancel={onCancel}
		/>
	);
}
