import { validateCredentials } from './credentials';

test('reports each blank sign-in field, in the order of the fields', () => {
  const errors = validateCredentials({ companyCode: ' ', username: '', password: '' });

  expect(Object.entries(errors)).toEqual([
    ['companyCode', 'companyCodeRequired'],
    ['username', 'usernameRequired'],
    ['password', 'passwordRequired'],
  ]);
});

test.each([
  ['7 characters', 'a'.repeat(7), 'passwordTooShort'],
  ['4 emoji', '🚚'.repeat(4), 'passwordTooShort'],
  ['8 characters', 'a'.repeat(8), undefined],
  ['72 bytes', 'ñ'.repeat(36), undefined],
  ['74 bytes', 'ñ'.repeat(37), 'passwordTooLong'],
])('validates a new password of %s', (_, newPassword, expectedError) => {
  expect(validateCredentials({ newPassword }).newPassword).toBe(expectedError);
});

test.each([
  ['012345', undefined],
  [' 012 345 ', undefined],
  ['012-345', undefined],
  ['12345', 'codeInvalid'],
  ['12345a', 'codeInvalid'],
])('validates the reset code %p', (code, expectedError) => {
  expect(validateCredentials({ code }).code).toBe(expectedError);
});
