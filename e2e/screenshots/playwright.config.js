const { defineConfig } = require('@playwright/test');

const testConfig = require('../../playwright.config');

const TABLET = { safeAreaInsets: { top: 24, bottom: 20 }, deviceScaleFactor: 1 };

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 } },
  'phone-narrow': { viewport: { width: 320, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } },
  'phone-large-text': { viewport: { width: 390, height: 844 }, fontScale: 2 },
  'tablet-landscape': { ...TABLET, viewport: { width: 1180, height: 820 } },
  'tablet-portrait': { ...TABLET, viewport: { width: 820, height: 1180 } },
};

const LOCALES = { en: 'en-US', es: 'es-US' };

module.exports = defineConfig(testConfig, {
  testDir: '.',
  testMatch: 'writeScreenshots.js',
  globalSetup: '../support/globalSetup.js',
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  projects: Object.entries(DEVICES).flatMap(([deviceName, deviceOptions]) =>
    Object.entries(LOCALES).map(([language, locale]) => ({
      name: `${deviceName}-${language}`,
      use: { ...deviceOptions, locale },
    })),
  ),
});
