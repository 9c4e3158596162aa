export const MIN_SCALE = 1;
export const MAX_SCALE = 6;

function clampValue(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the size at which `imageSize` is drawn inside `viewportSize` at scale 1. */
export function getFittedSize(imageSize, viewportSize) {
  if (!imageSize) return viewportSize;
  const ratio = Math.min(
    viewportSize.width / imageSize.width,
    viewportSize.height / imageSize.height,
  );
  return { width: imageSize.width * ratio, height: imageSize.height * ratio };
}

/** Limits the translation of a `{ scale, x, y }` transform, so the image stays in the viewport. */
export function clampTransform({ scale, x, y }, { fittedSize, viewportSize }) {
  'worklet';
  const maxX = Math.max(0, (fittedSize.width * scale - viewportSize.width) / 2);
  const maxY = Math.max(0, (fittedSize.height * scale - viewportSize.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Rescales `transform` so that the pixel under `focalPoint` (viewport coordinates) stays there. */
export function scaleTransform(transform, requestedScale, focalPoint, layout) {
  'worklet';
  const scale = clampValue(requestedScale, MIN_SCALE, MAX_SCALE);
  const scaleRatio = scale / transform.scale;
  const offsetX = focalPoint.x - layout.viewportSize.width / 2;
  const offsetY = focalPoint.y - layout.viewportSize.height / 2;
  return clampTransform(
    {
      scale,
      x: offsetX - (offsetX - transform.x) * scaleRatio,
      y: offsetY - (offsetY - transform.y) * scaleRatio,
    },
    layout,
  );
}
