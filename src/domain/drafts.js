import { createFormValues } from './ticketForm';

/**
 * The ticket form's content. It owns the ticket's id, so submitting it twice queues one ticket.
 * @typedef {object} Draft
 * @property {string} ticketId
 * @property {'new' | 'edit' | 'correction'} mode
 * @property {{ loadId?: string, editTicketId?: string, correctsTicketId?: string }} source
 *   What the form was opened for. A draft comes back only for the same source.
 * @property {number} baseRevision The revision being edited, or 0 before the first Submit.
 * @property {{ id: string, loadNumber: string, material: string | null } | null} load
 * @property {boolean} isLoadFixed
 * @property {string | null} truckNumber
 * @property {string | null} correctsTicketId
 * @property {string | null} capturedAt Null until the first photo is taken.
 * @property {string[]} photoKeys
 * @property {object} values The fields as typed; see ticketForm.js.
 */

const SOURCE_KEYS = ['loadId', 'editTicketId', 'correctsTicketId'];

export function isSameSource(first, second) {
  return SOURCE_KEYS.every((key) => (first[key] ?? null) === (second[key] ?? null));
}

/** The load's truck applies, else the driver's. */
export function getLoadFields(load, driver) {
  return {
    load: load ? { id: load.id, loadNumber: load.loadNumber, material: load.material } : null,
    truckNumber: load?.truckNumber ?? driver.truckNumber,
  };
}

/** @returns {Draft} */
export function createNewDraft({ ticketId, load, driver }) {
  return {
    ticketId,
    mode: 'new',
    source: load ? { loadId: load.id } : {},
    baseRevision: 0,
    ...getLoadFields(load, driver),
    isLoadFixed: Boolean(load),
    correctsTicketId: null,
    capturedAt: null,
    photoKeys: [],
    values: createFormValues({ material: load?.material }),
  };
}

function getPrefilledFields(ticket) {
  const { loadId, loadNumber, material, truckNumber, capturedAt } = ticket;
  return {
    load: loadId ? { id: loadId, loadNumber, material } : null,
    isLoadFixed: Boolean(loadId),
    truckNumber,
    capturedAt,
    values: createFormValues(ticket),
  };
}

/** @returns {Draft} */
export function createEditDraft({ ticket, errorCode }, photoKeys) {
  const prefilledFields = getPrefilledFields(ticket);
  // The server does not know the load or the original, so the edit must be able to drop them.
  const hasUnknownReference = errorCode === 'not_found';
  return {
    ...prefilledFields,
    ticketId: ticket.id,
    mode: 'edit',
    source: { editTicketId: ticket.id },
    baseRevision: ticket.revision,
    isLoadFixed: prefilledFields.isLoadFixed && !hasUnknownReference,
    correctsTicketId: hasUnknownReference ? null : ticket.correctsTicketId,
    photoKeys,
  };
}

/** @returns {Draft} */
export function createCorrectionDraft({ ticketId, original }) {
  return {
    ...getPrefilledFields(original),
    ticketId,
    mode: 'correction',
    source: { correctsTicketId: original.id },
    baseRevision: 0,
    correctsTicketId: original.id,
    photoKeys: [],
  };
}

/** Builds the queued ticket from a draft and its validated fields. */
export function buildTicket(draft, ticketFields, submittedAt) {
  // The server checks the digital flag at capturedAt, and the flag is known to be on at Submit.
  const isCapturedAtSubmit = draft.mode === 'new' && ticketFields.digital;
  return {
    id: draft.ticketId,
    revision: draft.baseRevision + 1,
    kind: draft.load ? 'scheduled' : 'unscheduled',
    loadId: draft.load?.id ?? null,
    loadNumber: draft.load?.loadNumber ?? null,
    truckNumber: draft.truckNumber,
    correctsTicketId: draft.correctsTicketId,
    capturedAt: isCapturedAtSubmit ? submittedAt : (draft.capturedAt ?? submittedAt),
    photoKeys: draft.photoKeys,
    confirmDuplicate: false,
    ...ticketFields,
  };
}

/** True if `editedTicket` differs from `ticket` in anything that dispatch would see. */
export function hasTicketChanged(ticket, editedTicket) {
  const { revision, confirmDuplicate, ...content } = editedTicket;
  return Object.entries(content).some(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(ticket[field]),
  );
}
