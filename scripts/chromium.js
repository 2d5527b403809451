const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

function findChromium() {
	const found =
		process.env.CHROMIUM_PATH ??
		process.env.PATH.split(delimiter)
			.flatMap((folder) =>
				['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
			)
			.find(existsSync);
	if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
	return found;
}

/** Playwright's launch options for the system's Chromium. */
exports.launchOptions = () => ({ executablePath: findChromium(), args: ['--disable-quic'] });

exports.PHONE = {
	viewport: { width: 390, height: 844 },
	deviceScaleFactor: 2,
	hasTouch: true,
	isMobile: true,
};
