import { screen } from '@testing-library/react-native';

import { launchEnvironment, launchOffline } from '../../../../test/environment';
import { renderTicketDetail } from '../../../../test/ticketScreens';

describe('the duplicate question', () => {
  async function renderDuplicate() {
    const environment = await launchEnvironment();
    const { id: loadId } = environment.backend.assignLoad();
    environment.backend.addTicket({ ticketNumber: 'T-100', loadId });
    await environment.advanceTime();
    await environment.queueTicket({ ticketNumber: 'T-100', loadId });
    return renderTicketDetail(environment, /Needs your answer/);
  }

  test('names the ticket that dispatch has', async () => {
    await renderDuplicate();

    expect(
      screen.getByText(/Another ticket T-100 was already sent or started for this load/),
    ).toBeVisible();
  });

  test('submits the ticket on Send anyway', async () => {
    const { press, backend } = await renderDuplicate();

    await press('Send anyway');

    expect(backend.getTickets()).toHaveLength(2);
  });
});

describe('the edit conflict', () => {
  /** The final response for 20 tons is lost, and the driver then edits the weight to 21. */
  async function renderConflict() {
    const environment = await launchEnvironment();
    const route = 'POST /tickets/:id/photos';
    environment.backend.injectFault({ type: 'dropResponse', route, count: 1 });
    const ticketId = await environment.queueTicket({ netTons: 20 });
    await environment.editTicket(ticketId, { netTons: 21 });
    return renderTicketDetail(environment, /Dispatch has the earlier version/);
  }

  test('shows the new ticket after Send as correction', async () => {
    const { press } = await renderConflict();

    await press('Send as correction');

    expect(screen.getByText('This ticket is a correction')).toBeVisible();
    expect(screen.getByText('21.00')).toBeVisible();
  });

  test("shows dispatch's version after Discard changes", async () => {
    const { press } = await renderConflict();

    await press('Discard changes');
    await press('Yes, discard');

    expect(screen.getByText('20.00')).toBeVisible();
  });
});

test('an unfinished edit reopens with the typed values', async () => {
  const environment = await launchOffline();
  const editTicketId = await environment.queueTicket();
  await environment.fillDraft({ editTicketId }, { ticketNumber: 'T-101' });
  await environment.launch();
  const { press } = await renderTicketDetail(environment, /Edit not finished/);

  await press('Finish editing');

  expect(screen.getByLabelText('Ticket number')).toHaveDisplayValue('T-101');
});
