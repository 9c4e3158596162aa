import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import {
  IconButton,
  ListPlaceholder,
  ScreenContainer,
  SplitView,
  TitleBar,
} from '../../../components/ui';
import { useIsWideLayout } from '../../../hooks';
import { translate } from '../../../i18n';
import { ROUTES } from '../../../navigation/routeNames';
import { selectHistory } from '../../../store/tickets/selectors';
import { TicketDetailPane } from '../detail/TicketDetailPane';
import { HistoryList } from './HistoryList';
import { getHistoryPlaceholder } from './historyPlaceholder';
import { SearchField } from './SearchField';
import { StatusFilterBar } from './StatusFilterBar';

/**
 * The detail pane starts on the query's first ticket and stays on it when the list changes,
 * so that a new or uploaded ticket never replaces the one that the driver is acting on.
 */
function useSelectedTicketId(query, isWide) {
  const [selection, setSelection] = useState({ query, ticketId: null });
  const chosenTicketId = selection.query === query ? selection.ticketId : null;
  const ticketId = useSelector((state) =>
    isWide ? (chosenTicketId ?? selectHistory(state, query).tickets[0]?.id ?? null) : null,
  );
  if (ticketId && ticketId !== chosenTicketId) {
    setSelection({ query, ticketId });
  }
  const setTicketId = useCallback((id) => setSelection({ query, ticketId: id }), [query]);
  return [ticketId, setTicketId];
}

export function HistoryScreen({ navigation }) {
  const isWide = useIsWideLayout();
  const [status, setStatus] = useState(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useMemo(() => ({ status, searchText }), [status, searchText]);
  const [selectedTicketId, setSelectedTicketId] = useSelectedTicketId(query, isWide);

  const openTicket = useCallback(
    (ticketId) =>
      isWide
        ? setSelectedTicketId(ticketId)
        : navigation.navigate(ROUTES.TICKET_DETAIL, { ticketId }),
    [isWide, navigation, setSelectedTicketId],
  );

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setSearchText('');
  }

  const placeholder = getHistoryPlaceholder(query, {
    onShowAll: () => setStatus(null),
    onClearSearch: toggleSearch,
    onCapture: () => navigation.navigate(ROUTES.TICKET_CAPTURE, {}),
  });

  const searchButton = (
    <IconButton
      icon={isSearchOpen ? 'close' : 'search'}
      label={translate(isSearchOpen ? 'tickets.history.closeSearch' : 'tickets.history.openSearch')}
      onPress={toggleSearch}
    />
  );

  const list = (
    <ScreenContainer
      isScrollable={false}
      header={<TitleBar title={translate('tickets.history.title')} trailing={searchButton} />}
    >
      {isSearchOpen && <SearchField onSearch={setSearchText} />}
      <StatusFilterBar selectedStatus={status} onSelect={setStatus} />
      <HistoryList
        query={query}
        selectedTicketId={selectedTicketId}
        placeholder={placeholder}
        onOpenTicket={openTicket}
      />
    </ScreenContainer>
  );

  const detail = selectedTicketId ? (
    <TicketDetailPane
      key={selectedTicketId}
      ticketId={selectedTicketId}
      onShowTicket={setSelectedTicketId}
      onDeleted={() => setSelectedTicketId(null)}
    />
  ) : (
    <ListPlaceholder
      icon="receipt-outline"
      tone="neutral"
      title={translate('tickets.history.selectTitle')}
      message={translate('tickets.history.selectMessage')}
    />
  );

  return <SplitView list={list} detail={detail} />;
}
