import { memo } from 'react';
import { useSelector } from 'react-redux';

import { NoticeBanner } from '../../../../components/ui';
import { findDuplicateTicket } from '../../../../domain/history';
import { normalizeTicketNumber } from '../../../../domain/ticketForm';
import { translate } from '../../../../i18n';
import { selectTickets } from '../../../../store/tickets/selectors';

export const DuplicateWarning = memo(function DuplicateWarning({
  ticketId,
  ticketNumber,
  loadId,
  correctsTicketId,
}) {
  const tickets = useSelector(selectTickets);
  const normalizedNumber = normalizeTicketNumber(ticketNumber);
  const duplicate =
    normalizedNumber !== '' &&
    findDuplicateTicket(tickets, {
      id: ticketId,
      ticketNumber: normalizedNumber,
      loadId,
      correctsTicketId,
    });
  if (!duplicate) return null;

  return (
    <NoticeBanner
      isAlert
      isCompact
      tone="warning"
      title={translate('capture.notices.duplicateTitle')}
      message={translate('capture.notices.duplicateMessage', {
        ticketNumber: duplicate.ticketNumber,
      })}
    />
  );
});
