import { findDuplicateTicket, getTicketTotals, groupByCalendarDay } from './history';

function buildTicket(fields) {
  return { id: 'a', ticketNumber: 'T-100', loadId: null, status: 'submitted', ...fields };
}

describe('getTicketTotals', () => {
  test('adds weights exactly', () => {
    const tickets = [0.1, 0.2, null].map((netTons, id) => buildTicket({ id, netTons }));

    expect(getTicketTotals(tickets)).toEqual({ ticketCount: 3, netTons: 0.3 });
  });

  test('leaves out a rejected ticket', () => {
    const tickets = [buildTicket({ status: 'rejected', netTons: 22 })];

    expect(getTicketTotals(tickets)).toEqual({ ticketCount: 0, netTons: 0 });
  });

  test.each([
    ['the correction while it stands', 'submitted', 21],
    ['the original once the correction is rejected', 'rejected', 22],
  ])('counts %s', (description, correctionStatus, netTons) => {
    const tickets = [
      buildTicket({ status: 'approved', netTons: 22, correctedByTicketId: 'b' }),
      buildTicket({ id: 'b', status: correctionStatus, netTons: 21 }),
    ];

    expect(getTicketTotals(tickets)).toEqual({ ticketCount: 1, netTons });
  });

  test('counts only the last of a chain whose middle was rejected', () => {
    const tickets = [
      buildTicket({ status: 'approved', netTons: 22, correctedByTicketId: 'b' }),
      buildTicket({ id: 'b', status: 'rejected', netTons: 21, correctedByTicketId: 'c' }),
      buildTicket({ id: 'c', netTons: 20 }),
    ];

    expect(getTicketTotals(tickets)).toEqual({ ticketCount: 1, netTons: 20 });
  });
});

describe('findDuplicateTicket', () => {
  const candidate = { id: 'new', ticketNumber: 't-100', loadId: null, correctsTicketId: null };

  test('matches the number in any case, with two unscheduled tickets as one load', () => {
    expect(findDuplicateTicket([buildTicket()], candidate)).toBeDefined();
  });

  test.each([
    ['on another load', { loadId: 'load' }, {}],
    ['that was rejected', { status: 'rejected' }, {}],
    ['that is being edited', {}, { id: 'a' }],
    ['that is being corrected', {}, { correctsTicketId: 'a' }],
  ])('ignores a ticket %s', (description, ticketFields, candidateFields) => {
    const tickets = [buildTicket(ticketFields)];

    expect(findDuplicateTicket(tickets, { ...candidate, ...candidateFields })).toBeUndefined();
  });
});

test("groupByCalendarDay splits at the device's midnight", () => {
  const times = [new Date(2027, 0, 11, 0, 0), new Date(2027, 0, 10, 23, 59), new Date(2027, 0, 10)];

  const groups = groupByCalendarDay(times, (time) => time.toISOString());

  expect(groups.map(({ data }) => data.length)).toEqual([1, 2]);
});
