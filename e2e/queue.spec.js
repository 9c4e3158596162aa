import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, company, driver }) => {
  await company.assignLoad(driver);
  await app.signIn(driver);
  await expect(app.getLoadCard('L-2041')).toBeVisible();
});

test('a ticket queued offline is submitted within a minute of a reconnect', async ({
  app,
  company,
  device,
}) => {
  await device.goOffline();
  await app.captureLoadTicket('L-2041', { photoCount: 2, ticketNumber: 'T-100' });
  await app.openTab('history');
  await app.expectTicketStatus('T-100', 'queued');
  expect(await company.dispatch.listTickets()).toEqual([]);

  await device.goOnline();

  await app.expectTicketStatus('T-100', 'submitted', { timeout: 60_000 });
  const tickets = await company.dispatch.listTickets();
  expect(tickets).toMatchObject([{ ticketNumber: 'T-100', loadNumber: 'L-2041' }]);
  expect(tickets[0].photoKeys).toHaveLength(2);
});

test('an upload that is killed midway is queued again and arrives once', async ({
  app,
  company,
  device,
}) => {
  const photoRequestStarted = device.stallNextPost('/tickets/*/photos');
  await app.captureLoadTicket('L-2041', { ticketNumber: 'T-100' });
  await photoRequestStarted;
  await app.openTab('history');
  await app.expectTicketStatus('T-100', 'uploading');

  // The relaunch is offline, so that the Queued state lasts long enough to be observed.
  await device.killApp();
  await device.goOffline();
  await device.launchApp();
  await app.openTab('history');
  await app.expectTicketStatus('T-100', 'queued');
  await device.goOnline();

  await app.expectTicketStatus('T-100', 'submitted');
  expect(await company.dispatch.listTickets()).toMatchObject([{ ticketNumber: 'T-100' }]);
});

test('a replayed ticket id leaves one record', async ({ app, company, device, page }) => {
  const postedIds = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/tickets')) {
      postedIds.push(request.postDataJSON().id);
    }
  });
  const responseDropped = device.dropNextPostResponse('/tickets');
  await app.captureLoadTicket('L-2041', { ticketNumber: 'T-100' });
  await responseDropped;

  await app.openTicket('T-100');
  await app.pressButton('Retry now');

  await expect(app.getText('Dispatch has this ticket')).toBeVisible();
  const tickets = await company.dispatch.listTickets();
  expect(tickets).toMatchObject([{ status: 'submitted' }]);
  expect(postedIds).toEqual([tickets[0].id, tickets[0].id]);
});

test('a ticket captured offline survives a restart and is approved by the dispatcher', async ({
  app,
  company,
  device,
}) => {
  await device.goOffline();
  await app.captureLoadTicket('L-2041', {
    photoCount: 2,
    ticketNumber: '448213',
    gross: '36.23',
    tare: '13.65',
  });

  await device.launchApp();
  await app.openTab('history');
  await app.expectTicketStatus('448213', 'queued');
  await device.goOnline();
  await app.expectTicketStatus('448213', 'submitted');
  const tickets = await company.runDispatcher('tickets');
  await company.runDispatcher('approve', '448213');

  expect(tickets).toMatchObject([{ ticketNumber: '448213', netTons: 22.58 }]);
  expect(tickets[0].photoKeys).toHaveLength(2);
  await app.expectTicketStatus('448213', 'approved');
});

test('a possible duplicate is sent once the driver confirms it', async ({
  app,
  company,
  device,
  driver,
}) => {
  device.expectRequestFailure(/409/);
  const [load] = await company.dispatch.listLoads();
  await company.addTicket(driver, { ticketNumber: 't-100', loadId: load.id });
  await app.openLoad('L-2041');
  await app.pressButton('Capture Ticket');
  await app.captureTicket({ ticketNumber: 'T-100' });
  await device.getNotification('Ticket T-100 needs your answer').click();

  await app.pressButton('Send anyway');

  await expect.poll(() => company.dispatch.listTickets()).toHaveLength(2);
});
