import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { renderCamera, renderCaptureApp, renderTicketForm } from '../../../../test/captureFlow';
import { createEnvironment, launchOffline, SECOND_MS } from '../../../../test/environment';
import { getButton, getInput } from '../../../../test/queries';
import { selectDrafts } from '../../../store/drafts/selectors';

jest.mock('expo-haptics');

const PHOTO_ROUTE = 'GET /tickets/:id/photos/:id';

const isFormShown = () => screen.queryByRole('button', { name: 'Submit' }) !== null;

describe('Submit', () => {
  test('a one-photo ticket takes four taps from Load Detail, and returns there', async () => {
    const environment = createEnvironment();
    const load = environment.backend.assignLoad();
    const { press, fillInput, backend } = await renderCaptureApp(environment);
    await press(/L-2041/);

    await press('Capture Ticket');
    await press('Take photo');
    await press('Next');
    await fillInput('Ticket number', '448213');
    await press('Submit');

    expect(screen.getByRole('alert')).toHaveTextContent(/Queued/);
    expect(getButton('Navigate')).toBeVisible();
    expect(backend.getTickets()).toMatchObject([{ ticketNumber: '448213', loadId: load.id }]);
  });

  test('plays the success haptic', async () => {
    const { press, fillInput } = await renderTicketForm();
    await fillInput('Ticket number', 'T-100');
    Haptics.notificationAsync.mockClear();

    await press('Submit');

    expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
  });

  test('a double tap makes one ticket and leaves one screen', async () => {
    const environment = createEnvironment();
    const load = environment.backend.assignLoad();
    const { fillInput, perform, backend } = await renderTicketForm(environment, load);
    await fillInput('Ticket number', 'T-100');
    const submitButton = getButton('Submit');

    await perform(() => {
      fireEvent.press(submitButton);
      fireEvent.press(submitButton);
    });

    expect(backend.getTickets()).toHaveLength(1);
    expect(getButton('Navigate')).toBeVisible();
  });

  test('a failed write keeps the form and the photo, with an error and no toast', async () => {
    const { press, fillInput, device } = await renderTicketForm();
    await fillInput('Ticket number', 'T-100');
    device.injectFault({ operation: 'keyValueStorage.setItem' });

    await press('Submit');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save on this device/);
    expect(getInput('Ticket number')).toHaveDisplayValue('T-100');
    expect(getButton('Enlarge photo 1')).toBeVisible();
  });

  test('works again after a failed write', async () => {
    const { press, fillInput, device, backend } = await renderTicketForm();
    await fillInput('Ticket number', 'T-100');
    device.injectFault({ operation: 'keyValueStorage.setItem' });
    await press('Submit');
    device.clearFaults();

    await press('Submit');

    expect(backend.getTickets()).toHaveLength(1);
  });
});

describe('leaving', () => {
  test('an untouched draft closes without a question and is not kept', async () => {
    const { press, select } = await renderCamera();

    await press('Close');

    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
    expect(select(selectDrafts)).toEqual([]);
  });

  test('Keep editing returns to the form as it was', async () => {
    const { press, fillInput } = await renderTicketForm();
    await fillInput('Ticket number', 'T-100');

    await press('Close');
    await press('Keep editing');

    expect(getInput('Ticket number')).toHaveDisplayValue('T-100');
  });

  test('Discard ticket closes the form and deletes its photos', async () => {
    const { press, device } = await renderTicketForm();

    await press('Close');
    await press('Discard ticket');

    expect(isFormShown()).toBe(false);
    expect(device.photoFiles.size).toBe(0);
  });

  test("the system's back action asks before it discards", async () => {
    const { goBackWithSystem, press } = await renderTicketForm();

    await goBackWithSystem();
    expect(screen.getByText('Discard this ticket?')).toBeOnTheScreen();
    await press('Discard ticket');

    expect(isFormShown()).toBe(false);
  });

  test('the camera asks before it discards a photo', async () => {
    const { press } = await renderCamera();
    await press('Take photo');

    await press('Close');

    expect(screen.getByText('Discard this ticket?')).toBeOnTheScreen();
  });

  test("the system's back action returns from the camera to the form that opened it", async () => {
    const { goBackWithSystem, press } = await renderTicketForm();
    await press('Add photo');

    await goBackWithSystem();

    expect(isFormShown()).toBe(true);
  });
});

describe('restored draft', () => {
  test('comes back after a kill with its fields and photo', async () => {
    const { press, fillInput, relaunch } = await renderTicketForm();
    await fillInput('Ticket number', 'T-100');
    await fillInput('Gross', '72460');

    await relaunch();
    await press('New Ticket', 'tab');

    expect(screen.getByText('Your unfinished ticket is back, as you left it.')).toBeVisible();
    expect(getInput('Ticket number')).toHaveDisplayValue('T-100');
    expect(getInput('Gross')).toHaveDisplayValue('36.23');
    expect(getButton('Enlarge photo 1')).toBeVisible();
  });
});

describe('edit', () => {
  async function renderEditForm() {
    const environment = await launchOffline();
    await environment.queueTicket({ ticketNumber: 'T-100', netTons: 22.125 });
    const app = await renderCaptureApp(environment);
    await app.openTicket('T-100');
    await app.press('Edit');
    return app;
  }

  test('opens the form with the ticket', async () => {
    await renderEditForm();

    expect(screen.getByRole('heading', { name: 'Edit Ticket' })).toBeVisible();
    expect(getInput('Ticket number')).toHaveDisplayValue('T-100');
  });

  test('does not report the ticket as its own duplicate', async () => {
    await renderEditForm();

    expect(getInput('Ticket number')).toHaveDisplayValue('T-100');
    expect(screen.queryByText('Possible duplicate ticket')).toBeNull();
  });

  test('keeps 22.125 tons without a question', async () => {
    const { fillInput, press, setOnline, backend } = await renderEditForm();

    await fillInput('Note', 'Wet load');
    await press('Submit');
    await setOnline(true);

    expect(backend.getTickets()).toMatchObject([{ netTons: 22.125, note: 'Wet load' }]);
  });

  test('Discard changes leaves the ticket as it was', async () => {
    const { fillInput, press, setOnline, backend } = await renderEditForm();
    await fillInput('Net', '19');

    await press('Close');
    await press('Discard changes');
    await setOnline(true);

    expect(backend.getTickets()).toMatchObject([{ netTons: 22.125 }]);
  });

  test('says why when the form cannot be opened', async () => {
    const environment = await launchOffline();
    await environment.queueTicket();
    const { openTicket, press, device } = await renderCaptureApp(environment);
    await openTicket('T-100');
    device.injectFault({ operation: 'photoFiles.listPhotos' });

    await press('Edit');

    expect(screen.getByText('This ticket cannot be opened')).toBeVisible();
  });
});

describe('correction', () => {
  async function renderCorrectionForm(photoFault) {
    const environment = createEnvironment();
    const original = environment.backend.addTicket({
      ticketNumber: 'T-100',
      status: 'rejected',
      rejectReason: 'Net is wrong',
    });
    if (photoFault) environment.backend.injectFault({ route: PHOTO_ROUTE, ...photoFault });
    const app = await renderCaptureApp(environment);
    await app.openTicket('T-100');
    await app.press('Correct and resend');
    return { ...app, original };
  }

  test('shows the reason of the rejection', async () => {
    await renderCorrectionForm();

    expect(screen.getByText('Dispatch said: Net is wrong')).toBeVisible();
  });

  test("submits a new ticket with the original's photo", async () => {
    const { fillInput, press, backend, original } = await renderCorrectionForm();

    await fillInput('Net', '22.58');
    await press('Submit');

    const [, correction] = backend.getTickets();
    expect(correction).toMatchObject({ correctsTicketId: original.id, netTons: 22.58 });
    expect(backend.getPhotos(correction)).toEqual(backend.getPhotos(original));
  });

  test('shows that the photos are loading until they arrive', async () => {
    const { advanceTime } = await renderCorrectionForm({
      type: 'delayResponse',
      delayMs: 5 * SECOND_MS,
    });
    expect(screen.getByText(/Getting the photos/)).toBeVisible();

    await advanceTime(5 * SECOND_MS);

    expect(screen.queryByText(/Getting the photos/)).toBeNull();
    expect(getButton('Enlarge photo 1')).toBeVisible();
  });

  test('asks for a new photo when the download fails', async () => {
    await renderCorrectionForm({ type: 'disconnect' });

    expect(screen.getByText('Add a new photo')).toBeVisible();
  });
});

test('a camera whose draft a second capture screen has closed does not come back', async () => {
  const environment = createEnvironment();
  const load = environment.backend.assignLoad();
  const { backend, device, perform, press } = await renderCaptureApp(environment);
  await press(/L-2041/);
  await press('Capture Ticket');
  await perform(() => backend.sendMessage({ loadId: load.id }));
  await perform(() => device.tapNotification(device.notifications.displayed[0]));
  await press('Capture Ticket');

  await press('Close');
  await press('Back');

  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  expect(getButton('Capture Ticket')).toBeVisible();
});
