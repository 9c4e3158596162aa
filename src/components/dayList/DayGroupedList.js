import { useCallback } from 'react';
import { ActivityIndicator, SectionList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useDayStartMs, useSyncRetry, useTabBarClearance } from '../../hooks';
import { translate } from '../../i18n';
import { translateErrorCode } from '../../i18n/errorText';
import { formatDayLabel } from '../../i18n/format';
import { selectIsOnline } from '../../store/sync/selectors';
import { SPACING, useColors } from '../../theme';
import { SyncRefreshControl } from '../SyncRefreshControl';
import {
  Button,
  GroupHeading,
  ListPlaceholder,
  ListSkeleton,
  NoticeBanner,
  ThemedText,
} from '../ui';
import { useOlderPages } from './useOlderPages';

function RowSeparator() {
  return <View style={styles.separator} />;
}

function PageFooter({ failureText, retryAction }) {
  const colors = useColors();
  return (
    <View style={styles.footer}>
      {failureText ? (
        <>
          <ThemedText variant="caption" color="onSurfaceVariant" style={styles.footerText}>
            {failureText}
          </ThemedText>
          <Button variant="text" isCompact {...retryAction} />
        </>
      ) : (
        <ActivityIndicator aria-label={translate('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}

/**
 * A virtualized list of synced items by day, with its loading, failed, offline and paging states.
 * `dayGroups` comes from groupByCalendarDay. `getDayDetail(group)` is the text beside a heading.
 * `placeholder` holds the ListPlaceholder props for a list that is known to be empty.
 * `textKeys` names the strings `offline`, `failedTitle`, `olderFailed` and `olderOffline`.
 */
export function DayGroupedList({
  dayGroups,
  getDayDetail,
  syncStatus,
  hasOlderItems,
  fetchOlderPage,
  placeholder,
  textKeys,
  ...listProps
}) {
  const isOnline = useSelector(selectIsOnline);
  const todayStartMs = useDayStartMs();
  const paddingBottom = useTabBarClearance();
  const [retrySync, isSyncing] = useSyncRetry();

  const itemCount = dayGroups.reduce((count, group) => count + group.data.length, 0);
  const canFetch = isOnline && syncStatus === 'ready' && hasOlderItems;
  const olderPages = useOlderPages({ itemCount, canFetch, fetchOlderPage });
  const isIncomplete = syncStatus !== 'ready' || hasOlderItems;
  const isBlocked = !isOnline || syncStatus === 'failed' || Boolean(olderPages.errorCode);

  const retryAction = {
    label: translate('common.tryAgain'),
    icon: 'refresh',
    isBusy: isSyncing,
    onPress: canFetch ? olderPages.retryFetch : retrySync,
  };

  const renderDayHeading = useCallback(
    ({ section }) => (
      <GroupHeading
        title={formatDayLabel(section.dayStartMs, todayStartMs)}
        detail={getDayDetail?.(section)}
        style={styles.heading}
      />
    ),
    [getDayDetail, todayStartMs],
  );

  function getFailureMessage() {
    if (isOnline) {
      return translateErrorCode(olderPages.errorCode ?? 'network_error');
    }
    return hasOlderItems ? translate(textKeys.olderOffline) : translateErrorCode('offline');
  }

  function renderEmptyState() {
    if (!isIncomplete) {
      return <ListPlaceholder {...placeholder} />;
    }
    if (!isBlocked) {
      return <ListSkeleton rowCount={6} hasThumbnail style={styles.skeleton} />;
    }
    return (
      <ListPlaceholder
        icon="cloud-offline-outline"
        tone="warning"
        title={translate(textKeys.failedTitle)}
        message={getFailureMessage()}
        action={retryAction}
      />
    );
  }

  function renderFooter() {
    const failureKey = isOnline ? textKeys.olderFailed : textKeys.olderOffline;
    return (
      <PageFooter failureText={isBlocked && translate(failureKey)} retryAction={retryAction} />
    );
  }

  const offlineNotice = !isOnline && (itemCount > 0 || !isIncomplete) && (
    <NoticeBanner
      isCompact
      tone="warning"
      icon="cloud-offline"
      title={translate(textKeys.offline)}
      style={styles.banner}
    />
  );

  return (
    <SectionList
      sections={dayGroups.map((group) => ({ ...group, key: String(group.dayStartMs) }))}
      renderSectionHeader={renderDayHeading}
      stickySectionHeadersEnabled={false}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={offlineNotice || null}
      ListEmptyComponent={itemCount === 0 ? renderEmptyState() : null}
      ListFooterComponent={itemCount > 0 && isIncomplete ? renderFooter() : null}
      refreshControl={<SyncRefreshControl />}
      initialNumToRender={14}
      windowSize={9}
      onEndReached={olderPages.handleEndReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.sm },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  separator: { height: 10 },
  skeleton: { paddingTop: SPACING.lg },
  footer: { alignItems: 'center', paddingTop: SPACING.lg },
  footerText: { textAlign: 'center' },
});
