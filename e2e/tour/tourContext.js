import { seedWorkday } from '../../dev/seed/seedWorkday';
import { DRIVERS, PASSWORD } from '../../dev/seed/seedData';
import { SIZES } from '../../src/theme/tokens';
import { expect, test as baseTest } from '../support/fixtures';

/** Runs in the page. Resolves once images have loaded and the DOM has stopped changing. */
async function waitForStablePage() {
  const STABLE_FRAME_COUNT = 6;
  // A skeleton pulses for as long as it is shown.
  const deadlineMs = performance.now() + 1500;
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => (unchangedFrameCount = 0));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (unchangedFrameCount < STABLE_FRAME_COUNT && performance.now() < deadlineMs) {
    await new Promise(requestAnimationFrame);
    const isLoading = [...document.images].some((image) => !image.complete);
    unchangedFrameCount = isLoading ? 0 : unchangedFrameCount + 1;
  }
  observer.disconnect();
}

/** Runs in the page. The stand-in for the OS's notification banners would cover the title bars. */
function hideSystemNotifications() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('body > aside { visibility: hidden }');
  document.adoptedStyleSheets.push(styleSheet);
}

/** Returns a pattern that matches a translation with any values in its placeholders. */
export function createTextPattern(translation) {
  const literalParts = translation.split(/%\{\w+\}/);
  return new RegExp(literalParts.map((part) => part.replace(/\W/g, '\\$&')).join('.+'));
}

export const test = baseTest.extend({
  /**
   * Runs `tour`, which calls `visit(stateName, locator)` for each state that it reaches.
   * `inspectState({ stateName, colorScheme })` then runs once in each color scheme.
   */
  runTour: async ({ app, company, device, environment, page, viewport }, provide) => {
    await page.addInitScript(hideSystemNotifications);
    await page.evaluate(hideSystemNotifications);
    const isWide = viewport.width >= SIZES.wideLayoutMinWidth;

    async function signInToWorkday() {
      await seedWorkday({ ...environment, ...company });
      const { username } = DRIVERS.withLoads;
      await app.signIn({ companyCode: company.companyCode, username, password: PASSWORD });
    }

    /** On a tablet the detail is a pane beside its list, and has no Back button. */
    async function closeDetail() {
      if (!isWide) {
        await app.pressButton(app.text.common.back);
      }
    }

    async function openNotifications() {
      await app.openTab('loads');
      await app.pressButton(new RegExp(`^${app.text.loads.list.notifications}`));
    }

    /** A virtualized list renders a row only once it has been scrolled near. */
    function scrollListUntilVisible(testId, locator) {
      return expect(async () => {
        await page.getByTestId(testId).evaluate((list) => (list.scrollTop = list.scrollHeight));
        expect(await locator.isVisible()).toBe(true);
      }).toPass({ intervals: [100], timeout: 60_000 });
    }

    await provide((tour, inspectState) => {
      async function visit(stateName, locator) {
        await expect(locator.first(), stateName).toBeVisible();
        await locator.first().scrollIntoViewIfNeeded();
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(waitForStablePage);
          await inspectState({ stateName, colorScheme });
        }
      }

      return tour({
        app: { ...app, closeDetail, openNotifications, scrollListUntilVisible, signInToWorkday },
        text: app.text,
        apiBaseUrl: environment.apiBaseUrl,
        company,
        device,
        page,
        visit,
      });
    });
  },
});
