import * as Haptics from 'expo-haptics';

const noteRefusal = (error) => console.info('No vibration:', error.message);

export const vibrateForPoint = () =>
	Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noteRefusal);

/** A double pulse, so that Undo can be told from a point without looking. */
export const vibrateForUndo = () =>
	Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(noteRefusal);
