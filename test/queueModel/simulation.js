import { getPhotoFileName } from '../../src/domain/photoNames';
import { createFormValues } from '../../src/domain/ticketForm';
import { signOut } from '../../src/store/auth/commands';
import { selectDriver } from '../../src/store/auth/selectors';
import * as draftCommands from '../../src/store/drafts/commands';
import { selectDraft } from '../../src/store/drafts/selectors';
import { retryLaunch } from '../../src/store/launch/commands';
import { selectLaunchStatus } from '../../src/store/launch/selectors';
import * as queueCommands from '../../src/store/queue/commands';
import { selectUnsentTickets } from '../../src/store/queue/selectors';
import { runBackgroundSync } from '../../src/store/sync/backgroundSync';
import { createEnvironment, SECOND_MS } from '../environment';
import { createModel } from './model';

const STORAGE_DELAY_MS = 200;
const COMMAND_TIMEOUT_MS = 20 * SECOND_MS;

function getOutcome(result) {
  if (result === undefined || result.errorCode === 'session_ended') {
    return 'unknown';
  }
  return result.errorCode ? 'refused' : 'confirmed';
}

/** Two drivers on one device, acting through the store's commands as the screens do. */
export function createSimulation() {
  const environment = createEnvironment();
  const { backend, device, select, advanceTime } = environment;
  const drivers = [environment.driver, backend.addDriver({ username: 'j.lee' })];
  const model = createModel();
  let driver = drivers[0];
  let photoNumber = 0;

  const isUsable = () => device.isRunning() && select(selectDriver)?.id === driver.id;

  /** Waits for the result as a screen does. A killed app gives none. */
  async function runCommand(command) {
    let result;
    environment
      .getServices()
      .store.dispatch(command)
      .then((value) => (result = value));
    await advanceTime(0);
    for (let waitedMs = 0; waitedMs < COMMAND_TIMEOUT_MS; waitedMs += STORAGE_DELAY_MS) {
      if (result || !device.isRunning()) {
        break;
      }
      await advanceTime(STORAGE_DELAY_MS);
    }
    return result;
  }

  /** Launches and signs in as needed. Returns false if a fault prevents it. */
  async function openApp() {
    if (isUsable()) {
      return true;
    }
    // Storage is serial on a phone, so a write of the ended session precedes the next read.
    await advanceTime(STORAGE_DELAY_MS);
    if (!device.isRunning()) {
      await environment.launch();
    }
    await environment.dispatch(retryLaunch());
    await advanceTime(2 * SECOND_MS);
    if (device.isRunning() && select(selectLaunchStatus) === 'ready' && !select(selectDriver)) {
      await environment.signIn(driver);
    }
    driver = drivers.find(({ id }) => id === select(selectDriver)?.id) ?? driver;
    return isUsable();
  }

  async function findUnsentTicket(ticketIndex) {
    const tickets = (await openApp()) ? select(selectUnsentTickets) : [];
    return tickets[ticketIndex % tickets.length];
  }

  function readLocalPhotos(ticketId, photoKeys) {
    return photoKeys.map((key) => device.photoFiles.get(getPhotoFileName(ticketId, key)));
  }

  /** Opens the form and changes it. Returns the ticket's id, unless a fault closed the form. */
  async function fillForm(source, { addedPhotoCount = 0, removesPhoto, ticketNumber, netTons }) {
    const ticketId = (await runCommand(draftCommands.openDraft(source)))?.value?.ticketId;
    const getDraft = () => (isUsable() ? select(selectDraft, ticketId) : undefined);
    if (removesPhoto && getDraft()?.photoKeys.length > 1) {
      const [photoKey] = getDraft().photoKeys;
      await runCommand(draftCommands.removeDraftPhoto({ ticketId, photoKey }));
    }
    for (let index = 0; index < addedPhotoCount && getDraft(); index += 1) {
      photoNumber += 1;
      await runCommand(draftCommands.addDraftPhoto({ ticketId, sourceUri: `p${photoNumber}` }));
    }
    if (getDraft()) {
      const newFields = ticketNumber && { ticketNumber, note: ticketId };
      const values = { net: createFormValues({ netTons }).net, ...newFields };
      environment
        .getServices()
        .store.dispatch(draftCommands.updateDraftValues({ ticketId, values }));
      await advanceTime(0);
    }
    return getDraft()?.ticketId;
  }

  async function submitForm(ticketId) {
    const { values, photoKeys } = select(selectDraft, ticketId);
    const version = { netTons: values.net.tons, photos: readLocalPhotos(ticketId, photoKeys) };
    const outcome = getOutcome(await runCommand(draftCommands.submitDraft({ ticketId })));
    model.recordSubmit({ haulId: values.note, driverId: driver.id, version, outcome });
    if (outcome === 'refused') {
      await runCommand(draftCommands.closeDraft({ ticketId }));
    }
  }

  const steps = {
    async submitTicket(fields) {
      const ticketId = (await openApp()) && (await fillForm({}, fields));
      if (ticketId) {
        await submitForm(ticketId);
      }
    },

    async editTicket({ ticketIndex, ending, ...fields }) {
      const ticket = await findUnsentTicket(ticketIndex);
      const ticketId = ticket && (await fillForm({ editTicketId: ticket.id }, fields));
      if (ticketId && ending === 'submit') {
        await submitForm(ticketId);
      } else if (ticketId) {
        const { discardDraft, closeDraft } = draftCommands;
        await runCommand((ending === 'discard' ? discardDraft : closeDraft)({ ticketId }));
      }
    },

    async deleteTicket({ ticketIndex }) {
      const ticket = await findUnsentTicket(ticketIndex);
      if (ticket) {
        const ticketId = ticket.id;
        const outcome = getOutcome(await runCommand(queueCommands.deleteTicket({ ticketId })));
        model.recordDeletion({ haulId: ticket.note, ticketId, outcome });
      }
    },

    /** Takes the action that Ticket Detail offers for the ticket's state. */
    async answerTicket({ ticketIndex, keepsChanges }) {
      const ticket = await findUnsentTicket(ticketIndex);
      const payload = { ticketId: ticket?.id };
      if (ticket?.question === 'unfinished_edit') {
        await runCommand(draftCommands.discardDraft(payload));
      } else if (ticket?.question === 'possible_duplicate') {
        await runCommand(queueCommands.confirmDuplicate(payload));
      } else if (ticket?.question && keepsChanges) {
        await runCommand(queueCommands.sendAsCorrection(payload));
      } else if (ticket?.question) {
        const outcome = getOutcome(await runCommand(queueCommands.discardChanges(payload)));
        model.recordDiscard({ haulId: ticket.note, outcome });
      } else if (ticket) {
        await runCommand(queueCommands.retryTicket(payload));
      }
    },

    setNetwork: ({ isOnline, isNetInfoWrong = false }) =>
      environment.setOnline(isOnline, { isReportedOnline: isOnline !== isNetInfoWrong }),

    clearFaults() {
      backend.clearFaults();
      device.clearFaults();
    },

    relaunch: () => environment.launch(),

    async runBackgroundTask({ isKilledFirst }) {
      await environment.setActive(false);
      if (isKilledFirst || !device.isRunning()) {
        await environment.launch();
      }
      await runCommand(runBackgroundSync());
      await environment.setActive(true);
    },

    changeClock({ offsetMs }) {
      jest.setSystemTime(Date.now() + offsetMs);
      backend.database.clockOffsetMs -= offsetMs;
    },

    revokeTokens: () => backend.revokeTokens(),

    async switchDriver() {
      if (await openApp()) {
        await runCommand(signOut({ discardTickets: false }));
        driver = drivers.find(({ id }) => id !== driver.id);
        await openApp();
      }
    },

    wait: ({ durationMs }) => advanceTime(durationMs),
  };

  function runStep({ name, apiFault, storageFault, ...parameters }) {
    if (apiFault) {
      backend.injectFault(apiFault);
    }
    if (storageFault) {
      const hasKey = /^keyValueStorage\.(set|remove)Item$/.test(storageFault.operation);
      const matches = (key) => !hasKey || key.includes(storageFault.keyText);
      device.injectFault({ ...storageFault, matches, delayMs: STORAGE_DELAY_MS });
    }
    return steps[name](parameters);
  }

  return { ...environment, model, steps, runStep, openApp, readLocalPhotos };
}
