/** Failures that the same request would meet again, unless the ticket is edited first. */
const EDIT_REQUIRED_ERROR_CODES = [
  'digital_tickets_disabled',
  'invalid_photo',
  'payload_too_large',
  'photo_missing',
  'validation_failed',
];

const ACTIONS_BY_QUESTION = {
  // Edit is the primary answer, because a mistaken Send anyway bills the haul twice.
  possible_duplicate: { primary: 'edit', secondary: ['delete', 'sendAnyway'] },
  ticket_already_submitted: { primary: 'sendAsCorrection', secondary: ['discardChanges'] },
  unfinished_edit: { primary: 'finishEdit', secondary: ['delete'] },
};

/**
 * Returns the names of a ticket's actions by position: `primary` and `secondary` in the bottom
 * bar, and `inline` below the ticket's fields.
 */
export function getTicketActionNames({
  status,
  question,
  errorCode,
  isLocal,
  correctedByTicketId,
}) {
  if (status === 'uploading' || correctedByTicketId) {
    return {};
  }
  if (!isLocal) {
    return status === 'rejected' ? { primary: 'correct' } : { inline: 'sendCorrection' };
  }
  if (question) {
    return ACTIONS_BY_QUESTION[question];
  }
  if (errorCode === 'record_unreadable') {
    return { primary: 'edit', secondary: ['delete'] };
  }
  if (status === 'failed' && EDIT_REQUIRED_ERROR_CODES.includes(errorCode)) {
    return { primary: 'edit', secondary: ['delete', 'retry'] };
  }
  return { primary: 'retry', secondary: ['delete', 'edit'] };
}
