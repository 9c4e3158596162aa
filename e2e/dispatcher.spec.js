import fs from 'node:fs';

import { expect, test } from './support/fixtures';

test('adds and edits a driver', async ({ company }) => {
  await company.runDispatcher('add-driver', 'j.reyes', 'Jo Reyes', 'limestone-57');

  await company.runDispatcher('edit-driver', 'j.reyes', '--truck', 'T-9');

  expect(await company.runDispatcher('drivers')).toMatchObject([
    { username: 'j.reyes', displayName: 'Jo Reyes', truckNumber: 'T-9' },
  ]);
});

test('an edit changes only the given fields of a load', async ({ company, driver }) => {
  const load = await company.assignLoad(driver);

  await company.runDispatcher('edit', 'L-2041', '--pickup', 'North pit; 9 Pit Rd; 30.5,-97.5');

  expect(await company.runDispatcher('loads')).toMatchObject([
    {
      pickup: { name: 'North pit', address: '9 Pit Rd', lat: 30.5, lng: -97.5 },
      delivery: load.delivery,
      quantity: load.quantity,
    },
  ]);
});

test('reassigns a load', async ({ company, driver }) => {
  const nextDriver = await company.addDriver({ username: 'j.reyes', displayName: 'Jo Reyes' });
  await company.assignLoad(driver);

  const load = await company.runDispatcher('reassign', 'L-2041', 'j.reyes');

  expect(load.driverId).toBe(nextDriver.id);
});

test('a rejection sends its reason to the driver', async ({ company, driver }) => {
  await company.addTicket(driver, { ticketNumber: 'T-100' });

  await company.runDispatcher('reject', 'T-100', 'Blurry photo.');

  expect(await company.runDispatcher('messages', '--driver', driver.username)).toMatchObject([
    { params: { ticketNumber: 'T-100', reason: 'Blurry photo.' } },
  ]);
});

test('refuses a ticket number that several tickets have', async ({ company, driver }) => {
  await company.addTicket(driver, { ticketNumber: 'T-100' });
  await company.addTicket(driver, { ticketNumber: 'T-100', confirmDuplicate: true });

  await expect(company.runDispatcher('approve', 'T-100')).rejects.toThrow('has 2 matches');
});

test("saves a ticket's photo unchanged", async ({ company, driver, environment }, testInfo) => {
  await company.addTicket(driver, { ticketNumber: 'T-100' });

  await company.runDispatcher('photos', 'T-100', testInfo.outputPath());

  const savedPhoto = fs.readFileSync(testInfo.outputPath('T-100-1.jpg'));
  expect(savedPhoto.equals(fs.readFileSync(environment.cameraImagePath))).toBe(true);
});

test('exports approved tickets as CSV', async ({ company, driver }, testInfo) => {
  await company.addTicket(driver, { ticketNumber: 'T-100' });
  await company.addTicket(driver, { ticketNumber: 'T-200' });
  await company.runDispatcher('approve', 'T-200');

  await company.runDispatcher('export', testInfo.outputPath('billing.csv'));

  const csvText = fs.readFileSync(testInfo.outputPath('billing.csv'), 'utf8');
  expect(csvText.match(/T-[12]00/g)).toEqual(['T-200']);
});
