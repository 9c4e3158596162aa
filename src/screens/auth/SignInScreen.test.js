import { screen } from '@testing-library/react-native';

import { DEFAULT_PASSWORD } from '../../../dev/standIns/inMemory/dispatchActions';
import { setDeviceLocale } from '../../../test/deviceSettings';
import { createEnvironment, SECOND_MS } from '../../../test/environment';
import { renderApp } from '../../../test/renderApp';
import { signOut } from '../../store/auth/commands';
import { syncNow } from '../../store/sync/commands';

const renderSignIn = () => renderApp(createEnvironment({ isSignedIn: false }));

async function submitCredentials({ user, press }, password = DEFAULT_PASSWORD) {
  await user.paste(screen.getByLabelText('Company code'), 'redrock');
  await user.paste(screen.getByLabelText('Username or e-mail'), 'm.ortega ');
  await user.paste(screen.getByLabelText('Password'), password);
  await press('Sign In');
}

test('opens Loads for a valid account', async () => {
  await submitCredentials(await renderSignIn());

  expect(screen.getByText('No loads assigned.')).toBeVisible();
});

test('marks each empty field and makes no request', async () => {
  const { user, backend } = await renderSignIn();

  await user.press(screen.getByRole('button', { name: 'Sign In' }));

  expect(screen.getByText('Enter your company code.')).toBeVisible();
  expect(screen.getByText('Enter your username or e-mail.')).toBeVisible();
  expect(screen.getByText('Enter your password.')).toBeVisible();
  expect(backend.getRequests()).toEqual([]);
});

test("clears a field's error when the driver types in it", async () => {
  const { user } = await renderSignIn();
  await user.press(screen.getByRole('button', { name: 'Sign In' }));

  await user.type(screen.getByLabelText('Company code'), 'R');

  expect(screen.queryByText('Enter your company code.')).toBeNull();
});

test('shows the busy overlay until the server answers', async () => {
  const app = await renderSignIn();
  app.backend.injectFault({ type: 'stall' });

  await submitCredentials(app);
  await app.advanceTime(SECOND_MS);

  expect(screen.getByRole('progressbar', { name: 'Signing in…' })).toBeVisible();
});

test('reports wrong credentials and keeps what was typed', async () => {
  await submitCredentials(await renderSignIn(), 'wrong');

  expect(
    screen.getByRole('alert', { name: /Wrong company code, username or password/ }),
  ).toBeVisible();
  expect(screen.getByLabelText('Company code')).toHaveDisplayValue('redrock');
});

test.each([
  [403, 'account_disabled', /Contact your dispatcher/],
  [403, 'company_inactive', /Company account not active/],
  [429, 'too_many_attempts', /Too many attempts/],
])('explains the refusal %i %s', async (status, code, expectedText) => {
  const app = await renderSignIn();
  app.backend.injectFault({ type: 'fail', status, code });

  await submitCredentials(app);

  expect(screen.getByRole('alert', { name: expectedText })).toBeVisible();
});

test('asks for a connection when offline', async () => {
  const app = await renderSignIn();
  await app.setOnline(false);

  await submitCredentials(app);

  expect(screen.getByText('Connection needed to sign in')).toBeVisible();
});

test('says that queued tickets are kept after the session ends', async () => {
  const { backend, dispatch, queueTicket } = await renderApp();
  backend.injectFault({ type: 'fail', route: 'POST /tickets' });
  await queueTicket();

  backend.revokeTokens();
  await dispatch(syncNow());

  expect(screen.getByRole('alert', { name: /Your session ended/ })).toHaveTextContent(
    /1 ticket is kept on this device/,
  );
});

test('remembers the company code after sign-out and a relaunch', async () => {
  const app = await renderSignIn();
  await submitCredentials(app);
  await app.dispatch(signOut({ discardTickets: false }));

  await app.relaunch();

  expect(screen.getByLabelText('Company code')).toHaveDisplayValue(/^redrock$/i);
});

test('reveals the password on request', async () => {
  const { user } = await renderSignIn();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('identifies the account fields to password managers', async () => {
  await renderSignIn();

  const getAutofillType = (label) => {
    const { textContentType, autoComplete } = screen.getByLabelText(label).props;
    return textContentType ?? autoComplete;
  };
  expect(getAutofillType('Username or e-mail')).toBe('username');
  expect(getAutofillType('Password')).toMatch(/password$/);
});

test('is in Spanish on a Spanish device', async () => {
  setDeviceLocale('es-MX');

  await renderSignIn();

  expect(screen.getByRole('button', { name: 'Iniciar sesión' })).toBeVisible();
});
