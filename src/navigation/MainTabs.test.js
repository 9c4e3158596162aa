import { screen } from '@testing-library/react-native';

import { createEnvironment } from '../../test/environment';
import { renderApp } from '../../test/renderApp';

describe('tab bar', () => {
  test('New Ticket opens capture, and closing it returns to the same tab', async () => {
    const { press } = await renderApp();
    await press('History', 'tab');

    await press('New Ticket', 'tab');
    await press('Close');

    expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
  });

  test('History counts the tickets that are not sent', async () => {
    const { setOnline, queueTicket } = await renderApp();
    await setOnline(false);

    await queueTicket({ ticketNumber: 'T-100' });
    await queueTicket({ ticketNumber: 'T-101' });

    expect(screen.getByRole('tab', { name: 'History, 2 tickets not sent' })).toBeVisible();
  });

  test('History flags a failed ticket', async () => {
    const { backend, queueTicket } = await renderApp();
    backend.injectFault({ type: 'fail', route: 'POST /tickets', status: 422 });

    await queueTicket();

    expect(screen.getByRole('tab', { name: /needs your attention/ })).toBeVisible();
  });
});

describe('notification tap', () => {
  async function tapMessage(createMessageFields) {
    const { backend, device, perform, advanceTime } = await renderApp();
    await perform(() => backend.sendMessage(createMessageFields(backend)), 5000);
    await perform(() => device.tapNotification(device.notifications.displayed[0]));
    await advanceTime();
  }

  test('opens the linked load', async () => {
    await tapMessage((backend) => ({ loadId: backend.assignLoad().id }));

    expect(screen.getByRole('heading', { name: 'Load L-2041' })).toBeVisible();
  });

  test('opens the linked ticket rather than its load', async () => {
    await tapMessage((backend) => {
      const loadId = backend.assignLoad().id;
      return { loadId, ticketId: backend.addTicket({ loadId, ticketNumber: 'T-100' }).id };
    });

    expect(screen.getByRole('heading', { name: 'Ticket T-100' })).toBeVisible();
  });

  test('opens Notifications when nothing is linked', async () => {
    await tapMessage(() => ({}));

    expect(screen.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  });

  test('opens the load on the launch that the tap caused, and not on the next', async () => {
    const environment = createEnvironment();
    const loadId = environment.backend.assignLoad().id;
    environment.device.notifications.launchTapData = { driverId: environment.driver.id, loadId };
    const { relaunch } = await renderApp(environment);
    expect(screen.getByRole('heading', { name: 'Load L-2041' })).toBeVisible();

    await relaunch();

    expect(screen.getByRole('heading', { name: 'Loads' })).toBeVisible();
  });
});
