import { randomUUID } from 'node:crypto';

import { issueToken } from './accountRoutes';
import { TICKET_DEFAULTS, toJpeg } from './ticketRoutes';

export const DEFAULT_PASSWORD = 'gravel-2041';

const LOAD_DEFAULTS = {
  jobName: 'Route 29 Phase 2',
  material: '#57 Crushed stone',
  quantity: 22,
  unit: 'ton',
  pickup: { name: 'Cedar Ridge Quarry', address: '4100 Quarry Rd', lat: 30.6741, lng: -97.7203 },
  delivery: { name: 'Route 29, Gate B', address: '18200 W Hwy 29', lat: 30.6649, lng: -97.9225 },
  dispatchNote: null,
  contactNote: null,
  contactPhone: null,
  truckNumber: null,
  status: 'assigned',
  cancelReason: null,
  loadedAt: null,
  deliveredAt: null,
};

const MESSAGE_DEFAULTS = {
  loadId: null,
  ticketId: null,
  kind: 'written',
  params: {},
  title: 'Gate change',
  body: 'Come in by Gate B.',
  read: false,
  readAt: null,
};

/**
 * What dispatch does to the in-memory API. A row belongs to the first driver unless `driverId`
 * is given. Unlike the real server, these create no automatic messages; use sendMessage.
 */
export function createDispatchActions(database) {
  const { company, drivers, loads, loadRemovals, tickets, messages } = database;

  function insertRow(type, fields) {
    const [driverId] = drivers.keys();
    const row = { id: randomUUID(), companyId: company.id, driverId, ...fields };
    database[type].set(row.id, row);
    return database.updateRow(type, row, {});
  }

  function removeLoad({ id, driverId }, reason, cancelReason = null) {
    const removal = database.updateRow('loads', { id, driverId, reason, cancelReason }, {});
    loadRemovals.set(`${driverId}/${id}`, removal);
  }

  function reviewTicket(ticketId, status, rejectReason) {
    const fields = { status, rejectReason, reviewedAt: database.getNow() };
    return database.updateRow('tickets', tickets.get(ticketId), fields);
  }

  return {
    addDriver({ password = DEFAULT_PASSWORD, ...fields } = {}) {
      const driver = {
        id: randomUUID(),
        companyId: company.id,
        username: 'm.ortega',
        email: null,
        displayName: 'Marco Ortega',
        truckNumber: 'T-214',
        active: true,
        ...fields,
      };
      drivers.set(driver.id, driver);
      database.passwords.set(driver.id, password);
      return driver;
    },

    updateDriver(driverId, fields) {
      Object.assign(drivers.get(driverId), fields);
      database.publish(driverId, 'profile');
    },

    updateCompany(fields) {
      Object.assign(company, fields);
      drivers.forEach(({ id }) => database.publish(id, 'profile'));
    },

    issueToken: (driverId) => issueToken(database, driverId),
    revokeTokens: () => database.tokens.clear(),

    assignLoad: (fields) =>
      insertRow('loads', {
        ...LOAD_DEFAULTS,
        loadNumber: `L-${2041 + loads.size}`,
        scheduledAt: database.getNow(),
        ...fields,
      }),

    updateLoad: (loadId, fields) => database.updateRow('loads', loads.get(loadId), fields),

    cancelLoad(loadId, cancelReason = null) {
      Object.assign(loads.get(loadId), { status: 'cancelled', cancelReason });
      removeLoad(loads.get(loadId), 'cancelled', cancelReason);
    },

    reassignLoad(loadId, driverId) {
      removeLoad(loads.get(loadId), 'reassigned');
      loadRemovals.delete(`${driverId}/${loadId}`);
      database.updateRow('loads', loads.get(loadId), { driverId });
    },

    /** Stores a complete ticket, as if another device had sent it. */
    addTicket({ photoKeys = [randomUUID()], ...fields } = {}) {
      const ticket = insertRow('tickets', {
        ...TICKET_DEFAULTS,
        kind: fields.loadId ? 'scheduled' : 'unscheduled',
        loadNumber: loads.get(fields.loadId)?.loadNumber ?? null,
        ticketNumber: String(448200 + tickets.size),
        truckNumber: 'T-214',
        status: 'submitted',
        capturedAt: database.getNow(),
        submittedAt: database.getNow(),
        photoKeys,
        missingPhotoKeys: [],
        ...fields,
      });
      photoKeys.forEach((key) => database.photos.set(`${ticket.id}/${key}`, toJpeg(key)));
      return ticket;
    },

    approveTicket: (ticketId) => reviewTicket(ticketId, 'approved', null),
    rejectTicket: (ticketId, reason) => reviewTicket(ticketId, 'rejected', reason),

    sendMessage: (fields = {}) =>
      insertRow('messages', {
        ...MESSAGE_DEFAULTS,
        loadNumber: loads.get(fields.loadId)?.loadNumber ?? null,
        sentAt: new Date(Date.parse(database.getNow()) + messages.size).toISOString(),
        ...fields,
      }),
  };
}
