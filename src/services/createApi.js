import { createApiClient } from './apiClient';
import { createAuthApi } from './authApi';
import { createLoadsApi } from './loadsApi';
import { createMessagesApi } from './messagesApi';
import { createTicketsApi } from './ticketsApi';

/** Every request function takes a RequestContext (see apiClient.js) as its first argument. */
export function createApi({ baseUrl, httpTransport }) {
  const client = createApiClient({ baseUrl, httpTransport });
  return {
    auth: createAuthApi(client),
    loads: createLoadsApi(client),
    messages: createMessagesApi(client),
    tickets: createTicketsApi(client),
    checkReady: (context) => client.sendRequest(context, { url: '/ready' }),
  };
}
