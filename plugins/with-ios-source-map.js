const { withXcodeProject } = require("expo/config-plugins");

/**
 * Moves about 1 MB of debug information from the release bytecode to a source map that does not
 * ship. Android's release build does this by default.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withIosSourceMap(config) {
	return withXcodeProject(config, (modConfig) => {
		modConfig.modResults.addBuildProperty(
			"SOURCEMAP_FILE",
			'"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
			"Release",
		);
		return modConfig;
	});
};
