import { AxeBuilder } from '@axe-core/playwright';

import { expect } from './support/fixtures';
import { SCREEN_TOURS } from './tour';
import { test } from './tour/tourContext';

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
}

for (const [tourName, tour] of Object.entries(SCREEN_TOURS)) {
  test(`the ${tourName} screens pass an accessibility scan in both themes`, ({ page, runTour }) =>
    runTour(tour, async ({ stateName, colorScheme }) => {
      expect.soft(await listViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
    }));
}
