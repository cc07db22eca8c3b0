const { expo } = require("../app.json");

/** The release config's identity and settings. Its plugins and icons apply only to native builds. */
module.exports = {
	name: expo.name,
	slug: expo.slug,
	scheme: expo.scheme,
	version: expo.version,
	orientation: expo.orientation,
	userInterfaceStyle: expo.userInterfaceStyle,
	extra: expo.extra,
	experiments: { reactCompiler: expo.experiments.reactCompiler },
	platforms: [...expo.platforms, "web"],
	web: { output: "single", favicon: require.resolve("../assets/images/icon.png") },
};
