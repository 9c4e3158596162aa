import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getPhotoFileName } from '../../domain/photoNames';
import { useServices } from '../../hooks';
import { translate } from '../../i18n';
import { selectToken } from '../../store/auth/selectors';
import { selectIsOnline, selectLastSyncedAt } from '../../store/sync/selectors';
import { SPACING, useColors } from '../../theme';
import { Icon, ThemedText } from '../ui';

/** The result is memoized, because expo-image may load the photo again for a new source object. */
function usePhotoSource({ ticketId, photoKey, isLocal, size }) {
  const { adapters, api } = useServices();
  const token = useSelector(selectToken);
  return useMemo(() => {
    if (isLocal) {
      return { uri: adapters.photoFiles.getPhotoUri(getPhotoFileName(ticketId, photoKey)) };
    }
    return {
      ...api.tickets.getPhotoSource(token, { ticketId, photoKey, size }),
      // Without a cacheKey, Android includes the Authorization header in the key.
      cacheKey: `${ticketId}/${photoKey}/${size ?? 'full'}`,
    };
  }, [adapters, api, token, ticketId, photoKey, isLocal, size]);
}

function getFailureTextKey(isLocal, isOnline) {
  if (isLocal) {
    return 'tickets.photo.missing';
  }
  return isOnline ? 'tickets.photo.loadFailed' : 'tickets.photo.unavailableOffline';
}

/** Calls `onRetry` after the next successful sync, which shows that the server is reachable. */
function PhotoFailure({ isLocal, isThumbnail, onRetry }) {
  const isOnline = useSelector(selectIsOnline);
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const [lastSyncedAtOnFailure] = useState(lastSyncedAt);

  useEffect(() => {
    if (lastSyncedAt !== lastSyncedAtOnFailure) {
      onRetry();
    }
  }, [lastSyncedAt, lastSyncedAtOnFailure, onRetry]);

  return (
    <>
      <Icon
        name={isLocal || isOnline ? 'image-outline' : 'cloud-offline-outline'}
        size={isThumbnail ? 22 : 36}
        color="onOverlayVariant"
      />
      {!isThumbnail && (
        <ThemedText color="onOverlay" style={styles.failureText}>
          {translate(getFailureTextKey(isLocal, isOnline))}
        </ThemedText>
      )}
    </>
  );
}

/**
 * One photo of a draft or a queued ticket (`isLocal`), or of a server ticket. `size` is
 * 'thumbnail' or undefined. Without `label` the photo is decorative. Other props go to Image.
 */
export function TicketPhoto({
  ticketId,
  photoKey,
  isLocal = false,
  size,
  label = '',
  contentFit = 'cover',
  style,
  ...imageProps
}) {
  const colors = useColors();
  const source = usePhotoSource({ ticketId, photoKey, isLocal, size });
  const [failedSource, setFailedSource] = useState(null);
  const [settledSource, setSettledSource] = useState(null);
  const isThumbnail = size === 'thumbnail';
  const isDownloading = !isLocal && !isThumbnail && settledSource !== source;

  return (
    <View style={[styles.frame, { backgroundColor: colors.photoBackground }, style]}>
      {failedSource === source ? (
        <PhotoFailure
          isLocal={isLocal}
          isThumbnail={isThumbnail}
          onRetry={() => setFailedSource(null)}
        />
      ) : (
        <>
          {isDownloading && <ActivityIndicator aria-hidden color={colors.onOverlay} />}
          <Image
            testID={`ticket-photo-${size ?? 'full'}`}
            source={source}
            recyclingKey={photoKey}
            cachePolicy={isLocal ? 'memory' : 'memory-disk'}
            contentFit={contentFit}
            draggable={false}
            accessible={Boolean(label)}
            accessibilityLabel={label}
            onLoadEnd={isThumbnail ? undefined : () => setSettledSource(source)}
            onError={() => setFailedSource(source)}
            style={StyleSheet.absoluteFill}
            {...imageProps}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, overflow: 'hidden' },
  failureText: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
});
