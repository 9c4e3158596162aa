import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

export function OptionRow({
  icon,
  tone,
  title,
  subtitle,
  trailingIcon = 'chevron-forward',
  ...pressableProps
}) {
  return (
    <PressableArea style={styles.row} {...pressableProps}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <ThemedText variant="button">{title}</ThemedText>
        {Boolean(subtitle) && (
          <ThemedText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} color="onSurfaceVariant" />}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
