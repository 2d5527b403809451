const LIGHT_INK = '#FFFFFF';
const DARK_INK = '#111114';

/** The ten side colours, each with an ink that reads on it at 5:1 or better. */
export const SIDE_COLORS = [
	{ label: 'Blue', hex: '#1D4ED8', ink: LIGHT_INK },
	{ label: 'Red', hex: '#C81E1E', ink: LIGHT_INK },
	{ label: 'Green', hex: '#15803D', ink: LIGHT_INK },
	{ label: 'Purple', hex: '#7E22CE', ink: LIGHT_INK },
	{ label: 'Teal', hex: '#0F766E', ink: LIGHT_INK },
	{ label: 'Black', hex: '#27272A', ink: LIGHT_INK },
	{ label: 'Yellow', hex: '#FACC15', ink: DARK_INK },
	{ label: 'Orange', hex: '#FB923C', ink: DARK_INK },
	{ label: 'Pink', hex: '#F9A8D4', ink: DARK_INK },
	{ label: 'White', hex: '#F4F4F5', ink: DARK_INK },
];

export const sideColorOf = (hex) => SIDE_COLORS.find((color) => color.hex === hex);
