import { translate } from '../../i18n';

export const QUESTION_TITLE_KEYS = {
  possible_duplicate: 'tickets.notice.duplicateTitle',
  ticket_already_submitted: 'tickets.notice.conflictTitle',
  unfinished_edit: 'tickets.notice.unfinishedEditTitle',
};

/** A ticket whose stored record is unreadable has an empty `ticketNumber`. */
export function getTicketName({ ticketNumber }) {
  return ticketNumber
    ? translate('tickets.name', { ticketNumber })
    : translate('tickets.unreadableName');
}
