// Android refuses plain HTTP, which a server on the local network usually speaks. Only a build made
// with APP_VARIANT=development allows it.
module.exports = ({ config }) => ({
  ...config,
  plugins: [
    ...config.plugins,
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: process.env.APP_VARIANT === 'development' } },
    ],
  ],
});
