import dayjs from 'dayjs';

import { expect, test } from './support/fixtures';

const LOAD_NUMBERS = Array.from({ length: 12 }, (_, index) => `L-${101 + index}`);
const CANCELLED_LOAD_NUMBER = 'L-108';
const TARE_POUNDS = '27300';

/** The ticket of load L-101 is T-101, with a net of 20.01 tons; that of L-112 has 20.12. */
function getScaleTicket(loadNumber) {
  const sequenceNumber = LOAD_NUMBERS.indexOf(loadNumber) + 1;
  return {
    ticketNumber: loadNumber.replace('L', 'T'),
    grossPounds: 67300 + 20 * sequenceNumber,
    netTons: (2000 + sequenceNumber) / 100,
  };
}

// The device's clock shows about noon, so that today's totals never roll over during the test.
const hoursAfterNoon = new Date().getUTCHours() - 12;
test.use({ timezoneId: `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}` });

test('a whole shift leaves dispatch with each haul exactly once', async ({
  app,
  company,
  device,
  driver,
}) => {
  test.slow();
  const { dispatch } = company;

  async function haulLoad(loadNumber, { gross } = {}) {
    const { ticketNumber, grossPounds } = getScaleTicket(loadNumber);
    await app.getLoadCard(loadNumber).click();
    await app.pressButton('Mark Loaded');
    await expect(app.getAlert('Marked loaded')).toBeVisible();
    await app.pressButton('Capture Ticket');
    await app.takePhotos(1);
    await app.fillTicketForm({ ticketNumber, gross: gross ?? String(grossPounds) });
    await app.getInput('Gross').press('Enter');
    if (loadNumber === LOAD_NUMBERS[0]) {
      await app.fillTicketForm({ tare: TARE_POUNDS });
    } else {
      await app.pressButton('Use last tare: 13.65 tons');
    }
    await app.submitTicketForm();
    await app.pressButton('Mark Delivered');
    await expect(app.getAlert('Marked delivered')).toBeVisible();
    await app.pressButton('Back');
  }

  await device.denyNotifications();
  for (const [index, loadNumber] of LOAD_NUMBERS.entries()) {
    const scheduledAt = dayjs().add(index, 'minute');
    await company.assignLoad(driver, { loadNumber, scheduledAt });
  }
  await app.signIn(driver);

  await test.step('three loads, the second with a mistyped gross', async () => {
    await haulLoad('L-101');
    await haulLoad('L-102', { gross: '76340' });
    await haulLoad('L-103');
    await expect.poll(() => dispatch.listTickets()).toHaveLength(3);
  });

  await test.step('four loads and a restart without signal', async () => {
    await device.goOffline();
    await haulLoad('L-104');
    await haulLoad('L-105');
    await device.launchApp();
    await expect(app.getText('Showing saved loads')).toBeVisible();
    await haulLoad('L-106');
    await haulLoad('L-107');
    await expect(app.getTab('history')).toHaveAccessibleName('History, 4 tickets not sent');
  });

  await test.step('the signal returns, with a cancellation and a rejection', async () => {
    await company.runDispatcher('cancel', CANCELLED_LOAD_NUMBER, '--reason', 'Paver is down.');
    const mistyped = (await dispatch.listTickets()).find((item) => item.ticketNumber === 'T-102');
    await dispatch.rejectTicket(mistyped.id, 'The gross differs from the photo.');
    await app.getLoadCard(CANCELLED_LOAD_NUMBER).click();
    // The open load requests its route estimate before the sync reports the cancellation.
    device.expectRequestFailure(/status of 410/);
    await device.goOnline();
    await expect(app.getAlert('Cancelled by dispatch')).toContainText('Paver is down.');
    await app.pressButton('Back');
  });

  await test.step('the rejected ticket is corrected from its notification', async () => {
    await app.pressButton(/^Notifications/);
    await app.pressButton(/Ticket T-102 rejected/);
    await app.pressButton('Correct and resend');
    await expect(app.getButton('Enlarge photo 1')).toBeVisible();
    await app.fillTicketForm({ gross: String(getScaleTicket('L-102').grossPounds) });
    await app.submitTicketForm();
    await app.pressButton('Back');
    await app.pressButton('Back');
  });

  await test.step('an unscheduled haul and the last four loads', async () => {
    await app.captureUnscheduledTicket({ ticketNumber: 'U-1', net: '18.5', pickupText: 'Yard' });
    for (const loadNumber of LOAD_NUMBERS.slice(-4)) {
      await haulLoad(loadNumber);
    }
  });

  const hauledLoadNumbers = LOAD_NUMBERS.filter((number) => number !== CANCELLED_LOAD_NUMBER);
  const expectedTickets = hauledLoadNumbers.map((loadNumber) => {
    const { ticketNumber, netTons } = getScaleTicket(loadNumber);
    return `${ticketNumber} ${loadNumber} submitted ${netTons}`;
  });
  expectedTickets.push('T-102 L-102 rejected 24.52', 'U-1 null submitted 18.5');
  const listTicketSummaries = async () =>
    (await dispatch.listTickets())
      .map((item) => `${item.ticketNumber} ${item.loadNumber} ${item.status} ${item.netTons}`)
      .sort();
  await expect.poll(listTicketSummaries).toEqual(expectedTickets.sort());
  await expect.poll(() => dispatch.listLoads({ status: 'delivered' })).toHaveLength(11);

  await expect(app.getText('11 of 11')).toBeVisible();
  await app.openTab('history');
  await expect(app.getText('12 tickets · 239.20 tons')).toBeVisible();
});
