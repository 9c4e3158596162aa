import {
  findCurrentLoad,
  findLoadIdsWithoutTicket,
  getTodayTotals,
  groupLoads,
} from './loadGroups';

function getLocalTime(day, hour, minute = 0) {
  return new Date(2027, 0, day, hour, minute).toISOString();
}

function buildLoad(fields) {
  return { id: 'load', status: 'assigned', scheduledAt: getLocalTime(11, 8), ...fields };
}

function groupLoadsAt(now, loads, loadIdsWithoutTicket = new Set()) {
  return groupLoads(loads, { nowMs: Date.parse(now), loadIdsWithoutTicket });
}

function getGroupNames(groups) {
  return groups.map(({ name }) => name);
}

describe('groupLoads', () => {
  test.each([
    [getLocalTime(10, 23, 59), 'earlier'],
    [getLocalTime(11, 0), 'today'],
    [getLocalTime(11, 23, 59), 'today'],
    [getLocalTime(12, 0), 'upcoming'],
  ])('puts a load scheduled at %s in %s', (scheduledAt, expectedName) => {
    const groups = groupLoadsAt(getLocalTime(11, 9), [buildLoad({ scheduledAt })]);

    expect(getGroupNames(groups)).toEqual([expectedName]);
  });

  test('orders the groups as today, upcoming, earlier', () => {
    const loads = [10, 11, 12].map((day) => buildLoad({ scheduledAt: getLocalTime(day, 8) }));

    expect(getGroupNames(groupLoadsAt(getLocalTime(11, 9), loads))).toEqual([
      'today',
      'upcoming',
      'earlier',
    ]);
  });

  test.each([
    [getLocalTime(12, 10, 59), 'today'],
    [getLocalTime(12, 11, 1), 'earlier'],
  ])('at %s, a load marked loaded at 11 PM the night before is in %s', (now, expectedName) => {
    const load = buildLoad({ status: 'loaded', loadedAt: getLocalTime(11, 23) });

    expect(getGroupNames(groupLoadsAt(now, [load]))).toEqual([expectedName]);
  });

  test('keeps an overdue load in today for the whole day of its delivery', () => {
    const load = buildLoad({ status: 'delivered', deliveredAt: getLocalTime(12, 6) });

    expect(groupLoadsAt(getLocalTime(12, 22), [load])).toEqual([
      { name: 'today', openLoads: [], deliveredLoads: [load] },
    ]);
  });

  test('lists an earlier delivered load only while it lacks a ticket', () => {
    const fields = { status: 'delivered', deliveredAt: getLocalTime(11, 9) };
    const loads = [buildLoad({ id: 'ticketed', ...fields }), buildLoad({ id: 'open', ...fields })];

    expect(groupLoadsAt(getLocalTime(13, 9), loads, new Set(['open']))).toEqual([
      { name: 'earlier', openLoads: [], deliveredLoads: [loads[1]] },
    ]);
  });
});

describe('findLoadIdsWithoutTicket', () => {
  const tickets = [{ loadId: 'ticketed', capturedAt: getLocalTime(10, 9) }];
  const loads = [
    buildLoad({ id: 'old', status: 'delivered', scheduledAt: getLocalTime(9, 8) }),
    buildLoad({ id: 'ticketed', status: 'delivered' }),
    buildLoad({ id: 'recent', status: 'delivered' }),
    buildLoad({ id: 'open', status: 'loaded' }),
  ];

  test('returns the delivered loads that no ticket refers to', () => {
    expect(findLoadIdsWithoutTicket(loads, { tickets, hasOlderTickets: false })).toEqual(
      new Set(['old', 'recent']),
    );
  });

  test('leaves out a load whose ticket may be on a page that is not cached', () => {
    expect(findLoadIdsWithoutTicket(loads, { tickets, hasOlderTickets: true })).toEqual(
      new Set(['recent']),
    );
  });
});

test("totals count today's loads and today's tickets only", () => {
  const now = getLocalTime(11, 12);
  const groups = groupLoadsAt(now, [
    buildLoad({ status: 'delivered', deliveredAt: getLocalTime(11, 9) }),
    buildLoad(),
    buildLoad({ scheduledAt: getLocalTime(12, 8) }),
  ]);
  const tickets = [
    { id: 'today', status: 'queued', netTons: 22.5, capturedAt: getLocalTime(11, 9) },
    { id: 'yesterday', status: 'approved', netTons: 20, capturedAt: getLocalTime(10, 9) },
  ];

  expect(getTodayTotals(groups, tickets, Date.parse(now))).toEqual({
    deliveredCount: 1,
    loadCount: 2,
    ticketCount: 1,
    netTons: 22.5,
  });
});

test('the current load is the one on the truck, ahead of an earlier assigned one', () => {
  const loads = [buildLoad({ id: 'assigned' }), buildLoad({ id: 'loaded', status: 'loaded' })];

  expect(findCurrentLoad(groupLoadsAt(getLocalTime(11, 9), loads)).id).toBe('loaded');
});
