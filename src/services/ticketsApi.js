import { getAuthorizationHeaders } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** Below STALE_ATTEMPT_MS, so that a slow upload times out before it counts as stale. */
const PHOTO_TIMEOUT_MS = 4 * 60_000;
const TICKET_KEYS = ['id', 'revision', 'status', 'missingPhotoKeys'];

export function createTicketsApi({ sendRequest, getUrl }) {
  return {
    /**
     * @param {Schemas['TicketCreate']} ticket
     * @returns {Promise<Schemas['Ticket']>}
     */
    postTicket: (context, ticket) =>
      sendRequest(context, {
        method: 'post',
        url: '/tickets',
        data: ticket,
        responseKeys: TICKET_KEYS,
      }),

    /** @returns {Promise<Schemas['Ticket']>} */
    postPhoto: (context, { ticketId, photoPart, onProgress }) => {
      const formData = new FormData();
      formData.append('photos', photoPart);
      return sendRequest(context, {
        method: 'post',
        url: `/tickets/${ticketId}/photos`,
        data: formData,
        timeout: PHOTO_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
        responseKeys: TICKET_KEYS,
      });
    },

    deleteTicket: (context, ticketId) =>
      sendRequest(context, { method: 'delete', url: `/tickets/${ticketId}` }),

    /** @returns {Promise<Schemas['Ticket']>} */
    getTicket: (context, ticketId) =>
      sendRequest(context, { url: `/tickets/${ticketId}`, responseKeys: TICKET_KEYS }),

    /** @returns {Promise<Schemas['TicketPage']>} */
    listTickets: (context, params) =>
      sendRequest(context, { url: '/tickets', params, responseKeys: ['items', 'syncCursor'] }),

    /** The source for an image view or a download; it makes no request itself. */
    getPhotoSource: (token, { ticketId, photoKey, size }) => ({
      uri: getUrl(`/tickets/${ticketId}/photos/${photoKey}`, { size }),
      headers: getAuthorizationHeaders(token),
    }),
  };
}
