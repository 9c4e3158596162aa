import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../src/App';
import { createEnvironment } from './environment';

/**
 * Renders the whole app on `environment` (see environment.js), and launches it if it is not
 * running. Returns the environment, with `user` and `press` for input, and `relaunch`.
 */
export async function renderApp(environment = createEnvironment()) {
  if (!environment.device.isRunning()) {
    await environment.launch();
  }
  environment.wrapUpdate = act;
  render(<App {...environment.getServices()} />);
  await environment.advanceTime();

  async function relaunch() {
    environment.device.killProcess();
    screen.unmount();
    await renderApp(environment);
  }

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

  /** Presses a control, and advances the timers until what the press started has settled. */
  async function press(name, role = 'button') {
    await user.press(screen.getByRole(role, { name }));
    await environment.advanceTime();
  }

  return { ...environment, user, press, relaunch };
}
