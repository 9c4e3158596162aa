const { expo: releaseConfig } = require('../app.json');

// Only the bundle is served from this root. The native client, with its plugins, icons and
// permissions, is built from the repository root.
const { name, slug, version, userInterfaceStyle } = releaseConfig;

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: [...releaseConfig.platforms, 'web'],
  web: { favicon: '../assets/icon.png' },
};
