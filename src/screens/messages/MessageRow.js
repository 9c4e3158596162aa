import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, IconTile, ThemedText, TonalLabel } from '../../components/ui';
import { useIsLargeText } from '../../hooks';
import { translate } from '../../i18n';
import { formatTime, joinAccessibleName, joinDetails } from '../../i18n/format';
import { getMessageText } from '../../i18n/messageText';
import { selectLoadRemoval } from '../../store/loads/selectors';
import { RADII, SPACING, useColors } from '../../theme';

const KIND_APPEARANCES = {
  written: { icon: 'chatbox-ellipses', tone: 'info' },
  load_assigned: { icon: 'cube', tone: 'info' },
  load_changed: { icon: 'create', tone: 'info' },
  load_reassigned: { icon: 'swap-horizontal', tone: 'warning' },
  load_cancelled: { icon: 'warning', tone: 'warning' },
  ticket_rejected: { icon: 'close-circle', tone: 'error' },
};

/** The kinds whose text would be misleading without a note that the load has been removed. */
const OPEN_LOAD_KINDS = ['written', 'load_assigned', 'load_changed'];

const REMOVAL_TEXT_KEYS = {
  cancelled: 'messages.loadCancelledSince',
  reassigned: 'messages.loadReassignedSince',
};

export const MessageRow = memo(function MessageRow({ message, onPress }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { kind, loadId, loadNumber, ticketId, read: isRead } = message;
  const removalReason = useSelector((state) =>
    loadId && OPEN_LOAD_KINDS.includes(kind) ? selectLoadRemoval(state, loadId)?.reason : null,
  );

  const { title, body } = getMessageText(message);
  const isLoadInTitle = Boolean(message.params?.loadNumber);
  const details = joinDetails(!isLoadInTitle && loadNumber, formatTime(message.sentAt));
  const removalText = removalReason && translate(REMOVAL_TEXT_KEYS[removalReason]);
  const label = joinAccessibleName(
    !isRead && translate('messages.unread'),
    title,
    body,
    removalText,
    details,
  );

  const controlProps =
    !isRead || loadId || ticketId
      ? { 'aria-label': label, onPress: () => onPress(message) }
      : { accessible: true };

  return (
    <Card {...controlProps} style={styles.card}>
      {!isLargeText && <IconTile {...(KIND_APPEARANCES[kind] ?? KIND_APPEARANCES.written)} />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <ThemedText variant="bodyStrong" style={styles.title}>
            {title}
          </ThemedText>
          {!isRead && <View style={[styles.unreadDot, { backgroundColor: colors.focus }]} />}
        </View>
        {Boolean(body) && <ThemedText variant="caption">{body}</ThemedText>}
        {removalText && (
          <TonalLabel tone="warning" icon="warning" label={removalText} style={styles.removal} />
        )}
        <ThemedText variant="caption" color="onSurfaceVariant">
          {details}
        </ThemedText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
  unreadDot: { width: 10, height: 10, marginTop: 6, borderRadius: RADII.full },
  removal: { alignSelf: 'flex-start', marginVertical: 2 },
});
