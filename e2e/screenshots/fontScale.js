import fs from 'node:fs';
import path from 'node:path';

import { APP_ORIGIN } from '../support/environment';

const CONSTANT_FONT_SCALE = /fontScale: ?1,/g;

/** Runs in the page. Scales each Text and TextInput as a phone does, within its own limit. */
function scaleTextElements(fontScale) {
  const scaledElements = new WeakSet();

  // react-native-web drops the scaling props, so they are read from the element's components.
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return maxFontSizeMultiplier ?? 1;
      }
      fiber = fiber.return;
    }
    return Infinity;
  }

  function scaleNewElements() {
    const selector = 'input, textarea, [dir="auto"], [dir="auto"] [style*="font-size"]';
    for (const element of document.querySelectorAll(selector)) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        const scale = Math.min(fontScale, getMaxScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}

/** A browser has no text size setting that the app can read: react-native-web always reports 1. */
export async function simulateFontScale(page, { bundleDirectory, fontScale }) {
  await page.addInitScript(scaleTextElements, fontScale);
  await page.route(`${APP_ORIGIN}/**/*.js`, (route) => {
    const { pathname } = new URL(route.request().url());
    const source = fs.readFileSync(path.join(bundleDirectory, pathname), 'utf8');
    const body = source.replaceAll(CONSTANT_FONT_SCALE, `fontScale: ${fontScale},`);
    return route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}
