export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 6;

// bcrypt reads at most 72 bytes.
const MAX_PASSWORD_BYTE_COUNT = 72;
const RESET_CODE_PATTERN = new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`);

/** Removes the spaces and dashes that come with a pasted or dictated code. */
export function normalizeResetCode(text) {
  return text.replace(/[\s-]/g, '');
}

function validateNewPassword(password) {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    return 'passwordTooShort';
  }
  return new TextEncoder().encode(password).length > MAX_PASSWORD_BYTE_COUNT
    ? 'passwordTooLong'
    : null;
}

// A password is never trimmed: a space is a valid character in it.
const FIELD_VALIDATORS = {
  companyCode: (text) => (text.trim() ? null : 'companyCodeRequired'),
  username: (text) => (text.trim() ? null : 'usernameRequired'),
  password: (text) => (text ? null : 'passwordRequired'),
  currentPassword: (text) => (text ? null : 'passwordRequired'),
  newPassword: validateNewPassword,
  code: (text) => (RESET_CODE_PATTERN.test(normalizeResetCode(text)) ? null : 'codeInvalid'),
};

/** Returns `{ [fieldName]: errorName }` for the invalid fields of values, in their order. */
export function validateCredentials(values) {
  return Object.fromEntries(
    Object.entries(values)
      .map(([fieldName, text]) => [fieldName, FIELD_VALIDATORS[fieldName](text)])
      .filter(([, errorName]) => errorName),
  );
}
