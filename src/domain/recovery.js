import { buildTicket, createNewDraft } from './drafts';
import { getPhotoFileName, parsePhotoFileName } from './photoNames';
import { applyRefusal, createQueueItem } from './queue';

/** Above any revision that the lost record could have sent, so the server accepts the edit. */
const RECOVERED_REVISION = 1_000_000;

const EMPTY_TICKET_FIELDS = {
  ticketNumber: '',
  grossTons: null,
  tareTons: null,
  netTons: null,
  material: null,
  pickupText: null,
  deliveryText: null,
  note: null,
  digital: false,
  signatureName: null,
};

/** Replaces an unreadable record: a failed ticket with its photos, for the driver to edit. */
function createRecoveredItem({ ticketId, photoFileNames, driver, now }) {
  const photoKeys = photoFileNames
    .map(parsePhotoFileName)
    .filter((photo) => photo.ticketId === ticketId)
    .map((photo) => photo.photoKey);
  const draft = { ...createNewDraft({ ticketId, load: null, driver }), photoKeys };
  const ticket = { ...buildTicket(draft, EMPTY_TICKET_FIELDS, now), revision: RECOVERED_REVISION };
  return applyRefusal(createQueueItem(ticket, 0), 'record_unreadable');
}

function getRecords(entries, kind) {
  return entries.filter((entry) => entry.kind === kind && entry.record).map(({ record }) => record);
}

/** True for a draft that a kill left behind after its Submit or its ticket's deletion. */
function isDraftSuperseded(draft, item) {
  return item?.status === 'deleted' || item?.ticket.revision > draft.baseRevision;
}

/** True for an item that a kill left behind after "Send as correction". */
function isItemSuperseded(item, items) {
  return items.some((other) => other.ticket.correctsTicketId === item.ticket.id);
}

/** Rebuilds one driver's queue, drafts and pending changes from the stored entries. */
export function restoreDriverRecords({ entries, photoFileNames, driver, now }) {
  const ownEntries = entries.filter((entry) => entry.driverId === driver.id);
  const storedItems = getRecords(ownEntries, 'queue');
  const itemsById = new Map(storedItems.map((item) => [item.ticket.id, item]));

  for (const { kind, id, record } of ownEntries) {
    const needsQueueItem = kind !== 'change' && (record === null || record.mode === 'edit');
    if (needsQueueItem && !itemsById.has(id)) {
      itemsById.set(id, createRecoveredItem({ ticketId: id, photoFileNames, driver, now }));
    }
  }

  const drafts = getRecords(ownEntries, 'draft')
    .filter((draft) => !isDraftSuperseded(draft, itemsById.get(draft.ticketId)))
    .map((draft) => ({
      ...draft,
      photoKeys: draft.photoKeys.filter((photoKey) =>
        photoFileNames.includes(getPhotoFileName(draft.ticketId, photoKey)),
      ),
    }));
  return {
    queueItems: [...itemsById.values()].filter((item) => !isItemSuperseded(item, storedItems)),
    drafts,
    changes: getRecords(ownEntries, 'change'),
  };
}

/** Lists the files that no driver's record refers to. An unreadable record keeps all of its own. */
export function findOrphanedPhotos({ entries, photoFileNames }) {
  const unreadableIds = new Set(entries.filter(({ record }) => !record).map(({ id }) => id));
  const referencedNames = new Set(
    entries.flatMap(({ id, record }) =>
      ((record?.ticket ?? record)?.photoKeys ?? []).map((key) => getPhotoFileName(id, key)),
    ),
  );
  return photoFileNames.filter(
    (name) => !referencedNames.has(name) && !unreadableIds.has(parsePhotoFileName(name).ticketId),
  );
}
