import dayjs from 'dayjs';

import { createTextPattern } from './tourContext';

const LONG_NOTE =
  'Enter from the frontage road, not from the highway ramp, which is closed until Thursday. ' +
  'Hard hat, vest and chocks are required. Wait at the cones until the spotter waves you in, ' +
  'dump on the north pile, and have the foreman sign the ticket before you leave.';

const LONG_DRIVER = {
  username: 'm.villanueva',
  displayName: 'María de los Ángeles Villanueva-Castellanos',
  truckNumber: 'QUAD-AXLE-20417',
};

const LONG_LOAD = {
  loadNumber: 'TXDOT-0337-02-051-118',
  jobName: 'Williamson County Southeast Loop, Segment 2, bridge approaches and drainage',
  material: 'Type A Grade 1-2 crushed limestone flexible base, cement treated',
  quantity: 12500.5,
  pickup: {
    name: 'Consolidated Aggregates of Central Texas, North Plant, Scale House 3',
    address: '14100 North Farm-to-Market Road 1431, Building C, Cedar Park, TX 78613-4417',
    lat: 30.53,
    lng: -97.82,
  },
  delivery: {
    name: 'Southeast Loop Segment 2, laydown yard behind the water treatment plant',
    address: 'County Road 3349 at the Union Pacific crossing, Taylor, TX 76574',
    lat: 32.78,
    lng: -96.8,
  },
  dispatchNote: LONG_NOTE,
  contactNote: 'Ask for Bartholomew Okonkwo-Fitzgerald, the night superintendent',
};

const MINIMAL_LOAD = {
  loadNumber: '7',
  jobName: 'Yard',
  material: 'Sand',
  pickup: { name: 'Pit', address: '1 Pit Rd' },
  delivery: { name: 'Yard', address: '2 Yard Rd' },
  contactNote: undefined,
  contactPhone: undefined,
};

const LOAD_COUNT = 200;
// One more than a page.
const TICKET_COUNT = 101;
const LONG_TICKET_NUMBER = 'CACT-NORTH-2027-01-0000448251X';

export async function tourLongContent({ app, text, company, visit }) {
  const driver = await company.addDriver(LONG_DRIVER);
  const load = await company.assignLoad(driver, LONG_LOAD);
  const ticket = await company.addTicket(driver, {
    loadId: load.id,
    ticketNumber: LONG_TICKET_NUMBER,
    material: load.material,
    grossTons: 136.2345,
    tareTons: 13.6505,
    note: LONG_NOTE,
  });
  await company.dispatch.rejectTicket(ticket.id, LONG_NOTE);
  const title = 'The frontage road entrance changes for every truck from tomorrow morning';
  await company.dispatch.sendMessage({ driverId: driver.id, title, body: LONG_NOTE });

  await app.signIn(driver);
  await visit('loads', app.getText(load.loadNumber));
  await app.openLoad(load.loadNumber);
  await visit('load-detail', app.getText(createTextPattern(text.loads.route.estimate)));
  await visit('load-detail-end', app.getTicketRows());
  await app.pressButton(text.loads.navigate.title);
  await visit('navigate-sheet', app.getText(text.loads.navigate.toPickup));
  await app.pressButton(text.common.cancel);
  await app.closeDetail();
  await app.openNotifications();
  await visit('notifications', app.getText(title));
  await app.pressButton(text.common.back);
  await app.openTab('settings');
  await visit('settings', app.getText(driver.displayName));

  await app.openTab('history');
  await visit('history', app.getTicketRows());
  await app.openTicket(LONG_TICKET_NUMBER);
  await visit('ticket-detail', app.getText(text.tickets.notice.rejectedTitle));
  await visit('ticket-detail-end', app.getText(text.tickets.detail.reviewed));
  await app.pressButton(text.tickets.action.correct);
  await visit('form', app.getInput(text.capture.fields.ticketNumber));
  await visit('form-end', app.getInput(text.capture.fields.note));
}

/** The driver, the first load and the tickets have no optional field. */
export async function tourLongLists({ app, text, company, device, visit }) {
  const driver = await company.addDriver({ username: 'al', displayName: 'Al' });
  await company.assignLoad(driver, { ...MINIMAL_LOAD, scheduledAt: dayjs().startOf('day') });
  for (let loadIndex = 1; loadIndex < LOAD_COUNT; loadIndex += 1) {
    const scheduledAt = dayjs().add(loadIndex, 'hour');
    await company.assignLoad(driver, { loadNumber: `L-${3000 + loadIndex}`, scheduledAt });
  }
  for (let ticketIndex = 0; ticketIndex < TICKET_COUNT; ticketIndex += 1) {
    const capturedAt = dayjs().subtract(ticketIndex * 3, 'hour');
    await company.addTicket(driver, { ticketNumber: `${9000 - ticketIndex}`, capturedAt });
  }

  await app.signIn(driver);
  await visit('loads', app.getText(MINIMAL_LOAD.material));
  await app.getLoadCard(`${text.loads.load} 7`).click();
  await visit('load-minimal', app.getText(text.loads.route.unavailable));
  await app.closeDetail();
  await app.scrollListUntilVisible('load-list', app.getLoadCard('L-3199'));
  await visit('loads-end', app.getLoadCard('L-3199'));

  await app.openTicket('9000');
  await visit('ticket-minimal', app.getText(text.tickets.detail.noWeight));
  await app.closeDetail();
  await device.goOffline();
  await app.scrollListUntilVisible('history-list', app.getTicketRows('8901'));
  await visit('history-older-offline', app.getText(text.tickets.history.olderOffline));
}
