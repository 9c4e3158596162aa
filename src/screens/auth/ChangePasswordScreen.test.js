import { screen } from '@testing-library/react-native';

import { DEFAULT_PASSWORD } from '../../../dev/standIns/inMemory/dispatchActions';
import { renderApp } from '../../../test/renderApp';

async function changePassword({ user, press }, currentPassword, newPassword) {
  await press('Settings', 'tab');
  await user.press(screen.getByRole('button', { name: /Change password/ }));
  await user.paste(screen.getByLabelText('Current password'), currentPassword);
  await user.paste(screen.getByLabelText('New password'), newPassword);
  await press('Save password');
}

test('saves the password and returns to Settings', async () => {
  const app = await renderApp();

  await changePassword(app, DEFAULT_PASSWORD, 'new-password');

  expect(app.backend.database.passwords.get(app.driver.id)).toBe('new-password');
  expect(screen.getByText('Password changed')).toBeVisible();
  expect(screen.queryByLabelText('New password')).toBeNull();
});

test.each([
  ['wrong', 'new-password', 'That is not your current password.'],
  ['', 'new-password', 'Enter your password.'],
  [DEFAULT_PASSWORD, 'short', 'Use at least 8 characters.'],
  [DEFAULT_PASSWORD, 'ñ'.repeat(37), 'That password is too long. Use a shorter one.'],
])('refuses the change from %p to %p', async (currentPassword, newPassword, expectedText) => {
  await changePassword(await renderApp(), currentPassword, newPassword);

  expect(screen.getByRole('alert', { name: expectedText })).toBeVisible();
});

test('keeps the typed password when the server is unreachable', async () => {
  const app = await renderApp();
  app.backend.injectFault({ type: 'disconnect', route: 'POST /auth/password' });

  await changePassword(app, DEFAULT_PASSWORD, 'new-password');

  expect(screen.getByRole('alert', { name: /Could not reach dispatch/ })).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new-password');
});
