import { screen } from '@testing-library/react-native';

import { PHONE_SIZE, setDeviceLocale, setWindowSize } from '../../../../test/deviceSettings';
import { createEnvironment, launchEnvironment, launchOffline } from '../../../../test/environment';
import { queryButton } from '../../../../test/queries';
import { renderApp } from '../../../../test/renderApp';
import {
  renderOfflineTicket,
  renderServerTicket,
  renderTicketDetail,
} from '../../../../test/ticketScreens';

const UNKNOWN_TICKET_ID = '00000000-0000-4000-8000-000000000000';

/** Queues T-100 while POST /tickets meets `fault`. */
async function renderTicketAfterFault(fault) {
  const environment = await launchEnvironment();
  environment.backend.injectFault({ route: 'POST /tickets', ...fault });
  await environment.queueTicket();
  return renderTicketDetail(environment);
}

describe('a server ticket', () => {
  test('shows its weights and fields', async () => {
    const fields = { material: 'Flex base', pickupText: 'North pit', note: 'Wet load' };

    await renderServerTicket({ grossTons: 35.75, tareTons: 13.6505, netTons: 22.0995, ...fields });

    for (const text of ['35.75', '13.6505', '22.0995', ...Object.values(fields)]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('tells a zero weight from a missing one', async () => {
    await renderServerTicket({ netTons: 0 });

    expect(screen.getByText('0.00')).toBeVisible();
    expect(screen.getAllByText('Not entered')).toHaveLength(2);
  });

  test.each([
    ['submitted', 'Dispatch has this ticket'],
    ['approved', 'Approved by dispatch'],
  ])('that is %s can be corrected, but not edited or deleted', async (status, expectedNotice) => {
    await renderServerTicket({ status });

    expect(screen.getByText(expectedNotice)).toBeVisible();
    expect(queryButton('Send a correction')).toBeVisible();
    expect(queryButton(/^(Edit|Delete)$/)).toBeNull();
  });

  test('that is rejected shows the reason', async () => {
    await renderServerTicket({ status: 'rejected', rejectReason: 'Net weight is cut off.' });

    expect(screen.getByText('Rejected by dispatch')).toBeVisible();
    expect(screen.getByText('Net weight is cut off.')).toBeVisible();
  });

  test('opens a prefilled form on Correct and resend', async () => {
    const { press } = await renderServerTicket({ status: 'rejected', ticketNumber: '447902' });

    await press('Correct and resend');

    expect(screen.getByLabelText('Ticket number')).toHaveDisplayValue('447902');
  });

  test('that is digital shows the signature', async () => {
    await renderServerTicket({ digital: true, signatureName: 'Marco A. Ortega', photoKeys: [] });

    expect(screen.getByText('Marco A. Ortega')).toBeVisible();
    expect(queryButton(/Enlarge photo/)).toBeNull();
  });

  test('links to its load', async () => {
    const environment = createEnvironment();
    environment.backend.addTicket({ loadId: environment.backend.assignLoad().id });
    const { press } = await renderTicketDetail(environment);

    await press(/L-2041/, 'link');

    expect(screen.getByRole('heading', { name: 'Load L-2041' })).toBeVisible();
  });

  test('is in Spanish on a Spanish device', async () => {
    setDeviceLocale('es-US');

    await renderServerTicket({ status: 'rejected' });

    expect(queryButton('Corregir y reenviar')).toBeVisible();
  });
});

describe('a corrected ticket', () => {
  async function renderOriginal() {
    const environment = createEnvironment();
    const original = environment.backend.addTicket({ ticketNumber: 'OLD-1', status: 'rejected' });
    await environment.launch();
    await environment.setOnline(false);
    await environment.queueTicket({ correctsTicketId: original.id, ticketNumber: 'NEW-1' });
    return renderTicketDetail(environment, /^Ticket OLD-1/);
  }

  test('cannot be corrected a second time', async () => {
    await renderOriginal();

    expect(queryButton('Correct and resend')).toBeNull();
  });

  test('links to its correction and back', async () => {
    const { press } = await renderOriginal();

    await press(/View correction/);
    expect(screen.getByRole('heading', { name: 'Ticket NEW-1' })).toBeVisible();
    await press(/View original/);

    expect(screen.getByRole('heading', { name: 'Ticket OLD-1' })).toBeVisible();
  });
});

describe('a queued ticket', () => {
  test('offline, waits for signal', async () => {
    await renderOfflineTicket();

    expect(screen.getByText('It goes to dispatch as soon as you have signal.')).toBeVisible();
  });

  test('shows the time of the next attempt', async () => {
    const { advanceTime } = await renderTicketAfterFault({ type: 'fail' });

    await advanceTime(30_000);

    expect(screen.getByText(/Next try at 9:31\sAM/)).toBeVisible();
  });

  test('is sent at once on Retry now', async () => {
    const { press } = await renderTicketAfterFault({ type: 'fail', count: 1 });

    await press('Retry now');

    expect(screen.getByText('Dispatch has this ticket')).toBeVisible();
  });

  test('acknowledges Retry now without signal', async () => {
    const { press } = await renderOfflineTicket();

    await press('Retry now');

    expect(screen.getByRole('alert', { name: /Trying to send/ })).toBeVisible();
  });

  test('opens its form on Edit', async () => {
    const { press } = await renderOfflineTicket();

    await press('Edit');

    expect(screen.getByLabelText('Ticket number')).toHaveDisplayValue('T-100');
  });

  test('keeps all actions with large text', async () => {
    setWindowSize({ ...PHONE_SIZE, fontScale: 2 });

    await renderOfflineTicket();

    expect(screen.getAllByRole('button', { name: /^(Delete|Edit|Retry now)$/ })).toHaveLength(3);
  });
});

describe('Delete', () => {
  test('removes the ticket after the confirmation and returns to History', async () => {
    const { press } = await renderOfflineTicket();

    await press('Delete');
    await press('Delete ticket');

    expect(screen.getByText('No tickets yet.')).toBeVisible();
  });

  test('keeps the ticket on Cancel', async () => {
    const { press, getTicket, ticketId } = await renderOfflineTicket();

    await press('Delete');
    await press('Cancel');

    expect(getTicket(ticketId).status).toBe('queued');
  });

  test('reports a storage failure and can be repeated', async () => {
    const { press, device } = await renderOfflineTicket();
    device.injectFault({ operation: 'keyValueStorage.setItem' });

    await press('Delete');
    await press('Delete ticket');

    expect(screen.getByRole('alert', { name: /Could not save/ })).toBeVisible();
    expect(queryButton('Delete')).toBeEnabled();
  });

  test('closes its confirmation when the ticket reaches dispatch', async () => {
    const { press, setOnline } = await renderOfflineTicket();
    await press('Delete');

    await setOnline(true);

    expect(queryButton('Delete ticket')).toBeNull();
  });
});

test('an uploading ticket shows its progress and no action', async () => {
  await renderTicketAfterFault({ type: 'stall', route: 'POST /tickets/:id/photos' });

  expect(screen.getByText('Photo 1 of 1')).toBeVisible();
  expect(queryButton(/^(Edit|Delete|Retry now)$/)).toBeNull();
});

describe('a failed ticket', () => {
  const refusal = { type: 'fail', status: 422, code: 'validation_failed', count: 1 };

  test('shows the reason without its code', async () => {
    await renderTicketAfterFault(refusal);

    expect(screen.getByText(/Some details were not accepted/)).toBeVisible();
  });

  test('is sent again on Retry now', async () => {
    const { press, backend } = await renderTicketAfterFault(refusal);

    await press('Retry now');

    expect(backend.getTickets()).toHaveLength(1);
  });

  test('with an unreadable record shows its photo and offers Edit, not Retry now', async () => {
    const environment = await launchOffline();
    const ticketId = await environment.queueTicket();
    const { storedValues } = environment.device;
    storedValues.set(
      [...storedValues.keys()].find((key) => key.includes(ticketId)),
      '{"truncated',
    );
    await environment.launch();

    await renderTicketDetail(environment, /^Unreadable ticket/);

    expect(queryButton('Enlarge photo 1 of 1')).toBeVisible();
    expect(queryButton('Edit')).toBeVisible();
    expect(queryButton('Retry now')).toBeNull();
  });
});

describe('a ticket outside the cache', () => {
  async function tapTicketNotification({ perform, advanceTime, device, driver }, ticketId) {
    await perform(() => device.tapNotification({ data: { driverId: driver.id, ticketId } }));
    await advanceTime();
  }

  /** Stalls the sync, so that only a request for the ticket itself can bring it. */
  async function openUnsyncedTicket(beforeTap) {
    const app = await renderApp();
    app.backend.injectFault({ type: 'stall', route: 'GET /tickets' });
    const ticket = app.backend.addTicket({ ticketNumber: 'OLD-7' });
    await beforeTap?.(app);
    await tapTicketNotification(app, ticket.id);
    return app;
  }

  test('is fetched', async () => {
    await openUnsyncedTicket();

    expect(screen.getByRole('heading', { name: 'Ticket OLD-7' })).toBeVisible();
  });

  test('offline, is fetched after the reconnect', async () => {
    const { setOnline, advanceTime } = await openUnsyncedTicket((app) => app.setOnline(false));
    expect(screen.getByText('Ticket not saved on this device')).toBeVisible();

    await setOnline(true);
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Ticket OLD-7' })).toBeVisible();
  });

  test('is fetched again on Try again', async () => {
    const { press } = await openUnsyncedTicket(({ backend }) =>
      backend.injectFault({ type: 'fail', route: 'GET /tickets/:id', count: 1 }),
    );

    await press('Try again');

    expect(screen.getByRole('heading', { name: 'Ticket OLD-7' })).toBeVisible();
  });

  test('is reported as not found when the server lacks it too', async () => {
    await tapTicketNotification(await renderApp(), UNKNOWN_TICKET_ID);

    expect(screen.getByText('Ticket not found')).toBeVisible();
  });
});
