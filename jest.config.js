// A zone with daylight saving, for the tests of midnight.
process.env.TZ = 'America/New_York';

const project = (platform, testMatch) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch,
	setupFiles: ['react-native-gesture-handler/jestSetup'],
	setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
	modulePathIgnorePatterns: ['<rootDir>/scripts/bench/', '<rootDir>/.cache/'],
	transformIgnorePatterns: [
		'/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation))',
	],
});

module.exports = {
	testTimeout: 120_000,
	// Logic is the same on both phones, so only screens and device calls run twice.
	projects: [
		project('ios', ['**/__tests__/*.test.js?(x)']),
		project('android', ['**/__tests__/*.test.jsx', '**/device/__tests__/*.test.js']),
	],
};
