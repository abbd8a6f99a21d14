const path = require('node:path');

module.exports = {
  // Compiles React Native code, and adds the constants that expo-image reads and the worklets plugin.
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: filename => filename === path.join(__dirname, 'index.js'),
      plugins: [
        [
          'module:react-native-dotenv',
          {
            path: path.join(__dirname, '.env'),
            // The signing passwords in the same file must never reach a bundle.
            allowlist: [
              'API_URL',
              'GOOGLE_MAPS_ANDROID_API_KEY',
              'GOOGLE_MAPS_IOS_API_KEY',
              'SENTRY_DSN',
            ],
            quiet: true,
          },
        ],
      ],
    },
  ],
};
