import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import { GroupHeading, ScreenContainer, ThemedText, TitleBar } from '../../components/ui';
import { translate } from '../../i18n';
import { ROUTES } from '../../navigation/routeNames';
import { SPACING } from '../../theme';
import { DeviceCard } from './DeviceCard';
import { DriverCard } from './DriverCard';
import { SignOutButton } from './SignOutButton';
import { SyncCard } from './SyncCard';

export function SettingsScreen({ navigation }) {
  return (
    <ScreenContainer isNarrow header={<TitleBar title={translate('settings.title')} />}>
      <DriverCard />
      <GroupHeading title={translate('settings.sync.heading')} style={styles.heading} />
      <SyncCard onReviewTickets={() => navigation.navigate(ROUTES.HISTORY)} />
      <GroupHeading title={translate('settings.device.heading')} style={styles.heading} />
      <DeviceCard onChangePassword={() => navigation.navigate(ROUTES.CHANGE_PASSWORD)} />
      <SignOutButton style={styles.signOutButton} />
      <ThemedText variant="caption" color="onSurfaceVariant" style={styles.version}>
        {translate('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </ThemedText>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xs },
  signOutButton: { marginTop: SPACING.xs },
  version: { textAlign: 'center' },
});
