const { withEntitlementsPlist } = require('expo/config-plugins');

const englishLocale = require('./assets/locales/en.json');

/** A development client needs no address: the bundle that it loads brings its own. */
function readApiBaseUrl() {
  const value = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (!value && process.env.NODE_ENV !== 'production') {
    return undefined;
  }
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${value}".`);
  }
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}

/** expo-notifications always adds the remote push entitlement, which local display does not use. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

module.exports = ({ config }) =>
  withoutPushEntitlement({
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...englishLocale.ios } },
    extra: { apiBaseUrl: readApiBaseUrl() },
  });
