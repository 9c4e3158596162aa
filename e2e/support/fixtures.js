import { test as baseTest, expect } from '@playwright/test';

import { getLaunchOptions } from './chromium';
import { createCompany } from './company';
import { createDevice } from './device';
import { createDriverActions } from './driverActions';
import { readEnvironment } from './environment';

export { expect };

// Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
/* eslint-disable no-empty-pattern */
export const test = baseTest.extend({
  environment: [({}, provide) => provide(readEnvironment()), { scope: 'worker' }],

  launchOptions: [
    ({ environment }, provide) => provide(getLaunchOptions(environment)),
    { scope: 'worker' },
  ],

  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  /** A new, empty company for each test. */
  company: async ({ environment }, provide) => provide(await createCompany(environment)),

  /** An account of that company, with no loads. */
  driver: async ({ company }, provide) => provide(await company.addDriver()),

  device: async ({ page, environment, safeAreaInsets }, provide) => {
    const device = await createDevice(page, environment, { safeAreaInsets });
    await provide(device);
    expect(device.consoleProblems, 'console warnings and errors').toEqual([]);
  },

  /** The freshly installed app on its Sign In screen. */
  app: async ({ page, device, locale }, provide) => {
    await device.launchApp();
    await provide(createDriverActions(page, locale));
  },
});
