import { StyleSheet, Text } from 'react-native';

import { FONT_FAMILIES, TYPOGRAPHY, useColors } from '../../theme';

// Headings are large already, and at twice their size one word would not fit a narrow phone.
const MAX_FONT_SCALES = { display: 1.2, headline: 1.4, title: 1.6 };

/** `variant` is a TYPOGRAPHY key, and `color` is a color token name. */
export function ThemedText({ variant = 'body', color = 'onSurface', style, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

/** A ticket, load or truck number inside a ThemedText, whose size and color it inherits. */
export function MonoSpan({ children }) {
  return <Text style={styles.mono}>{children}</Text>;
}

const styles = StyleSheet.create({
  mono: { fontFamily: FONT_FAMILIES.mono },
});
