import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { ifInPlay } from '../helpers/scoring';
import { readName } from '../helpers/sides/names';
import { DEFAULT_SIDES, withSide } from '../helpers/sides/sides';
import { draftOf, readDraft, settleField, stepField } from '../helpers/sports/ruleDraft';
import { useSession } from './useSession';

function todaysLastSides({ match, history }) {
	const latest = [ifInPlay(match.getState().live), ...history.getState().today].filter(Boolean);
	const { sideA, sideB } =
		latest.find(({ startedAt }) => dayjs(startedAt).isSame(dayjs(), 'day')) ?? DEFAULT_SIDES;
	return { sideA, sideB };
}

/** Match Setup's state, starting from the sport's last rules and the day's last sides. */
export function useSetupForm(sport) {
	const session = useSession();
	const [sides, setSides] = useState(() => todaysLastSides(session));
	const [draft, setDraft] = useState(
		() => session.drafts.getState().value[sport] ?? draftOf(sport),
	);
	const typedField = useRef(null);

	const names = { A: readName(sides.sideA.name), B: readName(sides.sideB.name) };
	const { rules, errors } = readDraft(sport, draft);

	// Pressing a button does not always take the focus from a field, so buttons settle it too.
	function settle(change = (settled) => settled) {
		const next = change(typedField.current ? settleField(draft, typedField.current) : draft);
		typedField.current = null;
		setDraft(next);
		return next;
	}

	async function start(giveUpId) {
		const settled = settle();
		const setup = {
			sport,
			rules: readDraft(sport, settled).rules,
			sideA: { ...sides.sideA, name: names.A.name },
			sideB: { ...sides.sideB, name: names.B.name },
		};
		const hasStarted = setup.rules && (await session.match.getState().start(setup, giveUpId));
		if (hasStarted) session.drafts.getState().update((all) => ({ ...all, [sport]: settled }));
		return hasStarted;
	}

	return {
		sides,
		names,
		draft,
		rules,
		errors,
		isValid: Boolean(rules && names.A.name && names.B.name),
		start,
		changeSide: (side, changes) => setSides((before) => withSide(before, side, changes)),
		type(field, text) {
			typedField.current = field;
			setDraft((before) => ({ ...before, [field.key]: text }));
		},
		leaveField: () => typedField.current && settle(),
		step: (field, by) => settle((settled) => stepField(settled, field, by)),
		toggle: (field, isOn) => settle((settled) => ({ ...settled, [field.key]: isOn })),
		applyFormat: (changes) => settle(() => draftOf(sport, changes)),
	};
}
