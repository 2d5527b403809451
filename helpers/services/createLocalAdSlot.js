const PLACEHOLDER = { text: 'Ad space · Plus removes it' };

/** An AdSlot with no network behind it. Set `fills` to false for no fill, or for being offline. */
export function createLocalAdSlot() {
	const adSlot = { fills: true, request: async () => (adSlot.fills ? PLACEHOLDER : null) };
	return adSlot;
}
