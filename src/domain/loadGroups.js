import dayjs from 'dayjs';

import { getTicketTotals } from './history';

/** A load worked on this recently stays in Today across midnight, for night shifts. */
const RECENT_ACTIVITY_MS = 12 * 60 * 60 * 1000;
const GROUP_NAMES = ['today', 'upcoming', 'earlier'];

function getDayRange(nowMs) {
  const dayStart = dayjs(nowMs).startOf('day');
  return { startMs: dayStart.valueOf(), endMs: dayStart.add(1, 'day').valueOf() };
}

function getGroupName(load, { startMs, endMs }, nowMs) {
  const activityAt = { loaded: load.loadedAt, delivered: load.deliveredAt }[load.status];
  if (activityAt && Date.parse(activityAt) >= Math.min(startMs, nowMs - RECENT_ACTIVITY_MS)) {
    return 'today';
  }
  const scheduledMs = Date.parse(load.scheduledAt);
  if (scheduledMs < startMs) {
    return 'earlier';
  }
  return scheduledMs < endMs ? 'today' : 'upcoming';
}

/**
 * Returns the ids of the delivered loads that have no ticket. `tickets` is newest first. With
 * `hasOlderTickets`, a load from before the oldest of them is left out: its ticket may exist.
 */
export function findLoadIdsWithoutTicket(loads, { tickets, hasOlderTickets }) {
  const ticketedLoadIds = new Set(tickets.map((ticket) => ticket.loadId));
  const oldestServerTicket = tickets.filter((ticket) => !ticket.isLocal).pop();
  const isCovered = (load) =>
    !hasOlderTickets || Date.parse(load.scheduledAt) > Date.parse(oldestServerTicket?.capturedAt);

  return new Set(
    loads
      .filter((load) => load.status === 'delivered')
      .filter((load) => !ticketedLoadIds.has(load.id) && isCovered(load))
      .map((load) => load.id),
  );
}

/**
 * Returns the non-empty groups as `{ name, openLoads, deliveredLoads }`, keeping the order of
 * `loads`. Outside Today, a delivered load is listed only while it lacks a ticket.
 */
export function groupLoads(loads, { nowMs, loadIdsWithoutTicket }) {
  const dayRange = getDayRange(nowMs);
  const groups = new Map(
    GROUP_NAMES.map((name) => [name, { name, openLoads: [], deliveredLoads: [] }]),
  );
  for (const load of loads) {
    const group = groups.get(getGroupName(load, dayRange, nowMs));
    if (load.status !== 'delivered') {
      group.openLoads.push(load);
    } else if (group.name === 'today' || loadIdsWithoutTicket.has(load.id)) {
      group.deliveredLoads.push(load);
    }
  }
  return [...groups.values()].filter(
    (group) => group.openLoads.length + group.deliveredLoads.length > 0,
  );
}

/** Returns the totals of the Today group and of the tickets captured on the day of `nowMs`. */
export function getTodayTotals(groups, tickets, nowMs) {
  const { startMs, endMs } = getDayRange(nowMs);
  const { openLoads = [], deliveredLoads = [] } = groups.find(({ name }) => name === 'today') ?? {};
  const todayTickets = tickets.filter((ticket) => {
    const capturedMs = Date.parse(ticket.capturedAt);
    return capturedMs >= startMs && capturedMs < endMs;
  });
  return {
    deliveredCount: deliveredLoads.length,
    loadCount: openLoads.length + deliveredLoads.length,
    ...getTicketTotals(todayTickets),
  };
}

/** Returns the load that the driver is hauling, else the next one, else the first listed. */
export function findCurrentLoad(groups) {
  const openLoads = groups.flatMap((group) => group.openLoads);
  return (
    openLoads.find((load) => load.status === 'loaded') ??
    openLoads[0] ??
    groups[0]?.deliveredLoads[0]
  );
}
