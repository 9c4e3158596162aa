import { TicketDetailView } from './TicketDetailView';

export function TicketDetailScreen({ navigation, route }) {
  const { ticketId } = route.params;

  // The driver may have left the screen while the deletion was being stored.
  function leaveIfFocused() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <TicketDetailView
      key={ticketId}
      ticketId={ticketId}
      onBack={() => navigation.goBack()}
      onShowTicket={(linkedTicketId) => navigation.setParams({ ticketId: linkedTicketId })}
      onDeleted={leaveIfFocused}
    />
  );
}
