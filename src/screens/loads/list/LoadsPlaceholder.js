import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ListPlaceholder, ListSkeleton } from '../../../components/ui';
import { useSyncRetry } from '../../../hooks';
import { translate } from '../../../i18n';
import { ROUTES } from '../../../navigation/routeNames';
import { selectSyncStatus } from '../../../store/sync/selectors';
import { SPACING } from '../../../theme';

/** What Loads shows without a load to list: loading, failed or empty. */
export function LoadsPlaceholder() {
  const navigation = useNavigation();
  const syncStatus = useSelector((state) => selectSyncStatus(state, 'loads'));
  const [retrySync, isSyncing] = useSyncRetry();

  if (syncStatus === 'loading') {
    return <ListSkeleton rowCount={3} lineCount={5} style={styles.skeleton} />;
  }
  if (syncStatus === 'failed') {
    return (
      <ListPlaceholder
        icon="cloud-offline-outline"
        tone="warning"
        title={translate('loads.list.failedTitle')}
        message={translate('loads.list.failedMessage')}
        action={{
          icon: 'refresh',
          label: translate('common.tryAgain'),
          isBusy: isSyncing,
          onPress: retrySync,
        }}
      />
    );
  }
  return (
    <ListPlaceholder
      icon="cube-outline"
      title={translate('loads.list.emptyTitle')}
      message={translate('loads.list.emptyMessage')}
      action={{
        icon: 'camera',
        label: translate('common.tabs.newTicket'),
        onPress: () => navigation.navigate(ROUTES.TICKET_CAPTURE, {}),
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: SPACING.lg },
});
