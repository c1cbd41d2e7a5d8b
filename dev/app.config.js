const { expo } = require('../app.json');

const { name, slug, scheme, version, userInterfaceStyle, experiments, platforms } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: [...platforms, 'web'],
};
