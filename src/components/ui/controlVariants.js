/** Color token names for each variant of Button and IconButton. */
export const CONTROL_VARIANTS = {
  primary: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'primaryContainer', content: 'primary' },
  surface: { container: 'surface', content: 'primary' },
  outlined: { container: 'surface', content: 'onSurface', border: 'outlineVariant' },
  text: { container: 'transparent', content: 'primary' },
  plain: { container: 'transparent', content: 'onSurfaceVariant' },
  danger: { container: 'errorContainer', content: 'error' },
  header: { container: 'headerControl', content: 'onHeader' },
  overlay: { container: 'overlayControl', content: 'onOverlay' },
  overlayAccent: { container: 'overlayAccent', content: 'onOverlay' },
  overlayText: { container: 'transparent', content: 'onOverlay' },
};

export function getControlStyle(variant, colors) {
  const { container, border = 'transparent' } = CONTROL_VARIANTS[variant];
  return { backgroundColor: colors[container], borderColor: colors[border], borderWidth: 1 };
}
