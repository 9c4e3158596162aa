import dayjs from 'dayjs';

/** A ticket is for a haul that has happened, so loads of later days come last. */
export function sortLoadsByRelevance(loads, nowMs) {
  const isLaterDay = (load) => Number(dayjs(load.scheduledAt).isAfter(nowMs, 'day'));
  const getDistanceMs = (load) => Math.abs(Date.parse(load.scheduledAt) - nowMs);
  return [...loads].sort(
    (left, right) =>
      isLaterDay(left) - isLaterDay(right) || getDistanceMs(left) - getDistanceMs(right),
  );
}
