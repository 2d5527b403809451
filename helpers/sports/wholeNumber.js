/** Reads typed digits (" 25 ", "025", full-width "２５"); null unless they fall within the range. */
export function readWholeNumber(text, min, max) {
	const digits = text.trim();
	if (!/^[\d０-９]+$/.test(digits)) return null;
	const value = Number(digits.normalize('NFKC'));
	return value >= min && value <= max ? value : null;
}
