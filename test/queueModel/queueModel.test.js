import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { needsDriverAction } from '../../src/domain/history';
import { getPhotoFileName } from '../../src/domain/photoNames';
import { selectDriver } from '../../src/store/auth/selectors';
import { selectDrafts } from '../../src/store/drafts/selectors';
import { selectUnsentTickets } from '../../src/store/queue/selectors';
import { selectTickets } from '../../src/store/tickets/selectors';
import { HOUR_MS, MINUTE_MS } from '../environment';
import { createSimulation } from './simulation';
import { stepSequence } from './steps';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? { ios: 20270111, android: 20270112 }[Platform.OS]);

/** The longest backoff, after the longest injected delay. */
const RECOVERY_TIME_MS = 25 * MINUTE_MS;
const MAX_ANSWER_COUNT = 100;

function expectOnlyOwnTickets({ model, select }) {
  const driver = select(selectDriver);
  const visibleTickets = driver ? select(selectTickets) : [];
  const otherTickets = visibleTickets.filter(
    (ticket) => model.hauls.get(ticket.note).driverId !== driver.id,
  );
  expect(otherTickets).toEqual([]);
}

/** Whatever has not left the device by itself must ask for the driver, and be intact. */
function expectUnsentTicketsToNeedAction({ model, select, readLocalPhotos }) {
  for (const ticket of select(selectUnsentTickets)) {
    expect({ ticket, needsAction: needsDriverAction(ticket) }).toEqual({
      ticket,
      needsAction: true,
    });
    expect(model.hauls.get(ticket.note).validVersions).toContainEqual({
      netTons: ticket.netTons,
      photos: readLocalPhotos(ticket.id, ticket.photoKeys),
    });
  }
}

/** Returns the photo files that the signed-in driver's drafts still use. */
async function finishDriversTickets(simulation) {
  const { steps, select, advanceTime } = simulation;
  await advanceTime(RECOVERY_TIME_MS);
  expect(await simulation.openApp()).toBe(true);
  await advanceTime(RECOVERY_TIME_MS);
  expectUnsentTicketsToNeedAction(simulation);

  // A record whose removal failed returns at a launch, and must not change the result.
  await steps.relaunch();
  expect(await simulation.openApp()).toBe(true);
  for (let count = 0; select(selectUnsentTickets).length > 0; count += 1) {
    expect(count).toBeLessThan(MAX_ANSWER_COUNT);
    await steps.answerTicket({ ticketIndex: 0, keepsChanges: true });
    await advanceTime();
  }
  return select(selectDrafts).flatMap(({ ticketId, photoKeys }) =>
    photoKeys.map((photoKey) => getPhotoFileName(ticketId, photoKey)),
  );
}

function expectEachHaulOnce({ model, backend }) {
  const tickets = backend.getTickets();
  expect(tickets.filter((ticket) => !model.hauls.has(ticket.note))).toEqual([]);

  for (const [haulId, haul] of model.hauls) {
    const current = tickets.filter(
      (ticket) => ticket.note === haulId && !ticket.correctedByTicketId,
    );
    expect(haul.isRequired ? [1] : [0, 1]).toContain(current.length);
    for (const ticket of current) {
      expect(ticket.driverId).toBe(haul.driverId);
      const version = { netTons: ticket.netTons, photos: backend.getPhotos(ticket) };
      expect(haul.validVersions).toContainEqual(version);
    }
  }
}

function expectRefusedDeletionsToBeAnnounced({ model, backend, device }) {
  const deletedIds = [...model.hauls.values()].flatMap((haul) => haul.deletedTicketIds);
  const announcedIds = device.notifications.log
    .filter(({ title }) => title.includes('already reached dispatch'))
    .map(({ id }) => id);
  for (const { id } of backend.getTickets().filter((ticket) => deletedIds.includes(ticket.id))) {
    expect(announcedIds).toContain(id);
  }
}

async function runSequence(sequence) {
  const simulation = createSimulation();
  const { steps, device } = simulation;
  await simulation.launch();
  for (const step of sequence) {
    await simulation.runStep(step);
    expectOnlyOwnTickets(simulation);
  }

  steps.clearFaults();
  await steps.setNetwork({ isOnline: true });
  const usedFileNames = await finishDriversTickets(simulation);
  await steps.switchDriver();
  usedFileNames.push(...(await finishDriversTickets(simulation)));
  await steps.relaunch();

  expectEachHaulOnce(simulation);
  expectRefusedDeletionsToBeAnnounced(simulation);
  expect([...device.photoFiles.keys()].sort()).toEqual(usedFileNames.sort());
}

test(
  'under any sequence of faults, each queued ticket reaches dispatch once or asks its driver',
  () =>
    fc.assert(fc.asyncProperty(stepSequence, runSequence), { seed: SEED, numRuns: SEQUENCE_COUNT }),
  HOUR_MS,
);
