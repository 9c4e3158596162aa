import path from 'node:path';

import { APP_ORIGIN } from './environment';

// The lines that Chromium itself logs for a request that fails.
const BROWSER_REQUEST_FAILURE = /^(Failed to load resource|WebSocket connection to .* failed)/;

/** Runs in the page. expo-camera mirrors the preview of a camera that reports no facing mode. */
function reportRearCamera() {
  const { getSettings } = MediaStreamTrack.prototype;
  MediaStreamTrack.prototype.getSettings = function getRearCameraSettings() {
    return { ...getSettings.call(this), facingMode: 'environment' };
  };
}

/** The phone around the app: its installation, network, restarts and console. */
export async function createDevice(page, { apiBaseUrl, bundleDirectory }, { safeAreaInsets }) {
  const context = page.context();
  const consoleProblems = [];
  const expectedFailures = [];
  const expectedErrors = [];

  page.on('pageerror', (error) => consoleProblems.push(error.stack ?? String(error)));
  page.on('console', (message) => {
    const text = message.text();
    const isExpected =
      (BROWSER_REQUEST_FAILURE.test(text) &&
        expectedFailures.some((pattern) => pattern.test(text))) ||
      expectedErrors.some((pattern) => pattern.test(text));
    if (['warning', 'error'].includes(message.type()) && !isExpected) {
      consoleProblems.push(`${text} (${message.location().url})`);
    }
  });

  await context.grantPermissions(['camera', 'local-network-access']);
  await context.route(`${APP_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
    return route.fulfill({ path: path.join(bundleDirectory, filePath) });
  });
  // A development bundle connects to Metro for hot reloading; these sockets stay open and silent.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  await context.addInitScript(reportRearCamera);
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

  /** Accepts Chromium's own console line for a request that the test makes fail. */
  function expectRequestFailure(pattern) {
    expectedFailures.push(pattern);
  }

  /** Resolves once `handleRoute` has handled the next POST whose path matches `pathGlob`. */
  function interceptNextPost(pathGlob, handleRoute) {
    let isHandled = false;
    return new Promise((resolve, reject) => {
      page.route(`${apiBaseUrl}${pathGlob}`, (route) => {
        if (isHandled || route.request().method() !== 'POST') {
          return route.fallback();
        }
        isHandled = true;
        return handleRoute(route).then(resolve, reject);
      });
    });
  }

  return {
    consoleProblems,
    expectRequestFailure,

    /** Accepts the app's report of an error that the test injects. */
    expectConsoleError: (pattern) => expectedErrors.push(pattern),

    /** Kills the app if it runs, and starts it. Its storage persists. */
    async launchApp() {
      await page.goto(APP_ORIGIN);
    },

    async killApp() {
      await page.goto('about:blank');
    },

    denyNotifications: () =>
      page.evaluate(() => localStorage.setItem('notificationPermission', 'denied')),

    async goOffline() {
      expectRequestFailure(/ERR_INTERNET_DISCONNECTED/);
      await context.setOffline(true);
    },

    goOnline: () => context.setOffline(false),

    /** The request never reaches the server and never settles. Resolves once it has started. */
    stallNextPost: (pathGlob) => interceptNextPost(pathGlob, async () => {}),

    /** The server handles the JSON request, and its response is lost. */
    dropNextPostResponse(pathGlob) {
      expectRequestFailure(/ERR_CONNECTION_RESET/);
      return interceptNextPost(pathGlob, async (route) => {
        await route.fetch();
        await route.abort('connectionreset');
      });
    },

    /** Returns a function that lists the URLs that the app has handed to other apps since. */
    async recordOpenedUrls() {
      await page.evaluate(() => {
        window.openedUrls = [];
        window.open = (url) => window.openedUrls.push(url);
      });
      return () => page.evaluate(() => window.openedUrls);
    },

    getNotification: (name) =>
      page.getByLabel('System notifications').getByRole('button', { name }),
  };
}
