import { fireEvent, screen } from '@testing-library/react-native';

import { setDeviceLocale, setWindowSize, TABLET_SIZE } from '../../../../test/deviceSettings';
import { createEnvironment, DAY_MS, launchEnvironment } from '../../../../test/environment';
import { getListedTicketNumbers, renderHistory } from '../../../../test/ticketScreens';
import * as themedTextModule from '../../../components/ui/ThemedText';
import { photoProgressed } from '../../../store/queue/slice';

const getTimestampDaysAgo = (dayCount) => new Date(Date.now() - dayCount * DAY_MS).toISOString();

function createEnvironmentWithTickets(...tickets) {
  const environment = createEnvironment();
  tickets.forEach((fields) => environment.backend.addTicket(fields));
  return environment;
}

async function searchFor({ user, press, advanceTime }, text) {
  await press('button', 'Search tickets');
  await user.type(screen.getByLabelText('Ticket or load number'), text);
  await advanceTime(300);
  await advanceTime();
}

afterEach(() => jest.restoreAllMocks());

describe('without tickets', () => {
  test('shows a skeleton until the first sync', async () => {
    const environment = createEnvironment();
    environment.backend.injectFault({ type: 'stall', route: 'GET /tickets' });

    await renderHistory(environment);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('shows the empty message', async () => {
    await renderHistory();

    expect(screen.getByText('No tickets yet.')).toBeVisible();
  });

  test('loads the tickets on Try again after a failed first sync', async () => {
    const environment = createEnvironmentWithTickets({ ticketNumber: 'A-1' });
    environment.backend.injectFault({ type: 'fail', route: 'GET /tickets' });
    const { press, backend } = await renderHistory(environment);
    expect(screen.getByText('Tickets did not load')).toBeVisible();

    backend.clearFaults();
    await press('button', 'Try again');

    expect(getListedTicketNumbers()).toEqual(['A-1']);
  });
});

describe('rows', () => {
  test('show the number, status, load, time and net weight', async () => {
    const environment = createEnvironment();
    const load = environment.backend.assignLoad();
    environment.backend.addTicket({ ticketNumber: '448213', loadId: load.id, netTons: 22.58 });

    await renderHistory(environment);

    expect(screen.getByRole('button', { name: /^Ticket 448213/ })).toHaveAccessibleName(
      /^Ticket 448213, Submitted, L-2041 · 9:30\sAM, 22.58 tons$/,
    );
  });

  test('show an offline ticket as Queued and Unscheduled', async () => {
    const { setOnline, queueTicket } = await renderHistory();

    await setOnline(false);
    await queueTicket({ ticketNumber: 'T-100' });

    expect(screen.getByRole('button', { name: /T-100, Queued, Unscheduled/ })).toBeVisible();
  });

  test('show why a ticket failed', async () => {
    const { backend, queueTicket } = await renderHistory();
    backend.injectFault({
      type: 'fail',
      route: 'POST /tickets',
      status: 422,
      code: 'invalid_photo',
    });

    await queueTicket();

    expect(screen.getByText('A photo is damaged. Replace it with a new one.')).toBeVisible();
  });

  test('mark a ticket that needs an answer', async () => {
    const { queueTicket } = await renderHistory(
      createEnvironmentWithTickets({ ticketNumber: 'T-100' }),
    );

    await queueTicket({ ticketNumber: 'T-100' });

    expect(screen.getByText('Needs your answer: Possible duplicate ticket')).toBeVisible();
  });

  test('mark a corrected ticket', async () => {
    const environment = createEnvironment();
    const correction = environment.backend.addTicket();
    environment.backend.addTicket({ ticketNumber: 'OLD-1', correctedByTicketId: correction.id });

    await renderHistory(environment);

    expect(screen.getByRole('button', { name: /OLD-1.*Has a correction/ })).toBeVisible();
  });

  test('follow a review without a refresh', async () => {
    const environment = createEnvironment();
    const ticket = environment.backend.addTicket({ ticketNumber: 'A-1' });
    const { backend, perform } = await renderHistory(environment);

    await perform(() => backend.approveTicket(ticket.id));

    expect(screen.getByRole('button', { name: /A-1, Approved/ })).toBeVisible();
  });

  test('are in Spanish on a Spanish device', async () => {
    setDeviceLocale('es-MX');

    await renderHistory(createEnvironmentWithTickets({ ticketNumber: 'A-1' }));

    expect(screen.getByRole('button', { name: /A-1, Enviado, No programado/ })).toBeVisible();
  });
});

describe('upload progress', () => {
  async function renderStalledUpload() {
    const environment = createEnvironmentWithTickets({ netTons: 20 }, { netTons: 21 });
    const { backend } = environment;
    const route = 'POST /tickets/:id/photos';
    backend.injectFault({
      type: 'stall',
      route,
      matches: () => backend.getRequests(route).length > 1,
    });
    const app = await renderHistory(environment);
    await app.queueTicket({ photoCount: 3 });
    return app;
  }

  test('names the photo that is being sent', async () => {
    await renderStalledUpload();

    expect(screen.getByText('Photo 2 of 3')).toBeVisible();
  });

  test('renders nothing but the progress of its own row', async () => {
    const renderText = jest.spyOn(themedTextModule, 'ThemedText');
    const { dispatch } = await renderStalledUpload();
    renderText.mockClear();

    await dispatch(photoProgressed(0.9));

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['Photo 2 of 3']);
  });
});

describe('day groups', () => {
  test('total each day separately', async () => {
    const environment = createEnvironmentWithTickets({ netTons: 21.9 }, { netTons: 22.94 });
    environment.backend.addTicket({ netTons: 23.05, capturedAt: getTimestampDaysAgo(3) });

    await renderHistory(environment);

    expect(screen.getByText('2 tickets · 44.84 tons')).toBeVisible();
    expect(screen.getByText('1 ticket · 23.05 tons')).toBeVisible();
  });

  test('exclude rejected and corrected tickets from the total', async () => {
    const environment = createEnvironmentWithTickets({ netTons: 30, status: 'rejected' });
    const correction = environment.backend.addTicket({ netTons: 22.5 });
    environment.backend.addTicket({ netTons: 25.2, correctedByTicketId: correction.id });

    await renderHistory(environment);

    expect(screen.getByText('1 ticket · 22.50 tons')).toBeVisible();
  });

  test('count an approved ticket whose rejected correction the filter hides', async () => {
    const environment = createEnvironment();
    const { id } = environment.backend.addTicket({ netTons: 30, status: 'rejected' });
    environment.backend.addTicket({ netTons: 25.2, status: 'approved', correctedByTicketId: id });
    const { press } = await renderHistory(environment);

    await press('radio', 'Approved');

    expect(screen.getByText('1 ticket · 25.20 tons')).toBeVisible();
  });

  test('rename Today at midnight', async () => {
    const { perform, device } = await renderHistory(createEnvironmentWithTickets({}));

    jest.setSystemTime(Date.now() + DAY_MS);
    await perform(() => device.setActive(true));

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  });
});

describe('filters', () => {
  test('Rejected lists only rejected tickets, with their reasons', async () => {
    const { press } = await renderHistory(
      createEnvironmentWithTickets(
        { ticketNumber: 'A-1', status: 'approved' },
        { ticketNumber: 'R-1', status: 'rejected', rejectReason: 'Net weight is cut off.' },
      ),
    );

    await press('radio', 'Rejected');

    expect(getListedTicketNumbers()).toEqual(['R-1']);
    expect(screen.getByText('Net weight is cut off.')).toBeVisible();
  });

  test('Queued shows its count', async () => {
    const { setOnline, queueTicket } = await renderHistory();
    await setOnline(false);

    await queueTicket({ ticketNumber: 'T-1' });
    await queueTicket({ ticketNumber: 'T-2' });

    expect(screen.getByRole('radio', { name: 'Queued, 2 tickets' })).toBeVisible();
  });

  test('an empty filter leads back to All', async () => {
    const { press } = await renderHistory(createEnvironmentWithTickets({ ticketNumber: 'A-1' }));
    await press('radio', 'Failed');
    expect(screen.getByText('No failed tickets')).toBeVisible();

    await press('button', 'Show all');

    expect(getListedTicketNumbers()).toEqual(['A-1']);
  });
});

describe('search', () => {
  test('matches part of a load number in any case', async () => {
    const environment = createEnvironmentWithTickets({ ticketNumber: 'A-1' });
    const load = environment.backend.assignLoad({ loadNumber: 'L-2033' });
    environment.backend.addTicket({ ticketNumber: 'B-1', loadId: load.id });

    await searchFor(await renderHistory(environment), ' l-20');

    expect(getListedTicketNumbers()).toEqual(['B-1']);
  });

  test('without a match, offers to clear the search', async () => {
    const app = await renderHistory(createEnvironmentWithTickets({ ticketNumber: 'A-1' }));
    await searchFor(app, '999');
    expect(screen.getByText('No match for “999”')).toBeVisible();

    await app.press('button', 'Clear search');

    expect(getListedTicketNumbers()).toEqual(['A-1']);
  });
});

describe('with more tickets than one page', () => {
  const getPageRequests = (backend) =>
    backend.getRequests('GET /tickets').filter(({ params }) => params.cursor);

  async function scrollToEnd({ advanceTime }) {
    fireEvent(screen.getByTestId('history-list'), 'endReached');
    await advanceTime();
  }

  /** 120 tickets of one ton today, and a rejected one 30 days ago. */
  function createLongHistory() {
    const environment = createEnvironmentWithTickets(...Array(120).fill({ netTons: 1 }));
    const capturedAt = getTimestampDaysAgo(30);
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
    await searchFor(await renderHistory(createLongHistory()), 'old-7');

    expect(getListedTicketNumbers()).toEqual(['OLD-7']);
  });

  test('filters older tickets on the server', async () => {
    const { press } = await renderHistory(createLongHistory());

    await press('radio', 'Rejected');

    expect(getListedTicketNumbers()).toEqual(['OLD-7']);
  });

  test('repeats a failed page only on Try again', async () => {
    const app = await renderHistory(createLongHistory());
    app.backend.injectFault({ type: 'fail', route: 'GET /tickets', count: 1 });
    await scrollToEnd(app);
    expect(getPageRequests(app.backend)).toHaveLength(1);

    await app.press('button', 'Try again');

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

    await searchFor(app, 'old-7');

    expect(screen.getByText('Connect to see older tickets.')).toBeVisible();
    expect(screen.queryByText(/No match/)).toBeNull();
  });
});

test('offline, lists the saved tickets under a notice', async () => {
  const { setOnline } = await renderHistory(createEnvironmentWithTickets({ ticketNumber: 'A-1' }));

  await setOnline(false);

  expect(screen.getByText('Showing saved tickets')).toBeVisible();
  expect(getListedTicketNumbers()).toEqual(['A-1']);
});

describe('on a tablet', () => {
  beforeEach(() => setWindowSize(TABLET_SIZE));

  test('shows the pressed ticket beside the list', async () => {
    const environment = createEnvironmentWithTickets({ ticketNumber: 'A-1' });
    environment.backend.addTicket({ ticketNumber: 'B-1', capturedAt: getTimestampDaysAgo(1) });
    const { press } = await renderHistory(environment);

    await press('button', /^Ticket B-1/);

    expect(screen.getByRole('heading', { name: 'Ticket B-1' })).toBeVisible();
    expect(getListedTicketNumbers()).toEqual(['A-1', 'B-1']);
  });

  test('keeps the detail pane on its ticket when a newer one arrives', async () => {
    const app = await renderHistory(createEnvironmentWithTickets({ ticketNumber: 'A-1' }));

    await app.queueTicket({ ticketNumber: 'T-100' });

    expect(screen.getByRole('heading', { name: 'Ticket A-1' })).toBeVisible();
  });

  test('empties the detail pane when the only ticket is deleted', async () => {
    const environment = await launchEnvironment();
    await environment.setOnline(false);
    await environment.queueTicket();
    const { press } = await renderHistory(environment);

    await press('button', 'Delete');
    await press('button', 'Delete ticket');

    expect(screen.getByText('Select a ticket')).toBeVisible();
  });
});
