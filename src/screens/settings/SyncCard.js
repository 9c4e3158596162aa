import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Card, IconTile, NoticeBanner, ThemedText } from '../../components/ui';
import { useDayStartMs, useIsLargeText, useSyncRetry } from '../../hooks';
import { translate } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { selectQueueCounts } from '../../store/queue/selectors';
import { selectIsOnline, selectLastSyncedAt } from '../../store/sync/selectors';
import { showToast } from '../../store/toast/slice';
import { SPACING } from '../../theme';

function getQueueSummary({ totalCount, failedCount }) {
  const queuedCount = totalCount - failedCount;
  if (queuedCount > 0) {
    const title = translate('settings.sync.queued', { count: queuedCount });
    return { icon: 'cloud-upload', tone: 'warning', title };
  }
  if (failedCount > 0) {
    const title = translate('settings.sync.failed', { count: failedCount });
    return { icon: 'alert-circle', tone: 'error', title };
  }
  return { icon: 'cloud-done', tone: 'success', title: translate('settings.sync.synced') };
}

export function SyncCard({ onReviewTickets }) {
  const dispatch = useDispatch();
  const queueCounts = useSelector(selectQueueCounts);
  const isOnline = useSelector(selectIsOnline);
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const todayStartMs = useDayStartMs();
  const isLargeText = useIsLargeText();
  const [retrySync, isSyncing] = useSyncRetry();
  const { icon, tone, title } = getQueueSummary(queueCounts);

  async function handleSyncPress() {
    if (await retrySync()) {
      dispatch(showToast({ textKey: 'settings.sync.succeeded', tone: 'success' }));
    }
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <ThemedText variant="bodyStrong">{title}</ThemedText>
          <ThemedText variant="caption" color="onSurfaceVariant">
            {lastSyncedAt
              ? translate('settings.sync.lastSynced', {
                  time: formatDateTime(lastSyncedAt, todayStartMs),
                })
              : translate('settings.sync.neverSynced')}
          </ThemedText>
        </View>
      </View>
      {queueCounts.needsActionCount > 0 && (
        <NoticeBanner
          isCompact
          tone="error"
          title={translate('settings.sync.needsAction', { count: queueCounts.needsActionCount })}
          onPress={onReviewTickets}
        />
      )}
      {!isOnline && (
        <NoticeBanner
          isCompact
          tone="warning"
          icon="cloud-offline"
          title={translate('settings.sync.offline')}
        />
      )}
      <Button
        variant="tonal"
        isCompact
        icon="refresh"
        label={translate('settings.sync.syncNow')}
        isBusy={isSyncing}
        onPress={handleSyncPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
