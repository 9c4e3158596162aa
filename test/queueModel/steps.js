import * as fc from 'fast-check';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../environment';

const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });

/** Picks one of `weights`' keys, in proportion to its value. */
function pickWeighted(weights) {
  return fc.oneof(
    ...Object.entries(weights).map(([value, weight]) => ({
      weight,
      arbitrary: fc.constant(value),
    })),
  );
}

const apiFault = createRecord({
  type: pickWeighted({
    dropResponse: 4,
    delayResponse: 2,
    delayRequest: 2,
    fail: 1,
    stall: 1,
    loginPage: 1,
  }),
  // The empty route stands for all of them.
  route: pickWeighted({
    'POST /tickets/:id/photos': 5,
    'POST /tickets': 2,
    'DELETE /tickets/:id': 1,
    '': 1,
  }),
  count: fc.constantFrom(1, 1, 2, 5, 50),
  delayMs: fc.constantFrom(30, SECOND_MS, 20 * SECOND_MS, 5 * MINUTE_MS),
});

const storageFault = createRecord({
  type: fc.constantFrom('fail', 'killAfter', 'delay'),
  operation: pickWeighted({
    'keyValueStorage.setItem': 8,
    'keyValueStorage.removeItem': 4,
    'keyValueStorage.multiGet': 1,
    'secureStorage.getItem': 1,
    'secureStorage.setItem': 1,
    'photoFiles.savePhoto': 1,
    'photoFiles.copyPhoto': 1,
    'photoFiles.deletePhoto': 1,
  }),
  keyText: pickWeighted({ '/queue/': 3, '/draft/': 1, '': 1 }),
  count: fc.constantFrom(1, 1, 2, 5),
});

const ticketIndex = fc.nat(5);
const netTons = fc.integer({ min: 1, max: 3000 }).map((hundredths) => hundredths / 100);

/** A step's faults are injected right before it, where they are most likely to be met. */
function defineStep(name, weight, parameters = {}) {
  const arbitrary = createRecord({
    name: fc.constant(name),
    apiFault: fc.oneof(fc.constant(null), apiFault),
    storageFault: fc.oneof(fc.constant(null), fc.constant(null), storageFault),
    ...parameters,
  });
  return { weight, arbitrary };
}

/** Each step's name is a key of `steps` in simulation.js. */
const step = fc.oneof(
  defineStep('submitTicket', 8, {
    // Few numbers, so that duplicates occur.
    ticketNumber: fc.constantFrom('A', 'B', 'C', 'D', 'E', 'F'),
    addedPhotoCount: fc.constantFrom(1, 1, 2, 3),
    netTons,
  }),
  defineStep('editTicket', 6, {
    ticketIndex,
    netTons,
    addedPhotoCount: fc.nat(1),
    removesPhoto: fc.boolean(),
    ending: pickWeighted({ submit: 3, discard: 1, close: 1 }),
  }),
  defineStep('deleteTicket', 3, { ticketIndex }),
  defineStep('answerTicket', 4, { ticketIndex, keepsChanges: fc.boolean() }),
  defineStep('setNetwork', 3, {
    isOnline: fc.boolean(),
    isNetInfoWrong: fc.constantFrom(false, false, true),
  }),
  defineStep('clearFaults', 3),
  defineStep('relaunch', 2),
  defineStep('runBackgroundTask', 2, { isKilledFirst: fc.boolean() }),
  defineStep('changeClock', 1, { offsetMs: fc.constantFrom(-DAY_MS, -MINUTE_MS, DAY_MS) }),
  defineStep('revokeTokens', 1),
  defineStep('switchDriver', 1),
  defineStep('wait', 2, {
    durationMs: fc.constantFrom(SECOND_MS, 31 * SECOND_MS, 6 * MINUTE_MS, 30 * MINUTE_MS),
  }),
);

export const stepSequence = fc.array(step, { minLength: 1, maxLength: 25, size: 'max' });
