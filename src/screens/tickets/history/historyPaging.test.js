import { fireEvent, screen } from '@testing-library/react-native';

import { createEnvironment, DAY_MS } from '../../../../test/environment';
import {
  getListedTicketNumbers,
  renderHistory,
  searchHistory,
} from '../../../../test/ticketScreens';

const getPageRequests = (backend) =>
  backend.getRequests('GET /tickets').filter(({ params }) => params.cursor);

async function scrollToEnd({ advanceTime }) {
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await advanceTime();
}

/** 120 tickets of one ton today, and a rejected one 30 days ago. */
function createLongHistory() {
  const environment = createEnvironment();
  Array.from({ length: 120 }, () => environment.backend.addTicket({ netTons: 1 }));
  const capturedAt = new Date(Date.now() - 30 * DAY_MS).toISOString();
  environment.backend.addTicket({ ticketNumber: 'OLD-7', status: 'rejected', capturedAt });
  return environment;
}

test('renders only the first rows', async () => {
  await renderHistory(createLongHistory());

  expect(getListedTicketNumbers().length).toBeLessThan(20);
});

test('fetches no older page before the end of the list', async () => {
  const { backend } = await renderHistory(createLongHistory());

  expect(getPageRequests(backend)).toEqual([]);
});

test('totals a day only once all of its tickets are fetched', async () => {
  const app = await renderHistory(createLongHistory());
  expect(screen.queryByText(/tickets · /)).toBeNull();

  await scrollToEnd(app);

  expect(screen.getByText('120 tickets · 120.00 tons')).toBeVisible();
});

test('searches the server for an older ticket', async () => {
  await searchHistory(await renderHistory(createLongHistory()), 'old-7');

  expect(getListedTicketNumbers()).toEqual(['OLD-7']);
});

test('filters older tickets on the server', async () => {
  const { press } = await renderHistory(createLongHistory());

  await press('Rejected', 'radio');

  expect(getListedTicketNumbers()).toEqual(['OLD-7']);
});

test('repeats a failed page only on Try again', async () => {
  const app = await renderHistory(createLongHistory());
  app.backend.injectFault({ type: 'fail', route: 'GET /tickets', count: 1 });
  await scrollToEnd(app);
  expect(getPageRequests(app.backend)).toHaveLength(1);

  await app.press('Try again');

  expect(screen.getByText('120 tickets · 120.00 tons')).toBeVisible();
});

test('offline, says that older tickets need a connection', async () => {
  const { setOnline } = await renderHistory(createLongHistory());

  await setOnline(false);

  expect(screen.getByText('Connect to see older tickets.')).toBeVisible();
});

test('offline, does not claim that an unfetched ticket has no match', async () => {
  const app = await renderHistory(createLongHistory());
  await app.setOnline(false);

  await searchHistory(app, 'old-7');

  expect(screen.getByText('Connect to see older tickets.')).toBeVisible();
  expect(screen.queryByText(/No match/)).toBeNull();
});
