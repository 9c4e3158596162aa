import { expect, test } from './support/fixtures';

async function addRejectedTicket(company, driver, { rejectReason, ...fields }) {
  const ticket = await company.addTicket(driver, fields);
  return company.dispatch.rejectTicket(ticket.id, rejectReason);
}

test('the Rejected filter lists only rejected tickets, with their reasons', async ({
  app,
  company,
  device,
  driver,
  page,
}) => {
  await company.addTicket(driver, { ticketNumber: 'S-1' });
  const approvedTicket = await company.addTicket(driver, { ticketNumber: 'A-1' });
  await company.dispatch.approveTicket(approvedTicket.id);
  await addRejectedTicket(company, driver, { ticketNumber: 'R-1', rejectReason: 'Blurry photo.' });
  await addRejectedTicket(company, driver, { ticketNumber: 'R-2', rejectReason: 'Wrong truck.' });
  await app.signIn(driver);
  await app.openTab('history');
  await expect(app.getTicketRows()).toHaveCount(4);
  await device.goOffline();
  await app.captureUnscheduledTicket({ ticketNumber: 'Q-1' });
  await expect(app.getTicketRows()).toHaveCount(5);

  await page.getByRole('radio', { name: 'Rejected' }).click();

  await expect(app.getTicketRows()).toHaveText([
    /R-2.*Rejected.*Wrong truck\./,
    /R-1.*Rejected.*Blurry photo\./,
  ]);
});

test("a correction of a rejected ticket carries the new weight and the original's photo", async ({
  app,
  company,
  driver,
}) => {
  const original = await addRejectedTicket(company, driver, {
    ticketNumber: '447902',
    grossTons: 35.75,
    tareTons: 13.65,
    rejectReason: 'The gross is mistyped.',
  });
  await app.signIn(driver);
  await app.openTicket('447902');

  await app.pressButton('Correct and resend');
  await expect(app.getButton('Enlarge photo 1')).toBeVisible();
  await app.fillTicketForm({ gross: '36.23' });
  await app.submitTicketForm();

  const listSubmitted = () => company.dispatch.listTickets({ status: 'submitted' });
  await expect
    .poll(listSubmitted)
    .toMatchObject([{ ticketNumber: '447902', netTons: 22.58, correctsTicketId: original.id }]);
  const [correction] = await listSubmitted();
  const [originalPhoto, correctionPhoto] = await Promise.all(
    [original, correction].map(({ id, photoKeys }) =>
      company.dispatch.getTicketPhoto(id, photoKeys[0]),
    ),
  );
  expect(correctionPhoto.equals(originalPhoto)).toBe(true);
});
