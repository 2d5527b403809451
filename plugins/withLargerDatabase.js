const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage stops at 6 MB on Android by default, which a long history would fill. */
module.exports = (config) =>
	withGradleProperties(config, (gradle) => {
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradle.modResults,
			'AsyncStorage_db_size_in_MB',
			'64',
		);
		return gradle;
	});
