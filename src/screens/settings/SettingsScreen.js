import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import {
  GroupHeading,
  ScreenContainer,
  SplitView,
  ThemedText,
  TitleBar,
} from '../../components/ui';
import { useIsWideLayout, useTitleTopPadding } from '../../hooks';
import { translate } from '../../i18n';
import { ROUTES } from '../../navigation/routeNames';
import { SIZES, SPACING, TYPOGRAPHY } from '../../theme';
import { DeviceCard } from './DeviceCard';
import { DriverCard } from './DriverCard';
import { SignOutButton } from './SignOutButton';
import { SyncCard } from './SyncCard';

const HEADING_HEIGHT = SPACING.xs + TYPOGRAPHY.label.lineHeight;

/** A tablet shows the account in the list pane, above the tab bar, and the device beside it. */
export function SettingsScreen({ navigation }) {
  const isWide = useIsWideLayout();
  const titleTopPadding = useTitleTopPadding();

  const deviceSections = (
    <>
      <GroupHeading title={translate('settings.sync.heading')} style={styles.heading} />
      <SyncCard onReviewTickets={() => navigation.navigate(ROUTES.HISTORY)} />
      <GroupHeading title={translate('settings.device.heading')} style={styles.heading} />
      <DeviceCard onChangePassword={() => navigation.navigate(ROUTES.CHANGE_PASSWORD)} />
    </>
  );
  const list = (
    <ScreenContainer header={<TitleBar title={translate('settings.title')} />}>
      <DriverCard />
      {!isWide && deviceSections}
      <SignOutButton style={styles.signOutButton} />
      <ThemedText variant="caption" color="onSurfaceVariant" style={styles.version}>
        {translate('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </ThemedText>
    </ScreenContainer>
  );
  // With its heading above it, the first card is level with the driver's.
  const topSpacer = (
    <View style={{ height: titleTopPadding + SIZES.touchTarget - HEADING_HEIGHT }} />
  );
  const detail = <ScreenContainer header={topSpacer}>{deviceSections}</ScreenContainer>;

  return <SplitView list={list} detail={detail} />;
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xs },
  signOutButton: { marginTop: SPACING.xs },
  version: { textAlign: 'center' },
});
