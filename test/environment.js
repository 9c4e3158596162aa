import { createBackend } from '../dev/standIns/inMemory/createBackend';
import { createDevice } from '../dev/standIns/inMemory/createDevice';
import { DEFAULT_PASSWORD } from '../dev/standIns/inMemory/dispatchActions';
import { createFormValues } from '../src/domain/ticketForm';
import { createApi } from '../src/services/createApi';
import { serializeRecord } from '../src/services/recordFormat';
import { signIn } from '../src/store/auth/commands';
import { createStore } from '../src/store/createStore';
import {
  addDraftPhoto,
  openDraft,
  submitDraft,
  updateDraftValues,
} from '../src/store/drafts/commands';
import { selectTicketById } from '../src/store/tickets/selectors';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Monday, 9:30 AM in the machine's time zone. */
export const START_TIME = new Date(2027, 0, 11, 9, 30);

/** Long enough for redux-persist, which handles one slice a timer tick, to write the cache. */
const SETTLE_TIME_MS = 20;

let currentDevice = null;

afterEach(() => {
  currentDevice?.killProcess();
  jest.clearAllTimers();
});

const flushPromises = () => new Promise((resolve) => process.nextTick(resolve));

/** Like jest.advanceTimersByTimeAsync, which spends a real millisecond on every fake timer. */
async function advanceTimers(durationMs) {
  let hasElapsed = false;
  await flushPromises();
  setTimeout(() => (hasElapsed = true), durationMs);
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}

function getChangedValues(ticketFields) {
  const emptyValues = createFormValues({});
  const entries = Object.entries(createFormValues(ticketFields)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(emptyValues[name]),
  );
  return Object.fromEntries(entries);
}

/**
 * The real store and sagas on an in-memory device and API, under fake timers. Nothing runs until
 * `launch`, so a test can first arrange `backend` and `device`.
 */
export function createEnvironment({ isSignedIn = true } = {}) {
  currentDevice?.killProcess();
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllTimers();
  const backend = createBackend();
  const device = createDevice(backend);
  const driver = backend.addDriver();
  currentDevice = device;

  if (isSignedIn) {
    const { company, getNow } = backend.database;
    const session = { token: backend.issueToken(driver.id), tokenIssuedAt: getNow() };
    device.secureValues.set('haulslip.session', serializeRecord({ ...session, driver, company }));
  }

  let services = null;
  let photoCount = 0;

  const environment = {
    backend,
    device,
    driver,

    /** renderApp replaces this with React's `act`. */
    wrapUpdate: (update) => update(),

    getServices: () => services,
    select: (selector, ...args) => selector(services.store.getState(), ...args),
    getTicket: (ticketId) => environment.select(selectTicketById, ticketId),

    /** Runs `operation`, then advances the timers until what it started has settled. */
    async perform(operation, durationMs = SETTLE_TIME_MS) {
      let result;
      await environment.wrapUpdate(async () => {
        Promise.resolve(operation()).then((value) => (result = value));
        await advanceTimers(durationMs);
      });
      return result;
    },

    advanceTime: (durationMs = SETTLE_TIME_MS) => environment.perform(() => {}, durationMs),
    dispatch: (action) => environment.perform(() => services.store.dispatch(action)),
    setOnline: (...args) => environment.perform(() => device.setOnline(...args)),
    setActive: (isActive) => environment.perform(() => device.setActive(isActive)),

    /** Starts the app's process; a running one is killed first. */
    launch: () =>
      environment.perform(() => {
        device.killProcess();
        const adapters = device.startProcess({ onKill: () => stop() });
        const api = createApi({ baseUrl: 'https://api.test', ...adapters });
        const { store, stop } = createStore({ adapters, api });
        services = { store, adapters, api };
      }),

    signIn: ({ username }) =>
      environment.dispatch(
        signIn({ companyCode: 'REDROCK', username, password: DEFAULT_PASSWORD }),
      ),

    /** Opens the form for `source`, adds photos and types `ticketFields`. Returns the ticket id. */
    async fillDraft(source, { photoCount: addedPhotoCount = 0, ...ticketFields }) {
      const { ticketId } = (await environment.dispatch(openDraft(source))).value;
      for (let index = 0; index < addedPhotoCount; index += 1) {
        photoCount += 1;
        await environment.dispatch(addDraftPhoto({ ticketId, sourceUri: `photo-${photoCount}` }));
      }
      const values = getChangedValues(ticketFields);
      await environment.dispatch(updateDraftValues({ ticketId, values }));
      return ticketId;
    },

    /** Captures and submits a ticket, with one photo by default. Returns its id. */
    async queueTicket({ loadId, correctsTicketId, ...fields } = {}) {
      const ticketId = await environment.fillDraft(
        { loadId, correctsTicketId },
        { ticketNumber: 'T-100', photoCount: 1, ...fields },
      );
      expect(await environment.dispatch(submitDraft({ ticketId }))).toEqual({});
      return ticketId;
    },

    async editTicket(ticketId, fields) {
      await environment.fillDraft({ editTicketId: ticketId }, fields);
      expect(await environment.dispatch(submitDraft({ ticketId }))).toEqual({});
    },
  };
  return environment;
}

/** An environment whose app has launched and synced. */
export async function launchEnvironment(options) {
  const environment = createEnvironment(options);
  await environment.launch();
  return environment;
}

/** An environment whose app has launched, synced and then lost its connection. */
export async function launchOffline() {
  const environment = await launchEnvironment();
  await environment.setOnline(false);
  return environment;
}
