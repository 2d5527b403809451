import { readName } from '../sides/names.js';
import { sideColorOf } from '../sides/sideColors.js';
import { SIDES } from '../sides/sides.js';
import { sportOf } from '../sports/catalog.js';
import { fieldsOf } from '../sports/ruleFields.js';

const isText = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isCount = (value) => Number.isSafeInteger(value) && value >= 0;
const isTime = (value) => isText(value) && !Number.isNaN(Date.parse(value));
const isName = (value) => isText(value) && !readName(value).error;
const isColor = (value) => Boolean(sideColorOf(value));
const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const orNull = (fits) => (value) => value === null || fits(value);
const listOf = (fits) => (value) => Array.isArray(value) && value.every(fits);
const oneOf = (options) => (value) => options.includes(value);
const shape = (fields) => (value) =>
	isObject(value) && Object.keys(fields).every((key) => fields[key](value[key]));

const isSide = shape({ name: isName, color: isColor, playerId: orNull(isText) });

export const isStoredMatch = shape({
	id: isCount,
	sport: (id) => Boolean(sportOf(id)),
	rules: isObject,
	sideA: isSide,
	sideB: isSide,
	startedAt: isTime,
	swapped: isBoolean,
	picks: listOf(shape({ seq: isCount, side: oneOf(SIDES) })),
	log: isText,
});

export const isMatchIndex = shape({
	lastId: isCount,
	currentId: orNull(isCount),
	recentIds: listOf(isCount),
});

export const isSettings = shape({
	appearance: oneOf(['day', 'night', 'system']),
	vibration: isBoolean,
	statsConsent: orNull(isBoolean),
	consentAskedAt: orNull(isTime),
	seenUnreadableIds: listOf(isCount),
});

export const isEntitlement = orNull(
	shape({
		isPlus: isBoolean,
		productId: orNull(isText),
		expiresAt: orNull(isTime),
		checkedAt: isTime,
	}),
);

export const isProtectionMark = shape({ lastProtectedId: isCount });

export const isPlayerList = listOf(
	shape({
		id: isText,
		name: isName,
		color: isColor,
		kind: oneOf(['player', 'team']),
		createdAt: isTime,
	}),
);

export const isDraftsBySport = (value) =>
	isObject(value) &&
	Object.entries(value).every(
		([sportId, draft]) =>
			sportOf(sportId) &&
			fieldsOf(sportId).every(({ key, isSwitch }) => (isSwitch ? isBoolean : isText)(draft?.[key])),
	);
