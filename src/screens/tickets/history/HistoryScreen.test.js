import { screen } from '@testing-library/react-native';

import { setDeviceLocale, setWindowSize, TABLET_SIZE } from '../../../../test/deviceSettings';
import { createEnvironment, DAY_MS, launchOffline } from '../../../../test/environment';
import {
  getListedTicketNumbers,
  renderHistory,
  searchHistory,
} from '../../../../test/ticketScreens';
import * as themedTextModule from '../../../components/ui/ThemedText';
import { photoProgressed } from '../../../store/queue/slice';

const getTimestampDaysAgo = (dayCount) => new Date(Date.now() - dayCount * DAY_MS).toISOString();

function createEnvironmentWithTickets(...tickets) {
  const environment = createEnvironment();
  tickets.forEach((fields) => environment.backend.addTicket(fields));
  return environment;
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
    expect(screen.getByText('Could not get your tickets')).toBeVisible();

    backend.clearFaults();
    await press('Try again');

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

    await press('Approved', 'radio');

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

    await press('Rejected', 'radio');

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
    await press('Failed', 'radio');
    expect(screen.getByText('No failed tickets')).toBeVisible();

    await press('Show all');

    expect(getListedTicketNumbers()).toEqual(['A-1']);
  });
});

describe('search', () => {
  test('matches part of a load number in any case', async () => {
    const environment = createEnvironmentWithTickets({ ticketNumber: 'A-1' });
    const load = environment.backend.assignLoad({ loadNumber: 'L-2033' });
    environment.backend.addTicket({ ticketNumber: 'B-1', loadId: load.id });

    await searchHistory(await renderHistory(environment), ' l-20');

    expect(getListedTicketNumbers()).toEqual(['B-1']);
  });

  test('without a match, offers to clear the search', async () => {
    const app = await renderHistory(createEnvironmentWithTickets({ ticketNumber: 'A-1' }));
    await searchHistory(app, '999');
    expect(screen.getByText('No match for “999”')).toBeVisible();

    await app.press('Clear search');

    expect(getListedTicketNumbers()).toEqual(['A-1']);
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

    await press(/^Ticket B-1/);

    expect(screen.getByRole('heading', { name: 'Ticket B-1' })).toBeVisible();
    expect(getListedTicketNumbers()).toEqual(['A-1', 'B-1']);
  });

  test('keeps the detail pane on its ticket when a newer one arrives', async () => {
    const app = await renderHistory(createEnvironmentWithTickets({ ticketNumber: 'A-1' }));

    await app.queueTicket({ ticketNumber: 'T-100' });

    expect(screen.getByRole('heading', { name: 'Ticket A-1' })).toBeVisible();
  });

  test('empties the detail pane when the only ticket is deleted', async () => {
    const environment = await launchOffline();
    await environment.queueTicket();
    const { press } = await renderHistory(environment);

    await press('Delete');
    await press('Delete ticket');

    expect(screen.getByText('No ticket open')).toBeVisible();
  });
});
