import { getTicketTotals } from './history';

/** The statuses that a driver moves a load through, in order. */
export const LOAD_STEPS = ['assigned', 'loaded', 'delivered'];

/** No road truck carries more, so a larger quantity takes several trips. */
const MAX_SINGLE_TRIP_TONS = 40;

/** Returns undefined for a delivered or cancelled load. */
export function getNextLoadStatus(status) {
  return LOAD_STEPS.includes(status) ? LOAD_STEPS[LOAD_STEPS.indexOf(status) + 1] : undefined;
}

/**
 * Returns how much of a load that takes several tickets has been hauled, in the load's unit.
 * Returns null for a single trip, and for cubic yards, which tickets do not record.
 */
export function getHauledQuantity(load, tickets) {
  const { ticketCount, netTons } = getTicketTotals(tickets);
  if (load.unit === 'load' && load.quantity > 1 && ticketCount > 0) {
    return ticketCount;
  }
  const isMultiTrip = ticketCount > 1 || load.quantity > MAX_SINGLE_TRIP_TONS;
  return load.unit === 'ton' && isMultiTrip && netTons > 0 ? netTons : null;
}
