import { RefreshControl } from 'react-native';

import { useCommand } from '../hooks';
import { syncNow } from '../store/sync/commands';
import { useColors } from '../theme';

/** Pull to refresh for any list. On Android, ScrollView passes its content in as `children`. */
export function SyncRefreshControl(props) {
  const colors = useColors();
  const [runSync, isSyncing] = useCommand(syncNow);
  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={() => runSync()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
