const dayjs = require('dayjs');

const { createDriverClient } = require('../backend/apiClients');
const { drawScaleTicketPhoto } = require('./scaleTicketPhoto');
const { DRIVERS, LOADS, PASSWORD, TARE_TONS, TICKETS, UNREAD_MESSAGE } = require('./seedData');

function resolveTime([dayOffset, clockTime]) {
  const [hour, minute] = clockTime.split(':').map(Number);
  return dayjs().add(dayOffset, 'day').hour(hour).minute(minute).startOf('minute').toDate();
}

/** Seeding early in the morning must not record an event in the future. */
function resolvePastTime(time) {
  return new Date(Math.min(resolveTime(time), Date.now()));
}

async function seedLoad({ dispatch, driverClient, driver }, seed) {
  const { statusTimes = {}, cancelReason, scheduledAt, ...fields } = seed;
  const load = await dispatch.createLoad({
    ...fields,
    driverId: driver.id,
    truckNumber: driver.truckNumber,
    scheduledAt: resolveTime(scheduledAt),
  });
  for (const [status, time] of Object.entries(statusTimes)) {
    await driverClient.changeLoadStatus(load.id, { status, changedAt: resolvePastTime(time) });
  }
  if (cancelReason) {
    await dispatch.updateLoad(load.id, { status: 'cancelled', cancelReason });
  }
  return load;
}

async function seedTicket({ dispatch, driverClient, driver }, seed, load) {
  const { loadNumber = '-', capturedAt, photoCount = 1, isApproved, rejectReason, ...rest } = seed;
  const fields = {
    material: load?.material,
    tareTons: TARE_TONS,
    truckNumber: driver.truckNumber,
    ...rest,
  };
  const siteName = load?.pickup.name ?? fields.pickupText;
  const photo = await drawScaleTicketPhoto({ ...fields, loadNumber, siteName });
  const ticket = await driverClient.submitTicket({
    ...fields,
    loadId: load?.id,
    capturedAt: resolvePastTime(capturedAt),
    photos: Array(photoCount).fill(photo),
  });
  if (isApproved) {
    await dispatch.approveTicket(ticket.id);
  } else if (rejectReason) {
    await dispatch.rejectTicket(ticket.id, rejectReason);
  }
}

/** Fills an empty company with two drivers and one driver's recent work, through the HTTP API. */
async function seedWorkday({ apiBaseUrl, companyCode, dispatch }) {
  await dispatch.updateCompany({ digitalTicketsEnabled: true });
  await dispatch.createDriver({ ...DRIVERS.withoutLoads, password: PASSWORD });
  const driver = await dispatch.createDriver({ ...DRIVERS.withLoads, password: PASSWORD });
  const driverClient = await createDriverClient({
    apiBaseUrl,
    companyCode,
    username: driver.username,
    password: PASSWORD,
  });
  const context = { dispatch, driverClient, driver };

  const loadsByNumber = {};
  for (const seed of LOADS.slice(0, -1)) {
    loadsByNumber[seed.loadNumber] = await seedLoad(context, seed);
  }
  for (const seed of TICKETS) {
    await seedTicket(context, seed, loadsByNumber[seed.loadNumber]);
  }
  for (const message of await driverClient.listMessages()) {
    await driverClient.markMessageRead(message.id);
  }

  await seedLoad(context, LOADS.at(-1));
  const { loadNumber, ...message } = UNREAD_MESSAGE;
  await dispatch.sendMessage({
    ...message,
    driverId: driver.id,
    loadId: loadsByNumber[loadNumber].id,
  });
}

module.exports = { seedWorkday };
