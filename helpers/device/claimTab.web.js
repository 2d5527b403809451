/** Tells other tabs to stop writing, and calls `onLost` when a newer tab does the same. */
export function claimTab(onLost) {
	const channel = new BroadcastChannel('score-keeper-writer');
	channel.onmessage = onLost;
	channel.postMessage('claimed');
	return () => channel.close();
}
