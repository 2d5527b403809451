const FORMAT_VERSION = 1;

// iOS keeps shorter values in one shared manifest, and deletes the file of a value that shrinks
// into it before that manifest is saved. Longer values each get a file, replaced atomically.
const SHORTEST_TEXT = 1025;

export const writeRecordText = (data) =>
	JSON.stringify({ version: FORMAT_VERSION, data }).padEnd(SHORTEST_TEXT);

/** Throws if the text is damaged or comes from a newer release. */
export function readRecordText(text) {
	const { version, data } = JSON.parse(text);
	if (version !== FORMAT_VERSION) throw new Error(`Unknown format version ${version}`);
	return data;
}
