import { expect, test } from './support/fixtures';

const MESSAGE_ARGS = ['Gate change', 'Come in by Gate B.', '--load', 'L-2041'];

test.beforeEach(({ company, driver }) => company.assignLoad(driver));

test('a tap on a dispatch update opens its load, and the list keeps it', async ({
  app,
  company,
  device,
  driver,
}) => {
  await app.signIn(driver);
  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();

  await company.runDispatcher('message', driver.username, ...MESSAGE_ARGS);
  await device.getNotification('Gate change').click();

  await expect(app.getHeading('Load L-2041')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Notifications/);
  await expect(app.getButton(/Gate change/)).toContainText('Come in by Gate B.');
});

test('without notification permission, an update still reaches the list', async ({
  app,
  company,
  device,
  driver,
}) => {
  await device.denyNotifications();
  await app.signIn(driver);
  await app.pressButton('Notifications, 1 unread');

  await company.runDispatcher('message', driver.username, ...MESSAGE_ARGS);

  await expect(app.getButton(/Gate change/)).toContainText('Come in by Gate B.');
});
