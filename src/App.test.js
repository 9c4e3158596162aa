import { render, screen, userEvent } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo } from 'react-native';

import { createEnvironment, SECOND_MS } from '../test/environment';
import { renderApp } from '../test/renderApp';
import { App } from './App';
import { UNDO_TIMEOUT_MS } from './domain/limits';
import { showToast } from './store/toast/slice';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const STORAGE_READS = ['keyValueStorage.getAllKeys', 'keyValueStorage.multiGet'];

beforeEach(() => SplashScreen.hide.mockClear());

describe('launch', () => {
  test('keeps the splash until the stored data is restored', async () => {
    const environment = createEnvironment();
    environment.device.injectFault({
      operation: STORAGE_READS,
      type: 'delay',
      delayMs: SECOND_MS,
      count: 1,
    });
    await renderApp(environment);
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    await environment.advanceTime(SECOND_MS);

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('offers a retry when storage is unreadable', async () => {
    const environment = createEnvironment();
    environment.device.injectFault({ operation: STORAGE_READS });
    const { press, advanceTime } = await renderApp(environment);
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText('Could not open saved data')).toBeVisible();

    environment.device.clearFaults();
    await press('Try again');

    expect(screen.getByText('No loads assigned.')).toBeVisible();
  });

  test('replaces the splash with a restart screen after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    render(<App store={null} />);

    await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(reloadAppAsync).toHaveBeenCalled();
    consoleError.mockRestore();
  });
});

describe('toast', () => {
  test('is announced to screen readers', async () => {
    const { dispatch } = await renderApp();

    await dispatch(showToast({ textKey: 'sync.queued', tone: 'success' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Queued');
  });

  test('disappears after its timeout', async () => {
    const { dispatch, advanceTime } = await renderApp();
    await dispatch(showToast({ errorCode: 'offline', tone: 'error' }));
    expect(screen.getByRole('alert')).toBeVisible();

    await advanceTime(UNDO_TIMEOUT_MS);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
