import { createLocalAdSlot } from './createLocalAdSlot.js';
import { createLocalBilling } from './createLocalBilling.js';
import { createLocalStats } from './createLocalStats.js';

/** The one place that chooses Billing, AdSlot and Stats. A store adapter replaces a line here. */
export const createServices = ({ cachedEntitlement, wasSubscriber, hasConsent }) => ({
	billing: createLocalBilling({ cachedEntitlement, wasSubscriber }),
	adSlot: createLocalAdSlot(),
	stats: createLocalStats({ hasConsent }),
});
