import { CONTROL_VARIANTS } from '../components/ui/controlVariants';
import { DARK_COLORS, LIGHT_COLORS, TONES } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLOR_PAIRS = [
  ...Object.values(TONES),
  ...Object.values(CONTROL_VARIANTS),
  ...['background', 'surface'].flatMap((container) =>
    ['onSurface', 'onSurfaceVariant', 'primary', 'error'].map((content) => ({
      content,
      container,
    })),
  ),
  { content: 'onHeaderVariant', container: 'header' },
  { content: 'onBadge', container: 'badge' },
  { content: 'onError', container: 'error' },
  { content: 'onInverseSurface', container: 'inverseSurface' },
  { content: 'inversePrimary', container: 'inverseSurface' },
  { content: 'onOverlayVariant', container: 'overlayBackground' },
];

/** Relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('both color schemes define the same tokens', () => {
  expect(Object.keys(DARK_COLORS)).toEqual(Object.keys(LIGHT_COLORS));
});

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text on an opaque container has enough contrast in the %s scheme', (_, colors) => {
  const failingPairs = TEXT_COLOR_PAIRS.filter(
    ({ content, container }) =>
      colors[container].startsWith('#') &&
      getContrast(colors[content], colors[container]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
