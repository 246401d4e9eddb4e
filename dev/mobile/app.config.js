const path = require('node:path');
const { getConfig } = require('expo/config');

const APP_DIRECTORY = path.join(__dirname, '../../mobile');

/** The app's own config, with its asset paths resolved and identifiers that install beside a release. */
module.exports = () => {
  const { _internal, ...appConfig } = getConfig(APP_DIRECTORY).exp;
  const config = JSON.parse(
    JSON.stringify(appConfig).replaceAll('./assets/', '../../mobile/assets/'),
  );
  return {
    ...config,
    name: 'Wirehand Dev',
    ios: { ...config.ios, bundleIdentifier: 'com.wirehand.dev' },
    android: { ...config.android, package: 'com.wirehand.dev' },
  };
};
