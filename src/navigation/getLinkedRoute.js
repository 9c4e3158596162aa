import { ROUTES } from './routeNames';

/** Returns the route of the ticket, else the load, that a message links to, or null. */
export function getLinkedRoute({ ticketId, loadId }) {
  if (ticketId) {
    return { name: ROUTES.TICKET_DETAIL, params: { ticketId } };
  }
  return loadId ? { name: ROUTES.LOAD_DETAIL, params: { loadId } } : null;
}
