import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { TicketRow } from '../../../components/tickets/TicketRow';
import { Card, GroupHeading, ProgressBar, ThemedText } from '../../../components/ui';
import { getHauledQuantity } from '../../../domain/loadProgress';
import { translate } from '../../../i18n';
import { formatNumber, formatQuantity, joinDetails } from '../../../i18n/format';
import { ROUTES } from '../../../navigation/routeNames';
import { selectIsOnline } from '../../../store/sync/selectors';
import { fetchOlderTickets } from '../../../store/tickets/commands';
import { selectTicketsForLoad } from '../../../store/tickets/selectors';
import { SPACING } from '../../../theme';

const INITIAL_ROW_COUNT = 4;

function HauledProgress({ load, tickets }) {
  const hauledQuantity = getHauledQuantity(load, tickets);
  if (hauledQuantity === null) {
    return null;
  }
  const text = translate('loads.detail.hauled', {
    hauled: formatNumber(hauledQuantity),
    ordered: formatQuantity(load.quantity, load.unit),
  });
  return (
    <Card style={styles.progressCard}>
      <ThemedText variant="subtitle">{text}</ThemedText>
      <ProgressBar fraction={hauledQuantity / load.quantity} />
    </Card>
  );
}

export function LoadTickets({ load, isRemoved }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const tickets = useSelector((state) => selectTicketsForLoad(state, load.id));
  // The list is not virtualized, so the screen opens with the first rows and the rest follow.
  const listedTickets = useDeferredValue(tickets, tickets.slice(0, INITIAL_ROW_COUNT));

  // Each page raises the count and so requests the next, until the store has them all.
  useEffect(() => {
    if (isOnline) {
      dispatch(fetchOlderTickets({ loadId: load.id }));
    }
  }, [dispatch, isOnline, load.id, tickets.length]);

  const openTicket = useCallback(
    (ticketId) => navigation.navigate(ROUTES.TICKET_DETAIL, { ticketId }),
    [navigation],
  );

  if (isRemoved && tickets.length === 0) {
    return null;
  }
  return (
    <>
      <GroupHeading
        title={joinDetails(translate('loads.detail.tickets'), tickets.length)}
        style={styles.heading}
      />
      <HauledProgress load={load} tickets={tickets} />
      {listedTickets.map((ticket) => (
        <TicketRow key={ticket.id} ticket={ticket} showsLoadNumber={false} onPress={openTicket} />
      ))}
      {tickets.length === 0 && (
        <Card>
          <ThemedText variant="bodyStrong">{translate('loads.list.noTicketYet')}</ThemedText>
          <ThemedText variant="caption" color="onSurfaceVariant">
            {translate('loads.detail.noTicketMessage')}
          </ThemedText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: -2 },
  progressCard: { gap: SPACING.sm },
});
