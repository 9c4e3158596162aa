import { translate } from './index';

const ERROR_TEXT_KEYS = {
  account_disabled: 'errors.accountDisabled',
  attempt_limit_reached: 'errors.attemptLimitReached',
  company_inactive: 'errors.companyInactive',
  digital_tickets_disabled: 'errors.digitalTicketsDisabled',
  incorrect_password: 'errors.incorrectPassword',
  internal_error: 'errors.internalError',
  invalid_credentials: 'errors.invalidCredentials',
  invalid_form: 'errors.invalidForm',
  invalid_photo: 'errors.invalidPhoto',
  invalid_reset_code: 'errors.invalidResetCode',
  invalid_token: 'errors.invalidToken',
  load_cancelled: 'errors.loadCancelled',
  load_reassigned: 'errors.loadReassigned',
  mail_unavailable: 'errors.mailUnavailable',
  network_error: 'errors.networkError',
  not_found: 'errors.notFound',
  offline: 'errors.offline',
  payload_too_large: 'errors.payloadTooLarge',
  photo_limit_reached: 'errors.photoLimitReached',
  photo_missing: 'errors.photoMissing',
  possible_duplicate: 'errors.possibleDuplicate',
  record_unreadable: 'errors.recordUnreadable',
  service_unavailable: 'errors.serviceUnavailable',
  session_ended: 'errors.invalidToken',
  storage_failed: 'errors.storageFailed',
  ticket_already_submitted: 'errors.ticketAlreadySubmitted',
  ticket_not_editable: 'errors.ticketNotEditable',
  too_many_attempts: 'errors.tooManyAttempts',
  validation_failed: 'errors.validationFailed',
};

/** Returns the driver's text for a server or device error code. */
export function translateErrorCode(errorCode) {
  return translate(ERROR_TEXT_KEYS[errorCode] ?? 'errors.unknown');
}
