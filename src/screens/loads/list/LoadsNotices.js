import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { NoticeBanner } from '../../../components/ui';
import { needsDriverAction } from '../../../domain/history';
import { useDayStartMs } from '../../../hooks';
import { translate } from '../../../i18n';
import { formatShortDateTime, joinDetails } from '../../../i18n/format';
import { ROUTES } from '../../../navigation/routeNames';
import { selectUnfinishedDrafts } from '../../../store/drafts/selectors';
import { selectIsOnline, selectLastSyncedAt } from '../../../store/sync/selectors';
import { selectTickets } from '../../../store/tickets/selectors';
import { SPACING } from '../../../theme';

function SavedLoadsNotice() {
  const isOnline = useSelector(selectIsOnline);
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const dayStartMs = useDayStartMs();
  if (isOnline || !lastSyncedAt) {
    return null;
  }
  return (
    <NoticeBanner
      isCompact
      tone="warning"
      icon="cloud-offline"
      title={translate('loads.notices.savedLoads')}
      message={translate('loads.notices.lastSynced', {
        time: formatShortDateTime(lastSyncedAt, dayStartMs),
      })}
      style={styles.notice}
    />
  );
}

function TicketActionNotice() {
  const navigation = useNavigation();
  const tickets = useSelector(selectTickets).filter(needsDriverAction);
  if (tickets.length === 0) {
    return null;
  }

  function openTickets() {
    if (tickets.length === 1) {
      navigation.navigate(ROUTES.TICKET_DETAIL, { ticketId: tickets[0].id });
    } else {
      navigation.navigate(ROUTES.HISTORY);
    }
  }

  return (
    <NoticeBanner
      isCompact
      tone="error"
      title={translate('loads.notices.ticketsNeedAction', { count: tickets.length })}
      message={translate('loads.notices.ticketsNotSent', { count: tickets.length })}
      onPress={openTickets}
      style={styles.notice}
    />
  );
}

function UnfinishedDraftNotices() {
  const navigation = useNavigation();
  return useSelector(selectUnfinishedDrafts).map((draft) => (
    <NoticeBanner
      key={draft.ticketId}
      isCompact
      icon="create"
      title={joinDetails(translate('loads.notices.unfinishedTicket'), draft.load?.loadNumber)}
      message={translate('loads.notices.finishTicket')}
      onPress={() => navigation.navigate(ROUTES.TICKET_CAPTURE, draft.source)}
      style={styles.notice}
    />
  ));
}

export function LoadsNotices() {
  return (
    <>
      <SavedLoadsNotice />
      <TicketActionNotice />
      <UnfinishedDraftNotices />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.md, marginHorizontal: SPACING.lg },
});
