import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { reportError } from '../src/services/reportError';
import { createEnvironment } from './environment';
import { getInput } from './queries';
import { renderApp } from './renderApp';

/** Returns the errors that the app has logged, so that the shared setup does not fail on them. */
export function takeReportedErrors() {
  const errors = reportError.mock.calls.flat();
  reportError.mockClear();
  return errors;
}

/** Renders the app, and adds the driver's actions in Ticket Capture to renderApp's result. */
export async function renderCaptureApp(environment = createEnvironment()) {
  const app = await renderApp(environment);

  /** Replaces the text of an input and leaves it. */
  async function fillInput(label, text) {
    fireEvent.changeText(getInput(label), text);
    fireEvent(getInput(label), 'blur');
    await app.advanceTime();
  }

  /** The back button on Android, and the swipe from the edge on iOS. */
  async function goBackWithSystem() {
    await app.perform(() => {
      if (Platform.OS === 'android') {
        DeviceEventEmitter.emit('hardwareBackPress');
      } else {
        const nativeScreens = screen.UNSAFE_getAllByType('RNSScreen');
        nativeScreens.at(-1).props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
      }
    });
  }

  async function openTicket(ticketNumber) {
    await app.press(/^History/, 'tab');
    await app.press(new RegExp(ticketNumber));
  }

  return { ...app, fillInput, goBackWithSystem, openTicket };
}

/** Opens the camera for `load`, or for an unscheduled ticket. */
export async function renderCamera(environment, load) {
  const app = await renderCaptureApp(environment);
  if (load) {
    await app.press(new RegExp(load.loadNumber));
    await app.press('Capture Ticket');
  } else {
    await app.press('New Ticket', 'tab');
  }
  return app;
}

/** Takes one photo and opens the form, for `load` or for an unscheduled ticket. */
export async function renderTicketForm(environment, load) {
  const app = await renderCamera(environment, load);
  await app.press('Take photo');
  await app.press('Next');
  return app;
}
