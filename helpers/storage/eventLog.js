/** A match's events and picks of server as compact text. docs/storage.md has the grammar. */

const POINT_LETTERS = 'ABCDEF';
const TYPE_LETTERS = { quarter: 'Q', end: 'X', giveUp: 'G', fix: 'S' };
const PICK_LETTERS = { A: 'Y', B: 'Z' };

const TYPES_BY_LETTER = Object.fromEntries(
	Object.entries(TYPE_LETTERS).map(([type, letter]) => [letter, type]),
);

const TOKEN = /([YZ])|([A-FQXG])(-?[0-9a-z]+)|S(-?[0-9a-z]+)=(\d+:\d+(?:,\d+:\d+)*)/y;

/** The text that one score adds to the log of the score before it. */
function tokenOf({ event, previous, pick }) {
	const picked = pick ? PICK_LETTERS[pick] : '';
	if (!event) return picked;
	const letter =
		event.type === 'point'
			? POINT_LETTERS[(event.value - 1) * 2 + (event.side === 'A' ? 0 : 1)]
			: TYPE_LETTERS[event.type];
	const scores =
		event.type === 'fix' ? `=${[...event.sets, event.points].map(({ a, b }) => `${a}:${b}`)}` : '';
	return letter + (event.at - previous.at).toString(36) + scores + picked;
}

export function encodeLog(score) {
	const tokens = [];
	for (let at = score; at; at = at.previous) tokens.push(tokenOf(at));
	return tokens.reverse().join('');
}

/** Like encodeLog, but a point or an Undo only edits the end of the text that it gave last. */
export function createLogEncoder() {
	let last = null;
	let text = '';
	return (score) => {
		if (last && score.previous === last) text += tokenOf(score);
		else if (score === last?.previous) text = text.slice(0, text.length - tokenOf(last).length);
		else if (score !== last) text = encodeLog(score);
		last = score;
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
	const picks = new Map();
	let at = startedAt;
	for (let position = 0; position < text.length; position = TOKEN.lastIndex) {
		TOKEN.lastIndex = position;
		const token = TOKEN.exec(text);
		if (!token) throw new Error(`Unreadable log at character ${position}`);
		if (token[1]) {
			picks.set(events.length, token[1] === PICK_LETTERS.A ? 'A' : 'B');
			continue;
		}
		at += parseInt(token[3] ?? token[4], 36);
		events.push(token[2] ? readEvent(at, token[2]) : readFix(at, token[5]));
	}
	return { events, picks };
}
