import { getOwnRow, listOwnRows } from './database';

export const MESSAGE_ROUTES = {
  'GET /messages': (database, { driver, params }) =>
    database.listFeed(listOwnRows(database.messages, driver), 'sentAt', params),

  'POST /messages/:id/read': (database, { driver, id, body }) => {
    const message = getOwnRow(database.messages, id, driver);
    if (!message.read) {
      database.updateRow('messages', message, { read: true, readAt: body.readAt });
    }
  },
};
