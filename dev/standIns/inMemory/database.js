import { randomUUID } from 'node:crypto';

/** A 4xx or 5xx answer of the in-memory API. */
export class HttpError extends Error {
  constructor(status, code) {
    super(`HTTP ${status}: ${code}`);
    this.status = status;
    this.code = code;
  }
}

/** The rows of the in-memory API, with the change counter behind its sync cursors. */
export function createDatabase() {
  const versions = new WeakMap();
  const listeners = new Set();
  let latestVersion = 0;
  let latestUpdateMs = 0;

  const database = {
    company: {
      id: randomUUID(),
      code: 'REDROCK',
      name: 'Red Rock Hauling',
      active: true,
      digitalTicketsEnabled: false,
    },
    drivers: new Map(),
    passwords: new Map(),
    tokens: new Map(),
    devices: [],
    loads: new Map(),
    loadRemovals: new Map(),
    tickets: new Map(),
    deletedTicketIds: new Set(),
    photos: new Map(),
    messages: new Map(),
    resetCodes: new Map(),
    isMailConfigured: true,

    /** How far the server's clock is ahead of the device's. */
    clockOffsetMs: 0,
    getNow: () => new Date(Date.now() + database.clockOffsetMs).toISOString(),

    getVersion: (row) => versions.get(row) ?? 0,
    getSyncCursor: () => String(latestVersion),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    publish: (driverId, type) => listeners.forEach((listener) => listener(driverId, type)),

    /** Changes a row so that the next delta lists it, and notifies its driver's socket. */
    updateRow(type, row, fields) {
      latestVersion += 1;
      latestUpdateMs = Math.max(latestUpdateMs + 1, Date.parse(database.getNow()));
      versions.set(row, latestVersion);
      Object.assign(row, fields, { updatedAt: new Date(latestUpdateMs).toISOString() });
      database.publish(row.driverId, type);
      return row;
    },

    listChanges(rows, since) {
      if (!(Number(since) <= latestVersion)) {
        throw new HttpError(422, 'invalid_cursor');
      }
      return rows.filter((row) => database.getVersion(row) > Number(since));
    },

    /** Answers a paged, newest-first list, or with `since` its delta. */
    listFeed(rows, timeField, { since, cursor, limit = 50 }) {
      const page = { nextCursor: null, syncCursor: String(latestVersion), hasMoreChanges: false };
      if (since) {
        return { ...page, items: database.listChanges(rows, since) };
      }
      const getSortKey = (row) => `${new Date(row[timeField]).toISOString()} ${row.id}`;
      const remainingRows = rows
        .filter((row) => !cursor || getSortKey(row) < cursor)
        .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
      const items = remainingRows.slice(0, limit);
      const nextCursor = remainingRows.length > limit ? getSortKey(items.at(-1)) : null;
      return { ...page, items, nextCursor };
    },
  };
  return database;
}

export function listOwnRows(table, driver) {
  return [...table.values()].filter((row) => row.driverId === driver.id);
}

export function getOwnRow(table, id, driver) {
  const row = table.get(id);
  if (row?.driverId !== driver.id) {
    throw new HttpError(404, 'not_found');
  }
  return row;
}
