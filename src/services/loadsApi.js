/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const LOAD_KEYS = ['id', 'status', 'updatedAt'];

export function createLoadsApi({ sendRequest }) {
  return {
    /** @returns {Promise<Schemas['LoadSync']>} */
    listLoads: (context, { since }) =>
      sendRequest(context, {
        url: '/loads',
        params: { since },
        responseKeys: ['items', 'removed', 'syncCursor'],
      }),

    /** @returns {Promise<Schemas['Load']>} */
    getLoad: (context, loadId) =>
      sendRequest(context, { url: `/loads/${loadId}`, responseKeys: LOAD_KEYS }),

    /** @returns {Promise<Schemas['Load']>} */
    updateStatus: (context, { loadId, status, changedAt }) =>
      sendRequest(context, {
        method: 'patch',
        url: `/loads/${loadId}/status`,
        data: { status, changedAt },
        responseKeys: LOAD_KEYS,
      }),

    /** @returns {Promise<Schemas['RouteEstimate']>} */
    getRouteEstimate: (context, loadId) =>
      sendRequest(context, {
        url: `/loads/${loadId}/route`,
        responseKeys: ['distanceKm', 'durationMin'],
      }),
  };
}
