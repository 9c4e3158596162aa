export { FONT_FAMILIES, RADII, SIZES, SPACING, TONES, TYPOGRAPHY } from './tokens';
export { useColors } from './useColors';
