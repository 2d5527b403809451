export const RADIUS = 8;
export const SHEET_RADIUS = 16;
export const PAGE_PADDING = 20;
export const PAGE_WIDTH = 640;
export const TARGET = 48;

/** How far system text size may enlarge text. */
export const PAGE_TEXT_SCALE = 2;
export const BOARD_TEXT_SCALE = 1.3;

export const cardOf = (palette) => ({
	backgroundColor: palette.card,
	borderColor: palette.line,
	borderWidth: 1,
	borderRadius: RADIUS,
});
