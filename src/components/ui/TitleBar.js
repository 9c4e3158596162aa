import { StyleSheet, View } from 'react-native';

import { useTitleTopPadding } from '../../hooks';
import { translate } from '../../i18n';
import { SIZES, SPACING } from '../../theme';
import { IconButton } from './IconButton';
import { MonoSpan, ThemedText } from './ThemedText';

/** Includes the top safe area. Without `onBack` or `onClose`, the title is large. */
export function TitleBar({ title, titleNumber, subtitle, onBack, onClose, trailing }) {
  const paddingTop = useTitleTopPadding();
  return (
    <View style={[styles.bar, { paddingTop }]}>
      {onBack && (
        <IconButton icon="chevron-back" label={translate('common.back')} onPress={onBack} />
      )}
      {onClose && <IconButton icon="close" label={translate('common.close')} onPress={onClose} />}
      <View style={styles.content}>
        <View style={styles.titles}>
          <ThemedText role="heading" variant={onBack || onClose ? 'title' : 'headline'}>
            {titleNumber ? `${title} ` : title}
            {Boolean(titleNumber) && <MonoSpan>{titleNumber}</MonoSpan>}
          </ThemedText>
          {Boolean(subtitle) && (
            <ThemedText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {subtitle}
            </ThemedText>
          )}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  content: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  titles: { maxWidth: '100%' },
});
