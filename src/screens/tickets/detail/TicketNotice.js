import { useSelector } from 'react-redux';

import { QUESTION_TITLE_KEYS } from '../../../components/tickets/ticketText';
import { UploadProgress } from '../../../components/tickets/UploadProgress';
import { NoticeBanner, STATUS_APPEARANCES } from '../../../components/ui';
import { useMinuteStartMs } from '../../../hooks';
import { translate } from '../../../i18n';
import { translateErrorCode } from '../../../i18n/errorText';
import { formatTime } from '../../../i18n/format';
import { selectIsOnline } from '../../../store/sync/selectors';

const STATUS_TITLE_KEYS = {
  queued: 'tickets.notice.queuedTitle',
  uploading: 'tickets.notice.uploadingTitle',
  submitted: 'tickets.notice.submittedTitle',
  approved: 'tickets.notice.approvedTitle',
  rejected: 'tickets.notice.rejectedTitle',
  failed: 'tickets.notice.failedTitle',
};

const QUESTION_MESSAGE_KEYS = {
  possible_duplicate: 'tickets.notice.duplicateMessage',
  ticket_already_submitted: 'tickets.notice.conflictMessage',
  unfinished_edit: 'tickets.notice.unfinishedEditMessage',
};

function getQuestionMessage({ question, loadId, ticketNumber }) {
  const messageKey =
    question === 'possible_duplicate' && !loadId
      ? 'tickets.notice.duplicateUnscheduledMessage'
      : QUESTION_MESSAGE_KEYS[question];
  return translate(messageKey, { ticketNumber });
}

function getQueuedMessage({ nextAttemptAtMs }, { isOnline, nowMs }) {
  if (!isOnline) {
    return translate('tickets.notice.queuedOffline');
  }
  return nextAttemptAtMs > nowMs
    ? translate('tickets.notice.queuedRetry', { time: formatTime(nextAttemptAtMs) })
    : translate('tickets.notice.queuedDue');
}

function getStatusMessage(ticket, conditions) {
  switch (ticket.status) {
    case 'queued':
      return getQueuedMessage(ticket, conditions);
    case 'submitted':
      return translate('tickets.notice.submittedMessage');
    case 'rejected':
      return ticket.rejectReason;
    case 'failed':
      return translateErrorCode(ticket.errorCode);
    default:
      return null;
  }
}

/** States where the ticket is and what happens next, or asks the question that holds it. */
export function TicketNotice({ ticket }) {
  const isOnline = useSelector(selectIsOnline);
  const nowMs = useMinuteStartMs();

  if (ticket.question) {
    return (
      <NoticeBanner
        tone="warning"
        icon="help-circle"
        title={translate(QUESTION_TITLE_KEYS[ticket.question])}
        message={getQuestionMessage(ticket)}
      />
    );
  }

  const { tone, icon } = STATUS_APPEARANCES[ticket.status];
  return (
    <NoticeBanner
      tone={tone}
      icon={icon}
      title={translate(STATUS_TITLE_KEYS[ticket.status])}
      message={getStatusMessage(ticket, { isOnline, nowMs })}
    >
      {ticket.status === 'uploading' && <UploadProgress ticketId={ticket.id} />}
    </NoticeBanner>
  );
}
