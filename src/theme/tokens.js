/** The camera and the photo viewer are dark in both color schemes. */
const OVERLAY_COLORS = {
  overlayBackground: '#14171D',
  onOverlay: '#FFFFFF',
  onOverlayVariant: '#D5D9E2',
  overlayControl: '#3A3D44',
  overlayAccent: '#2F58EE',
  overlayScrim: 'rgba(0, 0, 0, 0.72)',
  overlayMask: 'rgba(14, 17, 22, 0.78)',
  photoBackground: '#4A4F57',
};

const SHARED_COLORS = {
  ...OVERLAY_COLORS,
  onHeader: '#FFFFFF',
  onHeaderVariant: '#CBD6FF',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  badge: '#F0AA48',
  onBadge: '#171C30',
  logoBackground: '#FFFFFF',
  logoForeground: '#213EA7',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F3F3F6',
  surface: '#FFFFFF',
  onSurface: '#171C30',
  onSurfaceVariant: '#555E74',
  outline: '#7F89A3',
  outlineVariant: '#E2E6EF',
  primary: '#213EA7',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EAEEFF',
  focus: '#2F58EE',
  header: '#213EA7',
  success: '#17652E',
  successContainer: '#E7F4EA',
  warning: '#725000',
  warningContainer: '#FDF3E0',
  error: '#AB2533',
  onError: '#FFFFFF',
  errorContainer: '#FBE9EB',
  neutralContainer: '#ECEEF3',
  progressTrack: 'rgba(33, 62, 167, 0.14)',
  inverseSurface: '#171C30',
  onInverseSurface: '#F2F4F8',
  inversePrimary: '#9DB2FF',
  scrim: 'rgba(14, 17, 34, 0.55)',
  shadow: 'rgba(23, 28, 48, 0.18)',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0E1116',
  surface: '#181D27',
  onSurface: '#F2F4F8',
  onSurfaceVariant: '#A9B1BD',
  outline: '#6B768A',
  outlineVariant: '#2B3341',
  primary: '#9DB2FF',
  onPrimary: '#0E1530',
  primaryContainer: '#1F2A4D',
  focus: '#9DB2FF',
  header: '#16246A',
  success: '#7FDC9B',
  successContainer: '#14301E',
  warning: '#F6C36B',
  warningContainer: '#362A10',
  error: '#FF9BA3',
  onError: '#3D181D',
  errorContainer: '#3D181D',
  neutralContainer: '#252C39',
  progressTrack: 'rgba(157, 178, 255, 0.18)',
  inverseSurface: '#F2F4F8',
  onInverseSurface: '#171C30',
  inversePrimary: '#213EA7',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** Color token names for the content and the container of each tone. */
export const TONES = {
  neutral: { content: 'onSurfaceVariant', container: 'neutralContainer' },
  info: { content: 'primary', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
};

export const FONT_FAMILIES = {
  heading: 'DMSans_800ExtraBold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  mono: 'DMMono_500Medium',
};

const { heading, regular, semiBold, mono } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: heading, fontSize: 38, lineHeight: 46, letterSpacing: -0.6 },
  headline: { fontFamily: heading, fontSize: 30, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: heading, fontSize: 21, lineHeight: 27, letterSpacing: -0.2 },
  subtitle: { fontFamily: heading, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  mono: { fontFamily: mono, fontSize: 16, lineHeight: 22 },
  monoLarge: { fontFamily: mono, fontSize: 18, lineHeight: 24 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { input: 14, button: 16, card: 18, sheet: 28, full: 999 };

export const SIZES = {
  touchTarget: 48,
  control: 56,
  regularLayoutMinWidth: 360,
  wideLayoutMinWidth: 768,
  contentMaxWidth: 640,
};
