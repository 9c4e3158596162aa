import { expect, test } from './support/fixtures';

test.beforeEach(({ app, driver }) => app.signIn(driver));

test('a digital ticket is offered and accepted only once it is enabled', async ({
  app,
  company,
  page,
}) => {
  const digitalSwitch = page.getByRole('switch', { name: 'Digital Ticket' });
  await app.openTab('newTicket');
  await app.takePhotos(1);
  await expect(app.getInput('Ticket number')).toBeVisible();
  await expect(digitalSwitch).toBeHidden();

  await company.runDispatcher('digital', 'on');
  await digitalSwitch.click();
  await app.pressButton('Remove photo 1');
  await app.pressButton('Remove photo');
  await page.getByRole('checkbox', { name: 'I confirm' }).click();
  await app.fillTicketForm({ ticketNumber: 'D-1', signatureName: 'Marisol Ortega' });
  await app.submitTicketForm();

  await expect
    .poll(() => company.dispatch.listTickets())
    .toMatchObject([{ digital: true, signatureName: 'Marisol Ortega', photoKeys: [] }]);
});

test('a tare above the gross blocks Submit', async ({ app }) => {
  await app.openTab('newTicket');
  await app.takePhotos(1);

  await app.fillTicketForm({ ticketNumber: 'T-100', gross: '30', tare: '40' });
  await app.pressButton('Submit');

  await expect(app.getText('Tare cannot be more than gross.')).toBeVisible();
  await expect(app.getButton('Submit')).toBeVisible();
});

test('gross 30 and tare 12 show a net of 18', async ({ app, page }) => {
  await app.openTab('newTicket');
  await app.takePhotos(1);

  await app.fillTicketForm({ gross: '30', tare: '12' });

  await expect(page.getByLabel(/^Net: 18(\.00)? tons/)).toContainText('18');
});

test('New Ticket creates an unscheduled record', async ({ app, company }) => {
  await app.captureUnscheduledTicket({ ticketNumber: 'U-7', pickupText: 'Wolf Ranch stockpile' });

  await expect
    .poll(() => company.dispatch.listTickets())
    .toMatchObject([{ kind: 'unscheduled', loadId: null, pickupText: 'Wolf Ranch stockpile' }]);
});

test('a draft and its photo come back after a kill', async ({ app, company, device }) => {
  await app.openTab('newTicket');
  await app.takePhotos(1);
  await app.fillTicketForm({ ticketNumber: 'U-7' });

  await device.launchApp();
  await app.pressButton(/^Unfinished ticket/);
  await app.submitTicketForm();

  await expect
    .poll(() => company.dispatch.listTickets())
    .toMatchObject([{ ticketNumber: 'U-7', photoKeys: [expect.any(String)] }]);
});

test('a PNG from the library reaches dispatch as a JPEG', async ({ app, company, page }) => {
  await app.openTab('newTicket');
  const fileChooserOpened = page.waitForEvent('filechooser');
  await app.pressButton('Library');
  await (await fileChooserOpened).setFiles(require.resolve('../assets/icon.png'));
  await expect(app.getText('1 of 5')).toBeVisible();

  await app.pressButton('Next');
  await app.fillTicketForm({ ticketNumber: 'U-7' });
  await app.submitTicketForm();

  // The server completes a ticket only once its photo decodes as a JPEG.
  await expect.poll(() => company.dispatch.listTickets()).toMatchObject([{ status: 'submitted' }]);
});
