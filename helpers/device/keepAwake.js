import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called. A refusal does not stop scoring. */
export function holdScreenAwake() {
	holds += 1;
	// A tag for each hold, so that a late release cannot end the next one.
	const tag = `scoreboard-${holds}`;
	const noteRefusal = (error) => console.info('The screen may sleep:', error.message);
	const isHeld = activateKeepAwakeAsync(tag).then(() => true, noteRefusal);
	return () => isHeld.then((held) => held && deactivateKeepAwake(tag)).catch(noteRefusal);
}
