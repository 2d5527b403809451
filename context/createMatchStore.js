import { createStore } from 'zustand';
import { describeBoard } from '../helpers/board';
import {
	ifInPlay,
	isInPlay,
	MAX_EVENTS,
	replayed,
	undone,
	withEvent,
	withPick,
} from '../helpers/scoring';
import { withSide } from '../helpers/sides/sides';

const NOT_SAVED = 'Not saved, so the score has not changed';
const AT_LIMIT = `A match can hold ${MAX_EVENTS.toLocaleString('en')} events. End it and start another, or use Undo.`;

const shown = (live) => ({ live, board: live && describeBoard(live) });

/**
 * The match on the board. Every action waits its turn, computes from the last stored state,
 * writes, and only then publishes. Each resolves to whether it changed anything.
 */
export function createMatchStore({ matchInPlay, archive, attempt, plus, stats }) {
	return createStore((set, get) => {
		async function commit(match, before) {
			if (match === before) return false;
			await archive.save(match, before);
			set(shown(match));
			if (ifInPlay(before) && !isInPlay(match.score)) stats.record('match_ended');
			return true;
		}

		const change = (next) => attempt(NOT_SAVED, () => commit(next(get().live), get().live));

		function log(event) {
			const timed = { ...event, at: Date.now() };
			return change((match) => {
				const isFull = match.score.seq >= MAX_EVENTS && isInPlay(match.score);
				if (isFull && event.type !== 'end') throw new Error(AT_LIMIT);
				return withEvent(match, timed);
			});
		}

		// The id is what the user agreed to give up, so a double tap cannot abandon a second match.
		async function clearBoard(agreedId) {
			const live = ifInPlay(get().live);
			if (!live) return true;
			if (live.id !== agreedId) return false;
			return commit(withEvent(live, { type: 'giveUp', at: Date.now() }), live);
		}

		return {
			...shown(matchInPlay),

			start: (setup, giveUpId) =>
				attempt('The match could not be started', async () => {
					if (!(await clearBoard(giveUpId))) return false;
					const id = await archive.freeId();
					await plus.getState().protectIfPlus(id);
					const header = { id, ...setup, startedAt: new Date().toISOString(), swapped: false };
					await commit(replayed(header, [], []), null);
					stats.record('match_started');
					return true;
				}),

			reopen: (id, giveUpId) =>
				attempt('The match could not be reopened', async () => {
					const match = await archive.readMatch(id);
					if (!match) throw new Error('It is no longer stored.');
					if (isInPlay(match.score) || !(await clearBoard(giveUpId))) return false;
					return commit(undone(match), match);
				}),

			addPoint: (side, value = 1) => log({ type: 'point', side, value }),
			nextQuarter: () => log({ type: 'quarter' }),
			fix: ({ sets, points }) => log({ type: 'fix', sets, points }),
			end: () => log({ type: 'end' }),
			undo: () => change(undone),
			swap: () => change((match) => ({ ...match, swapped: !match.swapped })),
			rename: (side, name) => change((match) => withSide(match, side, { name, playerId: null })),
			pickServer: (side) => change((match) => withPick(match, side)),
		};
	});
}
