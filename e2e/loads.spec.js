import { expect, test } from './support/fixtures';

test('an assigned load replaces the empty message', async ({ app, company, driver }) => {
  await app.signIn(driver);
  await expect(app.getText('No loads assigned.')).toBeVisible();

  await company.runDispatcher('assign', driver.username, 'L-2041');

  await expect(app.getLoadCard('L-2041')).toBeVisible();
  await expect(app.getText('No loads assigned.')).toBeHidden();
});

test('Pickup → Delivery opens maps with both sites', async ({ app, company, device, driver }) => {
  await company.assignLoad(driver, {
    pickup: { name: 'Quarry', address: '1 Quarry Rd', lat: 30.6021, lng: -97.7003 },
    delivery: { name: 'Gate B', address: '2 Hwy 29', lat: 30.6649, lng: -97.8876 },
  });
  await app.signIn(driver);
  await app.openLoad('L-2041');
  const listOpenedUrls = await device.recordOpenedUrls();

  await app.pressButton('Navigate');
  await app.pressButton(/^Pickup → Delivery/);

  await expect.poll(listOpenedUrls).toHaveLength(1);
  const { searchParams } = new URL((await listOpenedUrls())[0]);
  expect(searchParams.get('origin')).toBe('30.6021,-97.7003');
  expect(searchParams.get('destination')).toBe('30.6649,-97.8876');
});

test('a status change made offline reaches dispatch after a restart', async ({
  app,
  company,
  device,
  driver,
}) => {
  await company.assignLoad(driver);
  await app.signIn(driver);
  await app.openLoad('L-2041');
  await device.goOffline();
  await app.pressButton('Mark Loaded');
  await expect(app.getText('Waiting to sync')).toBeVisible();

  await device.launchApp();
  await expect(app.getText('Showing saved loads')).toBeVisible();
  await device.goOnline();

  await expect.poll(() => company.dispatch.listLoads()).toMatchObject([{ status: 'loaded' }]);
});

test('a load that is cancelled while open hides capture', async ({ app, company, driver }) => {
  await company.assignLoad(driver);
  await app.signIn(driver);
  await app.openLoad('L-2041');
  await expect(app.getButton('Capture Ticket')).toBeVisible();

  await company.runDispatcher('cancel', 'L-2041', '--reason', 'Rain delay.');

  await expect(app.getText('Cancelled by dispatch')).toBeVisible();
  await expect(app.getButton('Capture Ticket')).toBeHidden();
});
