import { LOAD_STEPS } from './loadProgress';

const TIME_FIELDS = { loaded: 'loadedAt', delivered: 'deliveredAt' };
const DELIVERED_RETENTION_MS = 7 * 24 * 60 * 60_000;

/** Applies a status change that waits to sync. Like the server, it only moves forward. */
export function applyStatusChange(load, { status, changedAt }) {
  return LOAD_STEPS.indexOf(status) > LOAD_STEPS.indexOf(load.status)
    ? { ...load, status, [TIME_FIELDS[status]]: changedAt, hasPendingChange: true }
    : load;
}

/** A delta never removes a delivered load, so the app applies the server's retention itself. */
export function isPastRetention(load, nowMs) {
  const deliveredAtMs = Date.parse(load.deliveredAt ?? load.updatedAt);
  return load.status === 'delivered' && nowMs - deliveredAtMs > DELIVERED_RETENTION_MS;
}

/** Identifies the coordinates that a route estimate was computed for. */
export function getRouteKey({ pickup, delivery }) {
  return [pickup.lat, pickup.lng, delivery.lat, delivery.lng].join(',');
}
