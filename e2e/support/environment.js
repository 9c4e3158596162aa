/** Nothing listens here: the device fixture answers for it, so that the app also starts offline. */
export const APP_ORIGIN = 'http://127.0.0.1';

/** Playwright's workers inherit the environment variables of the global setup. */
export function publishEnvironment(environment) {
  process.env.HAULSLIP_TEST_ENVIRONMENT = JSON.stringify(environment);
}

/** Returns { apiBaseUrl, settings, bundleDirectory, cameraImagePath, mailLogPath }. */
export function readEnvironment() {
  return JSON.parse(process.env.HAULSLIP_TEST_ENVIRONMENT);
}
