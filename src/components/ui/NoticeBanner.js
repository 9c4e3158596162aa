import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks';
import { RADII, SIZES, SPACING, TONES, useColors } from '../../theme';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

const DEFAULT_ICONS = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

/**
 * With `onPress` the banner is one button; otherwise `children` may hold buttons.
 * `isAlert` announces it, for a banner that appears in response to an action.
 */
export function NoticeBanner({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  isCompact = false,
  isAlert = false,
  onPress,
  style,
  children,
}) {
  const colors = useColors();
  const { content, container } = TONES[tone];
  const Container = onPress ? PressableArea : View;
  useAnnouncement(isAlert && [title, message].filter(Boolean).join(' '));

  return (
    <Container
      {...(onPress && { onPress })}
      style={[styles.banner, { backgroundColor: colors[container] }, style]}
    >
      <View style={[styles.row, isCompact && styles.compactRow]}>
        {icon && <Icon isInline name={icon} size={22} color={content} />}
        <View {...(isAlert && { role: 'alert', accessible: true })} style={styles.texts}>
          {Boolean(title) && (
            <ThemedText variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={content}>
              {title}
            </ThemedText>
          )}
          {Boolean(message) && (
            <ThemedText variant={isCompact ? 'caption' : 'body'} color={content}>
              {message}
            </ThemedText>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" color={content} style={styles.chevron} />}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
  },
  row: { flexDirection: 'row', gap: 10 },
  compactRow: { alignItems: 'center', marginVertical: -2 },
  texts: { flex: 1 },
  chevron: { alignSelf: 'center' },
});
