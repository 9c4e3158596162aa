import { StyleSheet, View } from 'react-native';

import { Card, Icon, PressableArea, Separator, ThemedText, TonalLabel } from '../../components/ui';
import { translate } from '../../i18n';
import { SIZES, SPACING } from '../../theme';
import { useNotificationPermission } from './useNotificationPermission';

const PERMISSION_APPEARANCES = {
  granted: { tone: 'success', icon: 'checkmark-circle', labelKey: 'settings.device.granted' },
  denied: {
    tone: 'warning',
    icon: 'notifications-off',
    labelKey: 'settings.device.denied',
    noteKey: 'settings.device.deniedNote',
  },
  undetermined: {
    tone: 'neutral',
    icon: 'ellipse-outline',
    labelKey: 'settings.device.undetermined',
    noteKey: 'settings.device.undeterminedNote',
  },
};

function SettingRow({ icon, title, note, trailingIcon, children, ...pressableProps }) {
  const Container = pressableProps.onPress ? PressableArea : View;
  return (
    <Container accessible style={styles.row} {...pressableProps}>
      <Icon name={icon} size={22} color="primary" />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <ThemedText variant="bodyStrong">{title}</ThemedText>
          {children}
        </View>
        {note && (
          <ThemedText variant="caption" color="onSurfaceVariant">
            {note}
          </ThemedText>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} color="onSurfaceVariant" />}
    </Container>
  );
}

function NotificationPermissionRow() {
  const { status, changePermission } = useNotificationPermission();
  const { tone, icon, labelKey, noteKey } = PERMISSION_APPEARANCES[status] ?? {};
  const opensSettings = status !== 'undetermined';
  return (
    <SettingRow
      icon="notifications-outline"
      title={translate('settings.device.notifications')}
      note={noteKey && translate(noteKey)}
      trailingIcon={opensSettings ? 'open-outline' : 'chevron-forward'}
      accessibilityHint={opensSettings ? translate('settings.device.openSettingsHint') : undefined}
      onPress={changePermission}
    >
      {status && <TonalLabel tone={tone} icon={icon} label={translate(labelKey)} />}
    </SettingRow>
  );
}

export function DeviceCard({ onChangePassword }) {
  return (
    <Card style={styles.card}>
      <SettingRow icon="language" title={translate('settings.device.language')}>
        <ThemedText variant="caption" color="onSurfaceVariant" style={styles.value}>
          {translate('settings.device.languageValue')}
        </ThemedText>
      </SettingRow>
      <Separator />
      <NotificationPermissionRow />
      <Separator />
      <SettingRow
        icon="key-outline"
        title={translate('settings.device.changePassword')}
        trailingIcon="chevron-forward"
        onPress={onChangePassword}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  value: { maxWidth: '100%' },
});
