import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks';
import { translate } from '../../i18n';
import { translateErrorCode } from '../../i18n/errorText';
import {
  formatShortDateTime,
  formatTime,
  formatTonsWithUnit,
  joinAccessibleName,
  joinDetails,
} from '../../i18n/format';
import { RADII, SPACING, TONES, useColors } from '../../theme';
import { Card, IconTile, StatusIndicator, ThemedText, translateStatus } from '../ui';
import { TicketPhoto } from './TicketPhoto';
import { getTicketName, QUESTION_TITLE_KEYS } from './ticketText';
import { UploadProgress } from './UploadProgress';

const THUMBNAIL_SIZE = 52;

function getRemarks(ticket) {
  const remarks = [];
  if (ticket.question) {
    const question = translate(QUESTION_TITLE_KEYS[ticket.question]);
    remarks.push({ tone: 'warning', text: translate('tickets.needsAnswer', { question }) });
  } else if (ticket.status === 'failed') {
    remarks.push({ tone: 'error', text: translateErrorCode(ticket.errorCode) });
  } else if (ticket.status === 'rejected' && ticket.rejectReason) {
    remarks.push({ tone: 'error', text: ticket.rejectReason });
  }
  if (ticket.correctedByTicketId) {
    remarks.push({ tone: 'neutral', text: translate('tickets.corrected') });
  }
  return remarks;
}

/** History groups its rows by day. A load's list does not, so there the time includes the date. */
function getDetails(ticket, showsLoadNumber) {
  if (!showsLoadNumber) {
    return formatShortDateTime(ticket.capturedAt);
  }
  const isLoadUnknown = ticket.errorCode === 'record_unreadable';
  const loadName = ticket.loadNumber ?? (!isLoadUnknown && translate('tickets.unscheduled'));
  return joinDetails(loadName, formatTime(ticket.capturedAt));
}

function Thumbnail({ ticket }) {
  if (ticket.photoKeys.length === 0) {
    const icon = ticket.digital ? 'create-outline' : 'receipt-outline';
    return <IconTile icon={icon} size={THUMBNAIL_SIZE} />;
  }
  return (
    <TicketPhoto
      ticketId={ticket.id}
      photoKey={ticket.photoKeys[0]}
      isLocal={ticket.isLocal}
      size="thumbnail"
      style={styles.thumbnail}
    />
  );
}

function Remark({ tone, text }) {
  const colors = useColors();
  const { content, container } = TONES[tone];
  return (
    <View style={[styles.remark, { backgroundColor: colors[container] }]}>
      <ThemedText variant="caption" color={content} numberOfLines={4}>
        {text}
      </ThemedText>
    </View>
  );
}

export const TicketRow = memo(function TicketRow({
  ticket,
  showsLoadNumber = false,
  isSelected = false,
  onPress,
}) {
  const isLargeText = useIsLargeText();
  const details = getDetails(ticket, showsLoadNumber);
  const netWeight = typeof ticket.netTons === 'number' && formatTonsWithUnit(ticket.netTons);
  const remarks = getRemarks(ticket);
  const label = joinAccessibleName(
    getTicketName(ticket),
    translateStatus(ticket.status),
    details,
    netWeight,
    ...remarks.map((remark) => remark.text),
  );

  return (
    <Card
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      isHighlighted={isSelected}
      onPress={() => onPress(ticket.id)}
      style={styles.card}
    >
      <View style={styles.summary}>
        {!isLargeText && <Thumbnail ticket={ticket} />}
        <View style={styles.lines}>
          <View style={styles.line}>
            <ThemedText
              variant={ticket.ticketNumber ? 'monoLarge' : 'bodyStrong'}
              style={styles.lineText}
            >
              {ticket.ticketNumber || getTicketName(ticket)}
            </ThemedText>
            <StatusIndicator status={ticket.status} />
          </View>
          <View style={styles.line}>
            <ThemedText variant="caption" color="onSurfaceVariant" style={styles.lineText}>
              {details}
            </ThemedText>
            {netWeight && (
              <ThemedText variant="captionStrong" style={styles.netWeight}>
                {netWeight}
              </ThemedText>
            )}
          </View>
        </View>
      </View>
      {ticket.status === 'uploading' && <UploadProgress ticketId={ticket.id} />}
      {remarks.map((remark) => (
        <Remark key={remark.tone} {...remark} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  summary: { flexDirection: 'row', gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.input },
  lines: { flex: 1, gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  lineText: { maxWidth: '100%' },
  netWeight: { marginLeft: 'auto' },
  remark: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.input },
});
