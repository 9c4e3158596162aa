import { parseRecord, serializeRecord } from './recordFormat';

const KEY_PREFIX = 'haulslip';

const VALIDATORS = {
  queue: ({ ticket, sequenceNumber }, id) =>
    ticket?.id === id && Array.isArray(ticket.photoKeys) && Number.isFinite(sequenceNumber),
  draft: ({ ticketId, photoKeys, values, source }, id) =>
    ticketId === id && Array.isArray(photoKeys) && Boolean(values && source),
  change: (change, id) => change.id === id && Number.isFinite(change.sequenceNumber),
};

/** @typedef {{ kind: 'queue' | 'draft' | 'change', driverId: string, id: string }} RecordKey */

function formatKey({ kind, driverId, id }) {
  return [KEY_PREFIX, kind, driverId, id].join('/');
}

function parseKey(key) {
  const [prefix, kind, driverId, id] = key.split('/');
  return prefix === KEY_PREFIX && kind in VALIDATORS ? { kind, driverId, id } : null;
}

/**
 * Durable storage for what the server does not have yet. Each record has its own key, so a write
 * never touches another record, and one unreadable record leaves the others intact.
 */
export function createRecordStorage(keyValueStorage) {
  return {
    /** Resolves to every driver's entries: a RecordKey plus `record`, null if it is unreadable. */
    async readEntries() {
      const keys = (await keyValueStorage.getAllKeys()).filter(parseKey);
      const pairs = await keyValueStorage.multiGet(keys);
      return pairs.map(([key, text]) => {
        const { kind, driverId, id } = parseKey(key);
        const record = parseRecord(text, (candidate) => VALIDATORS[kind](candidate, id));
        return { kind, driverId, id, record };
      });
    },

    /** @param {RecordKey} key */
    writeRecord: (key, record) => keyValueStorage.setItem(formatKey(key), serializeRecord(record)),

    /** @param {RecordKey} key */
    removeRecord: (key) => keyValueStorage.removeItem(formatKey(key)),
  };
}
