import { clampTransform, getFittedSize, MAX_SCALE, scaleTransform } from './zoomGeometry';

const viewportSize = { width: 400, height: 800 };
const layout = { viewportSize, fittedSize: { width: 400, height: 600 } };
const IDENTITY = { scale: 1, x: 0, y: 0 };

test('fits a landscape image to the viewport width', () => {
  const fittedSize = getFittedSize({ width: 2000, height: 1000 }, viewportSize);

  expect(fittedSize).toEqual({ width: 400, height: 200 });
});

test('keeps the pixel under the focal point in position', () => {
  const transform = scaleTransform(IDENTITY, 2, { x: 300, y: 500 }, layout);

  expect(transform).toEqual({ scale: 2, x: -100, y: -100 });
});

test('limits the scale to MAX_SCALE', () => {
  expect(scaleTransform(IDENTITY, 50, { x: 200, y: 400 }, layout).scale).toBe(MAX_SCALE);
});

test('centers the image when it is zoomed out completely', () => {
  const transform = scaleTransform({ scale: 3, x: 300, y: 200 }, 0.2, { x: 0, y: 0 }, layout);

  expect(transform).toEqual({ scale: 1, x: expect.closeTo(0), y: expect.closeTo(0) });
});

test('stops a pan at the edge of the image', () => {
  const transform = clampTransform({ scale: 2, x: 900, y: -900 }, layout);

  expect(transform).toEqual({ scale: 2, x: 200, y: -200 });
});
