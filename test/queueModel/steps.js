import * as fc from 'fast-check';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../environment';

const UPLOAD_ROUTES = ['POST /tickets', 'POST /tickets/:id/photos', 'DELETE /tickets/:id'];

const STORAGE_OPERATIONS = [
  'keyValueStorage.setItem',
  'keyValueStorage.removeItem',
  'keyValueStorage.multiGet',
  'secureStorage.getItem',
  'secureStorage.setItem',
  'photoFiles.savePhoto',
  'photoFiles.copyPhoto',
  'photoFiles.deletePhoto',
];

const ticketIndex = fc.nat(5);
const netTons = fc.integer({ min: 1, max: 3000 }).map((hundredths) => hundredths / 100);

function defineStep(name, weight, parameters = {}) {
  const arbitrary = fc.record(
    { name: fc.constant(name), ...parameters },
    { noNullPrototype: true },
  );
  return { weight, arbitrary };
}

/** Each step's name is a method of the simulation; see simulation.js. */
const step = fc.oneof(
  defineStep('submitTicket', 8, {
    // Few numbers, so that duplicates occur.
    ticketNumber: fc.constantFrom('A', 'B', 'C', 'D', 'E', 'F'),
    addedPhotoCount: fc.integer({ min: 1, max: 3 }),
    netTons,
  }),
  defineStep('editTicket', 6, {
    ticketIndex,
    netTons,
    addedPhotoCount: fc.nat(1),
    removesPhoto: fc.boolean(),
    ending: fc.constantFrom('submit', 'submit', 'submit', 'discard', 'close'),
  }),
  defineStep('deleteTicket', 2, { ticketIndex }),
  defineStep('answerTicket', 3, { ticketIndex, keepsChanges: fc.boolean() }),
  defineStep('setNetwork', 4, {
    isOnline: fc.boolean(),
    isNetInfoWrong: fc.constantFrom(false, false, true),
  }),
  defineStep('injectApiFault', 8, {
    type: fc.constantFrom(
      'dropResponse',
      'fail',
      'stall',
      'loginPage',
      'delayRequest',
      'delayResponse',
    ),
    route: fc.constantFrom(...UPLOAD_ROUTES, undefined),
    count: fc.constantFrom(1, 2, 5, 50),
    delayMs: fc.constantFrom(30, SECOND_MS, 20 * SECOND_MS, 5 * MINUTE_MS),
  }),
  defineStep('injectStorageFault', 5, {
    type: fc.constantFrom('fail', 'killAfter', 'delay'),
    operation: fc.constantFrom(...STORAGE_OPERATIONS),
    skippedCallCount: fc.nat(4),
    count: fc.constantFrom(1, 2, 5),
  }),
  defineStep('clearFaults', 1),
  defineStep('relaunch', 2),
  defineStep('runBackgroundTask', 2, { isKilledFirst: fc.boolean() }),
  defineStep('changeClock', 1, { offsetMs: fc.constantFrom(-DAY_MS, -MINUTE_MS, DAY_MS) }),
  defineStep('revokeTokens', 1),
  defineStep('switchDriver', 1),
  defineStep('wait', 3, {
    durationMs: fc.constantFrom(SECOND_MS, 31 * SECOND_MS, 6 * MINUTE_MS, 30 * MINUTE_MS),
  }),
);

export const stepSequence = fc.array(step, { minLength: 1, maxLength: 25, size: 'max' });
