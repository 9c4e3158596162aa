import { fireEvent, screen } from '@testing-library/react-native';

import { setDeviceLocale } from '../../../test/deviceSettings';
import { createEnvironment } from '../../../test/environment';
import { renderApp } from '../../../test/renderApp';

/** `arrange(backend)` runs before the launch. */
async function renderNotifications(arrange) {
  const environment = createEnvironment();
  arrange?.(environment.backend);
  const app = await renderApp(environment);
  await app.press(/^Notifica/);
  return app;
}

const queryUnreadRows = () => screen.queryAllByRole('button', { name: /^Unread/ });

test('shows a skeleton until the first sync', async () => {
  await renderNotifications((backend) =>
    backend.injectFault({ type: 'stall', route: 'GET /messages' }),
  );

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('shows the empty message', async () => {
  await renderNotifications();

  expect(screen.getByText('No notifications yet')).toBeVisible();
});

test('reports a failed first sync', async () => {
  await renderNotifications((backend) =>
    backend.injectFault({ type: 'fail', route: 'GET /messages' }),
  );

  expect(screen.getByText('Could not get notifications')).toBeVisible();
});

test('lists the newest message first', async () => {
  await renderNotifications((backend) => {
    backend.sendMessage({ title: 'Notice one' });
    backend.sendMessage({ title: 'Notice two' });
  });

  const titles = screen.getAllByText(/^Notice /).map((text) => text.props.children);

  expect(titles).toEqual(['Notice two', 'Notice one']);
});

test('marks only the pressed message as read', async () => {
  const { press } = await renderNotifications((backend) => {
    backend.sendMessage({ title: 'Gate change' });
    backend.sendMessage({ title: 'Scale closed' });
  });

  await press(/Gate change/);

  expect(queryUnreadRows()).toEqual([screen.getByRole('button', { name: /Scale closed/ })]);
});

test('marks all messages as read, also offline', async () => {
  const { press, setOnline } = await renderNotifications((backend) => {
    backend.sendMessage();
    backend.sendMessage();
  });
  await setOnline(false);

  await press('Mark all read');

  expect(queryUnreadRows()).toEqual([]);
});

test('offers no action for a read message without a link', async () => {
  await renderNotifications((backend) => backend.sendMessage({ title: 'Gate change', read: true }));

  expect(screen.getByText('Gate change')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Gate change|Mark all read/ })).toBeNull();
});

test('opens the linked load', async () => {
  const { press } = await renderNotifications((backend) =>
    backend.sendMessage({ title: 'Gate change', loadId: backend.assignLoad().id }),
  );

  await press(/Gate change/);

  expect(screen.getByRole('heading', { name: 'Load L-2041' })).toBeVisible();
});

test('opens the rejected ticket rather than its load', async () => {
  const { press } = await renderNotifications((backend) => {
    const { id: loadId } = backend.assignLoad();
    const { id: ticketId } = backend.addTicket({ loadId, status: 'rejected' });
    const params = { ticketNumber: '448200', reason: 'Blurred photo' };
    backend.sendMessage({ kind: 'ticket_rejected', params, loadId, ticketId });
  });

  await press(/Ticket 448200 rejected/);

  expect(screen.getByRole('heading', { name: 'Ticket 448200' })).toBeVisible();
});

test('notes that the linked load has been cancelled since', async () => {
  const { backend, perform } = await renderNotifications();
  const load = await perform(() => backend.assignLoad());
  await perform(() => backend.sendMessage({ loadId: load.id }));

  await perform(() => backend.cancelLoad(load.id));

  expect(screen.getByText('This load was cancelled')).toBeVisible();
});

test('offline, lists the saved messages under a notice', async () => {
  const { setOnline } = await renderNotifications((backend) =>
    backend.sendMessage({ title: 'Gate change' }),
  );

  await setOnline(false);

  expect(screen.getByText('Showing saved notifications')).toBeVisible();
  expect(screen.getByText('Gate change')).toBeVisible();
});

test('fetches the next page at the end of the list', async () => {
  const { backend, advanceTime } = await renderNotifications((backend) =>
    Array.from({ length: 101 }, () => backend.sendMessage()),
  );

  fireEvent(screen.getByTestId('message-list'), 'endReached');
  await advanceTime();

  expect(backend.getRequests('GET /messages').filter(({ params }) => params.cursor)).toHaveLength(
    1,
  );
});

test('translates an automatic message', async () => {
  setDeviceLocale('es-MX');

  await renderNotifications((backend) =>
    backend.sendMessage({ kind: 'load_cancelled', params: { loadNumber: 'L-2036', reason: null } }),
  );

  expect(screen.getByText('Carga L-2036 cancelada')).toBeVisible();
});
