const { readServerEnvironment } = require('./serverEnvironment');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Hemline',
  slug: 'hemline-dev',
  scheme: 'hemline',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  extra: { apiPort: readServerEnvironment().PORT },
};
