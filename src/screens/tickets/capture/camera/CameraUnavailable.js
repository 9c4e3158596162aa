import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Icon, ThemedText } from '../../../../components/ui';
import { useServices } from '../../../../hooks';
import { translate } from '../../../../i18n';
import { reportError } from '../../../../services/reportError';
import { RADII, SPACING, useColors } from '../../../../theme';

const EXPLANATIONS = {
  undetermined: {
    icon: 'camera-outline',
    titleKey: 'capture.camera.permissionTitle',
    messageKey: 'capture.camera.permissionMessage',
  },
  denied: {
    icon: 'lock-closed-outline',
    titleKey: 'capture.camera.deniedTitle',
    messageKey: 'capture.camera.deniedMessage',
  },
  granted: {
    icon: 'warning-outline',
    titleKey: 'capture.camera.unavailableTitle',
    messageKey: 'capture.camera.unavailableMessage',
  },
};

/** Replaces the preview while permission is missing or, with permission, after a failed start. */
export function CameraUnavailable({ permission, onRestart }) {
  const colors = useColors();
  const { linking } = useServices().adapters;
  const { status, canAskAgain, requestPermission } = permission;
  const { icon, titleKey, messageKey } = EXPLANATIONS[status];

  const actions = [
    status === 'granted' && { label: translate('common.tryAgain'), onPress: onRestart },
    status !== 'granted' &&
      canAskAgain && { label: translate('capture.camera.allow'), onPress: requestPermission },
    status === 'denied' && {
      label: translate('capture.camera.openSettings'),
      onPress: () => linking.openSettings().catch(reportError),
    },
  ].filter(Boolean);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.iconCircle, { backgroundColor: colors.overlayControl }]}>
        <Icon name={icon} size={40} color="onOverlay" />
      </View>
      <ThemedText role="heading" variant="title" color="onOverlay" style={styles.text}>
        {translate(titleKey)}
      </ThemedText>
      <ThemedText color="onOverlayVariant" style={styles.text}>
        {translate(messageKey)}
      </ThemedText>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'overlayAccent' : 'overlay'}
            {...action}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  iconCircle: { padding: 20, marginBottom: SPACING.sm, borderRadius: RADII.full },
  text: { maxWidth: 400, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: SPACING.sm, marginTop: SPACING.md },
});
