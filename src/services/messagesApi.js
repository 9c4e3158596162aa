/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function createMessagesApi({ sendRequest }) {
  return {
    /** @returns {Promise<Schemas['MessagePage']>} */
    listMessages: (context, params) =>
      sendRequest(context, { url: '/messages', params, responseKeys: ['items', 'syncCursor'] }),

    markRead: (context, { messageId, readAt }) =>
      sendRequest(context, {
        method: 'post',
        url: `/messages/${messageId}/read`,
        data: { readAt },
      }),

    registerDevice: (context, { pushToken, language }) =>
      sendRequest(context, { method: 'post', url: '/devices', data: { pushToken, language } }),
  };
}
