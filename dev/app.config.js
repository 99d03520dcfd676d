// The app's own name and icon, for the browser.

const { name, slug, scheme, version, web } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: ['web'],
  web: { favicon: require.resolve(`../${web.favicon}`) },
};
