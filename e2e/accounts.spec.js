import { DRIVERS } from '../dev/seed/seedData';
import { expect, test } from './support/fixtures';

test("on a shared tablet, the next driver neither sees nor sends the first one's ticket", async ({
  app,
  company,
  device,
  driver,
  page,
}) => {
  const nextDriver = await company.addDriver(DRIVERS.withoutLoads);
  await page.setViewportSize({ width: 1180, height: 820 });
  await company.assignLoad(driver);
  await app.signIn(driver);
  await expect(app.getLoadCard('L-2041')).toBeVisible();
  await device.goOffline();
  await app.captureUnscheduledTicket({ ticketNumber: 'FIRST-1' });
  await app.signOut('keep');
  await device.goOnline();

  await app.signIn(nextDriver);
  await expect(app.getText('No loads assigned.')).toBeVisible();
  // The queue uploads oldest first, so a leaked ticket would arrive before this one.
  await app.captureUnscheduledTicket({ ticketNumber: 'NEXT-1' });
  await app.openTab('history');
  await expect(app.getTicketRows()).toHaveText([/NEXT-1.*Submitted/]);
  expect(await company.dispatch.listTickets()).toMatchObject([{ ticketNumber: 'NEXT-1' }]);

  await app.signOut();
  await app.signIn(driver);
  await expect
    .poll(() => company.dispatch.listTickets({ driverId: driver.id }))
    .toMatchObject([{ ticketNumber: 'FIRST-1' }]);
});

test('a driver resets the password with the code from the mail', async ({
  app,
  company,
  driver,
}) => {
  const findCode = () =>
    company
      .listMail(driver)
      .map((mail) => mail.text.match(/\b\d{6}\b/)?.[0])
      .find(Boolean);
  await app.pressButton('Forgot password?');
  await app.getInput('Company code').fill(driver.companyCode);
  await app.getInput('Username or e-mail').fill(driver.username);
  await app.pressButton('Send code');
  await expect.poll(findCode).toBeDefined();

  await app.getInput('Code').fill(findCode());
  await app.getInput('New password').fill('limestone-57');
  await app.pressButton('Save password');

  await expect(app.getAlert('Password changed')).toBeVisible();
  await app.signIn({ ...driver, password: 'limestone-57' });
});

test('a deactivated driver is sent to Sign In at once', async ({
  app,
  company,
  device,
  driver,
}) => {
  device.expectRequestFailure(/401/);
  await app.signIn(driver);
  await expect(app.getText('No loads assigned.')).toBeVisible();

  await company.runDispatcher('deactivate', driver.username);

  await expect(app.getText('Contact your dispatcher')).toBeVisible();
  await expect(app.getButton('Sign In')).toBeVisible();
});
