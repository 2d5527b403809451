/** Stats that stay in memory. An event is its name and nothing else, so it cannot hold a score. */
export function createLocalStats({ hasConsent }) {
	const events = [];
	return {
		events,
		record(name) {
			if (hasConsent()) events.push(name);
		},
	};
}
