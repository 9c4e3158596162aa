import { translateErrorCode } from './errorText';
import { formatQuantity, formatTime, formatWeekdayDate, joinDetails } from './format';
import { translate } from './index';

/** The date is absolute: "Tomorrow" would be wrong in a notification read the next morning. */
function formatLoadSummary({ material, quantity, unit, scheduledAt }) {
  const schedule = `${formatWeekdayDate(scheduledAt)}, ${formatTime(scheduledAt)}`;
  return `${joinDetails(material, formatQuantity(quantity, unit))}\n${schedule}`;
}

const AUTOMATIC_MESSAGES = {
  load_assigned: { titleKey: 'messages.automatic.loadAssigned', formatBody: formatLoadSummary },
  load_changed: { titleKey: 'messages.automatic.loadChanged', formatBody: formatLoadSummary },
  load_reassigned: {
    titleKey: 'messages.automatic.loadReassigned',
    formatBody: () => translateErrorCode('load_reassigned'),
  },
  load_cancelled: {
    titleKey: 'messages.automatic.loadCancelled',
    formatBody: ({ reason }) => reason || translateErrorCode('load_cancelled'),
  },
  ticket_rejected: {
    titleKey: 'messages.automatic.ticketRejected',
    formatBody: ({ reason }) => reason || translate('messages.automatic.ticketRejectedBody'),
  },
};

/**
 * Returns `{ title, body }` in the driver's language. A written message, or one of a kind that
 * this release does not know, keeps the server's text.
 */
export function getMessageText({ kind, params, title, body }) {
  const template = AUTOMATIC_MESSAGES[kind];
  if (!template) {
    return { title, body };
  }
  return { title: translate(template.titleKey, params), body: template.formatBody(params) };
}
