import { useState } from 'react';
import { useHistory, useRecord, useSession } from '../../hooks/useSession';
import Notice, { unreadableWords } from '../Shared/Notice';

export default function DamageNotices() {
	const { repairedLabels } = useSession();
	const [hasSeenRepairs, setSeenRepairs] = useState(false);
	const [{ seenUnreadableIds }, updateSettings] = useRecord('settings');
	const unseenIds = useHistory((state) => state.unreadableIds).filter(
		(id) => !seenUnreadableIds.includes(id),
	);

	const markSeen = () =>
		updateSettings((settings) => ({
			...settings,
			seenUnreadableIds: [...seenUnreadableIds, ...unseenIds],
		}));

	return (
		<>
			{unseenIds.length > 0 && (
				<Notice
					testID="damage-notice"
					text={unreadableWords(unseenIds.length)}
					onDismiss={markSeen}
				/>
			)}
			{repairedLabels.length > 0 && !hasSeenRepairs && (
				<Notice
					testID="repair-notice"
					text={`Your ${repairedLabels.join(' and ')} could not be read and had to be rebuilt. No match was changed.`}
					onDismiss={() => setSeenRepairs(true)}
				/>
			)}
		</>
	);
}
