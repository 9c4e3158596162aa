import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconButton, ThemedText } from '../../../components/ui';
import { useDayStartMs, useIsLargeText, useTitleTopPadding } from '../../../hooks';
import { translate } from '../../../i18n';
import { formatNumber, formatTons, formatWeekdayDate, joinDetails } from '../../../i18n/format';
import { ROUTES } from '../../../navigation/routeNames';
import { selectDriver } from '../../../store/auth/selectors';
import { selectUnreadCount } from '../../../store/messages/selectors';
import { RADII, SPACING, useColors } from '../../../theme';

function TotalFigure({ value, label }) {
  const figureStyle = useIsLargeText() ? styles.figureRow : styles.figure;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={figureStyle}>
      <ThemedText variant="title" color="onHeader">
        {value}
      </ThemedText>
      <ThemedText variant="caption" color="onHeaderVariant">
        {label}
      </ThemedText>
    </View>
  );
}

function NotificationsButton() {
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadCount);
  return (
    <IconButton
      variant="header"
      icon="notifications-outline"
      label={
        unreadCount > 0
          ? translate('loads.list.unreadNotifications', { count: unreadCount })
          : translate('loads.list.notifications')
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate(ROUTES.NOTIFICATIONS)}
    />
  );
}

export function LoadsHeader({ totals }) {
  const colors = useColors();
  const paddingTop = useTitleTopPadding();
  const dayStartMs = useDayStartMs();
  const truckNumber = useSelector(selectDriver)?.truckNumber;
  const { deliveredCount, loadCount, netTons, ticketCount } = totals;
  const isLargeText = useIsLargeText();
  const details = [
    formatWeekdayDate(dayStartMs),
    truckNumber && `${translate('common.truck')} ${truckNumber}`,
  ];

  return (
    <View style={[styles.header, { backgroundColor: colors.header, paddingTop }]}>
      <View style={styles.titleRow}>
        <ThemedText role="heading" variant="headline" color="onHeader" style={styles.title}>
          {translate('common.tabs.loads')}
        </ThemedText>
        <NotificationsButton />
      </View>
      <ThemedText variant="caption" color="onHeaderVariant" style={styles.subtitle}>
        {isLargeText ? details.filter(Boolean).join('\n') : joinDetails(...details)}
      </ThemedText>
      {loadCount + ticketCount > 0 && (
        <View style={styles.totals}>
          {loadCount > 0 && (
            <TotalFigure
              value={translate('loads.totals.deliveredOfAll', { deliveredCount, loadCount })}
              label={translate('loads.totals.delivered')}
            />
          )}
          <TotalFigure value={formatTons(netTons)} label={translate('loads.totals.tons')} />
          <TotalFigure
            value={formatNumber(ticketCount)}
            label={translate('loads.totals.tickets')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: 18,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  subtitle: { marginTop: -SPACING.xs },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  figure: { flexGrow: 1, minWidth: '28%' },
  figureRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
});
