import dayjs from 'dayjs';

const midnightBefore = (now) => dayjs(now).startOf('day').valueOf();

/** Whether a match ended before the latest local midnight. One in progress never has. */
export const isFromBeforeToday = ({ endedAt }, now) =>
	endedAt !== null && Date.parse(endedAt) < midnightBefore(now);
