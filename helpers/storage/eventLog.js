/** A match's events as compact text. docs/storage.md has the grammar. */

const POINT_LETTERS = 'ABCDEF';
const TYPE_LETTERS = { quarter: 'Q', end: 'X', giveUp: 'G', fix: 'S' };

const TYPES_BY_LETTER = Object.fromEntries(
	Object.entries(TYPE_LETTERS).map(([type, letter]) => [letter, type]),
);

const TOKEN = /([A-FQXG])(-?[0-9a-z]+)|S(-?[0-9a-z]+)=(\d+:\d+(?:,\d+:\d+)*)/y;

function tokenOf({ startedAt, events }, index) {
	const event = events[index];
	const gap = event.at - (index ? events[index - 1].at : Date.parse(startedAt));
	const letter =
		event.type === 'point'
			? POINT_LETTERS[(event.value - 1) * 2 + (event.side === 'A' ? 0 : 1)]
			: TYPE_LETTERS[event.type];
	const scores =
		event.type === 'fix' ? `=${[...event.sets, event.points].map(({ a, b }) => `${a}:${b}`)}` : '';
	return letter + gap.toString(36) + scores;
}

export const encodeLog = (match) => match.events.map((_, index) => tokenOf(match, index)).join('');

/** Like encodeLog, but a point or an Undo only edits the end of the text that it gave last. */
export function createLogEncoder() {
	let last = { events: [] };
	let text = '';
	return (match) => {
		// An event object belongs to one history, so where two logs share it they share all before it.
		let shared = Math.min(last.events.length, match.events.length);
		if (last.events[shared - 1] !== match.events[shared - 1]) shared = 0;
		if (shared === 0) text = encodeLog(match);
		else {
			for (let index = last.events.length - 1; index >= shared; index -= 1) {
				text = text.slice(0, -tokenOf(last, index).length);
			}
			for (let index = shared; index < match.events.length; index += 1)
				text += tokenOf(match, index);
		}
		last = match;
		return text;
	};
}

function readFix(at, scores) {
	const sets = scores.split(',').map((pair) => {
		const [a, b] = pair.split(':').map(Number);
		return { a, b };
	});
	return { type: 'fix', at, sets: sets.slice(0, -1), points: sets[sets.length - 1] };
}

function readEvent(at, letter) {
	const index = POINT_LETTERS.indexOf(letter);
	if (index < 0) return { type: TYPES_BY_LETTER[letter], at };
	return { type: 'point', side: index % 2 ? 'B' : 'A', value: (index >> 1) + 1, at };
}

export function decodeLog(text, startedAt) {
	const events = [];
	let at = Date.parse(startedAt);
	for (let position = 0; position < text.length; position = TOKEN.lastIndex) {
		TOKEN.lastIndex = position;
		const token = TOKEN.exec(text);
		if (!token) throw new Error(`Unreadable log at character ${position}`);
		at += parseInt(token[2] ?? token[3], 36);
		events.push(token[1] ? readEvent(at, token[1]) : readFix(at, token[4]));
	}
	return events;
}
