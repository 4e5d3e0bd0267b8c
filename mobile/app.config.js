const { withEntitlementsPlist } = require('expo/config-plugins');

// Notifications are made on the device, and the push entitlement would need a paid Apple account.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

// Android refuses plain HTTP, which a server on the local network usually speaks. Only a build made
// with APP_VARIANT=development allows it.
const androidAllowsHttp = process.env.APP_VARIANT === 'development';

module.exports = ({ config }) => ({
  ...config,
  extra: { ...config.extra, androidAllowsHttp },
  plugins: [
    // The first plugin listed has the last word.
    withoutRemotePush,
    ...config.plugins,
    ['expo-build-properties', { android: { usesCleartextTraffic: androidAllowsHttp } }],
  ],
});
