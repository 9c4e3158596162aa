import { goBackIfFocused } from '../../../navigation/goBackIfFocused';
import { TicketDetailPane } from './TicketDetailPane';

export function TicketDetailScreen({ navigation, route }) {
  const { ticketId } = route.params;

  return (
    <TicketDetailPane
      key={ticketId}
      ticketId={ticketId}
      onBack={() => navigation.goBack()}
      onShowTicket={(linkedTicketId) => navigation.setParams({ ticketId: linkedTicketId })}
      onDeleted={() => goBackIfFocused(navigation)}
    />
  );
}
