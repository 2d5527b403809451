import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { rivalOf, sideOf } from './sides.js';

const LONGEST_NAME = 30;
// Room for 30 of the longest emoji, and a stop for text that piles up accents without end.
const LONGEST_TEXT = LONGEST_NAME * 16;
const INVISIBLE = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u3164]*$/;

/** Characters as a reader counts them: an emoji or an accented letter is one. */
export const charactersOf = (text) => [...splitGraphemes(text)];

/** Turns typed text into `{ name }` or `{ error }`. A long name is refused, never cut. */
export function readName(text) {
	const name = text
		.normalize('NFC')
		.replace(/[\s\u0000-\u001F\u007F]+/g, ' ')
		.trim();
	if (INVISIBLE.test(name)) return { error: `Enter a name of 1 to ${LONGEST_NAME} characters.` };
	if (name.length > LONGEST_TEXT || charactersOf(name).length > LONGEST_NAME) {
		return { error: `A name can have ${LONGEST_NAME} characters at most.` };
	}
	return { name };
}

/** Shortens a name for a small button, keeping the first word that tells it from its rival. */
export function shortName(name, rival, room) {
	const characters = charactersOf(name);
	if (characters.length <= room) return name;
	const rivals = charactersOf(rival);
	const difference = characters.findIndex((character, index) => character !== rivals[index]);
	const telling = difference < 0 ? characters.length - 1 : difference;
	const wordEnd = [...characters, ' '].indexOf(' ', telling);

	// The earliest word to start from that leaves room for the telling one and the ellipses.
	const needed = (from) => wordEnd - from + (from > 0) + (wordEnd < characters.length);
	const wordStarts = [...characters.keys()].filter(
		(at) => at <= telling && (at === 0 || characters[at - 1] === ' '),
	);
	const from =
		wordStarts.find((at) => needed(at) <= room) ??
		Math.max(wordStarts[wordStarts.length - 1], telling + 3 - room);

	const kept = [...(from > 0 ? ['…'] : []), ...characters.slice(from)];
	return kept.length <= room
		? kept.join('')
		: `${kept
				.slice(0, room - 1)
				.join('')
				.trim()}…`;
}

export const shortNameOf = (match, side, room) =>
	shortName(sideOf(match, side).name, sideOf(match, rivalOf(side)).name, room);
