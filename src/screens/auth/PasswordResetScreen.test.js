import { screen } from '@testing-library/react-native';

import { createEnvironment } from '../../../test/environment';
import { renderApp } from '../../../test/renderApp';

async function openPasswordReset({ username = 'm.ortega' } = {}) {
  const app = await renderApp(createEnvironment({ isSignedIn: false }));
  await app.user.paste(screen.getByLabelText('Company code'), 'REDROCK');
  await app.user.paste(screen.getByLabelText('Username or e-mail'), username);
  await app.press('Forgot password?');
  return app;
}

async function openCodeEntry() {
  const app = await openPasswordReset();
  await app.press('Send code');
  return { ...app, code: app.backend.database.resetCodes.get(app.driver.id) };
}

async function savePassword(app, code, newPassword = 'new-password') {
  await app.user.paste(screen.getByLabelText('Code'), code);
  await app.user.paste(screen.getByLabelText('New password'), newPassword);
  await app.press('Save password');
}

test('requests a code for the account typed on Sign In', async () => {
  const { backend } = await openCodeEntry();

  expect(backend.getRequests('POST /auth/password-reset')).toMatchObject([
    { body: { companyCode: 'REDROCK', username: 'm.ortega' } },
  ]);
  expect(screen.getByText('Check your e-mail')).toBeVisible();
});

test('marks an empty username', async () => {
  const { press } = await openPasswordReset({ username: '' });

  await press('Send code');

  expect(screen.getByText('Enter your username or e-mail.')).toBeVisible();
});

test('sends the driver to the dispatcher when the server has no mail', async () => {
  const app = await openPasswordReset();
  app.backend.database.isMailConfigured = false;

  await app.press('Send code');

  expect(screen.getByRole('alert', { name: /Ask your dispatcher/ })).toBeVisible();
});

test('reports a missing connection', async () => {
  const app = await openPasswordReset();
  await app.setOnline(false);

  await app.press('Send code');

  expect(screen.getByRole('alert', { name: /No connection/ })).toBeVisible();
});

test('saves the new password with a code pasted with spaces, and returns to Sign In', async () => {
  const app = await openCodeEntry();

  await savePassword(app, ` ${app.code.slice(0, 3)} ${app.code.slice(3)}`);

  expect(app.backend.database.passwords.get(app.driver.id)).toBe('new-password');
  expect(screen.getByRole('button', { name: 'Sign In' })).toBeVisible();
  expect(screen.getByRole('alert', { name: /Password changed/ })).toBeVisible();
});

test.each([
  ['000000', 'new-password', 'That code is wrong or has expired.'],
  ['123', 'new-password', 'Enter the 6 digits from the e-mail.'],
  ['000000', 'short', 'Use at least 8 characters.'],
])('refuses the code %p with the password %p', async (code, newPassword, expectedText) => {
  await savePassword(await openCodeEntry(), code, newPassword);

  expect(screen.getByRole('alert', { name: expectedText })).toBeVisible();
});

test('requests another code', async () => {
  const app = await openCodeEntry();

  await app.press('Send another code');

  expect(app.backend.getRequests('POST /auth/password-reset')).toHaveLength(2);
  expect(screen.getByText('New code requested')).toBeVisible();
});
