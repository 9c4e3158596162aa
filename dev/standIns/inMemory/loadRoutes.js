import { getOwnRow, HttpError, listOwnRows } from './database';

const ROUTE_ESTIMATE = { distanceKm: 27.4, durationMin: 33 };

function getAssignedLoad(database, { driver, id }, removedStatus) {
  const removal = database.loadRemovals.get(`${driver.id}/${id}`);
  if (removal) {
    throw new HttpError(removedStatus, `load_${removal.reason}`);
  }
  return getOwnRow(database.loads, id, driver);
}

export const LOAD_ROUTES = {
  'GET /loads': (database, { driver, params: { since } }) => {
    const loads = listOwnRows(database.loads, driver).filter((load) => load.status !== 'cancelled');
    const removals = listOwnRows(database.loadRemovals, driver);
    return {
      items: since ? database.listChanges(loads, since) : loads,
      removed: since ? database.listChanges(removals, since) : [],
      syncCursor: database.getSyncCursor(),
    };
  },

  'GET /loads/:id': (database, request) => getAssignedLoad(database, request, 410),

  'PATCH /loads/:id/status': (database, request) => {
    const load = getAssignedLoad(database, request, 409);
    const { status, changedAt } = request.body;
    return load.status === 'delivered' || load.status === status
      ? load
      : database.updateRow('loads', load, { status, [`${status}At`]: changedAt });
  },

  'GET /loads/:id/route': (database, request) => {
    const { pickup, delivery } = getAssignedLoad(database, request, 410);
    if (pickup.lat === null || delivery.lat === null) {
      throw new HttpError(422, 'coordinates_missing');
    }
    return ROUTE_ESTIMATE;
  },
};
