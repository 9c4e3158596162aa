import path from 'node:path';

import { SCREEN_TOURS, STATE_TOURS } from '../tour';
import { test as tourTest } from '../tour/tourContext';
import { simulateFontScale } from './fontScale';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const test = tourTest.extend({
  fontScale: [1, { option: true }],

  page: async ({ page, environment, fontScale }, provide) => {
    if (fontScale !== 1) {
      await simulateFontScale(page, { ...environment, fontScale });
    }
    await provide(page);
  },
});

for (const [tourName, tour] of Object.entries({ ...SCREEN_TOURS, ...STATE_TOURS })) {
  test(tourName, ({ page, runTour }, { project }) =>
    runTour(tour, ({ stateName, colorScheme }) => {
      const directory = path.join(OUTPUT_DIRECTORY, `${project.name}-${colorScheme}`);
      return page.screenshot({ path: path.join(directory, `${tourName}.${stateName}.png`) });
    }),
  );
}
