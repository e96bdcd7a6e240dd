const path = require('node:path');
const { assertReleaseApiUrl } = require('./scripts/assertReleaseApiUrl');

const ENV_PATH = path.join(__dirname, '.env');

module.exports = api => {
  // Xcode and Gradle bundle through this file too, so the check covers every release.
  const platform = api.caller(caller => caller?.platform);
  if (api.env('production') && ['ios', 'android'].includes(platform)) {
    assertReleaseApiUrl(ENV_PATH, process.env);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'module:react-native-dotenv',
        { path: ENV_PATH, allowlist: ['API_URL'], quiet: true },
      ],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
