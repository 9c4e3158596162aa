import { STATUS_APPEARANCES } from '../../../components/ui';
import { translate } from '../../../i18n';

const EMPTY_FILTER_TITLE_KEYS = {
  queued: 'tickets.history.emptyFilter.queued',
  uploading: 'tickets.history.emptyFilter.uploading',
  submitted: 'tickets.history.emptyFilter.submitted',
  approved: 'tickets.history.emptyFilter.approved',
  rejected: 'tickets.history.emptyFilter.rejected',
  failed: 'tickets.history.emptyFilter.failed',
};

/** Returns the ListPlaceholder props for a query that has no tickets. */
export function getHistoryPlaceholder(
  { status, searchText },
  { onShowAll, onClearSearch, onCapture },
) {
  const showAllAction = { label: translate('tickets.history.showAll'), onPress: onShowAll };
  if (searchText) {
    return {
      icon: 'search',
      title: translate('tickets.history.noMatchTitle', { searchText }),
      message: translate(
        status ? 'tickets.history.noMatchInFilterMessage' : 'tickets.history.noMatchMessage',
      ),
      action: status
        ? showAllAction
        : { label: translate('tickets.history.clearSearch'), onPress: onClearSearch },
    };
  }
  if (status) {
    return {
      icon: `${STATUS_APPEARANCES[status].icon}-outline`,
      title: translate(EMPTY_FILTER_TITLE_KEYS[status]),
      message: translate('tickets.history.emptyFilterMessage'),
      action: showAllAction,
    };
  }
  return {
    icon: 'receipt-outline',
    title: translate('tickets.history.emptyTitle'),
    message: translate('tickets.history.emptyMessage'),
    action: { label: translate('common.tabs.newTicket'), icon: 'camera', onPress: onCapture },
  };
}
