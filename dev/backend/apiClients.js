const { randomUUID } = require('node:crypto');
const { create: createAxios } = require('axios');

function createHttpClient(apiBaseUrl, credential) {
  const http = createAxios({
    baseURL: apiBaseUrl,
    headers: credential ? { Authorization: `Bearer ${credential}` } : {},
    proxy: false,
  });
  http.interceptors.response.use(
    (response) => response.data,
    (error) => {
      const { config, response } = error;
      const body = Buffer.isBuffer(response?.data)
        ? response.data.toString()
        : JSON.stringify(response?.data);
      const result = response ? `returned ${response.status} ${body}` : `failed (${error.code})`;
      const message = `${config.method.toUpperCase()} ${http.getUri(config)} ${result}`;
      throw Object.assign(new Error(message), { status: response?.status });
    },
  );
  return http;
}

async function listAllItems(http, url, filters) {
  const items = [];
  let cursor;
  do {
    const page = await http.get(url, { params: { ...filters, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** One method for each call of the dispatch API. The list methods read every page. */
function createDispatchClient({ apiBaseUrl, apiKey }) {
  const http = createHttpClient(`${apiBaseUrl}/dispatch`, apiKey);
  return {
    getCompany: () => http.get('/company'),
    updateCompany: (changes) => http.patch('/company', changes),
    listDrivers: () => listAllItems(http, '/drivers'),
    createDriver: (driver) => http.post('/drivers', driver),
    updateDriver: (driverId, changes) => http.patch(`/drivers/${driverId}`, changes),
    listLoads: (filters) => listAllItems(http, '/loads', filters),
    createLoad: (load) => http.post('/loads', load),
    updateLoad: (loadId, changes) => http.patch(`/loads/${loadId}`, changes),
    listMessages: (filters) => listAllItems(http, '/messages', filters),
    sendMessage: (message) => http.post('/messages', message),
    listTickets: (filters) => listAllItems(http, '/tickets', filters),
    getTicketPhoto: (ticketId, photoKey) =>
      http.get(`/tickets/${ticketId}/photos/${photoKey}`, { responseType: 'arraybuffer' }),
    approveTicket: (ticketId) => http.post(`/tickets/${ticketId}/approve`),
    rejectTicket: (ticketId, reason) => http.post(`/tickets/${ticketId}/reject`, { reason }),
    exportTickets: (filters) =>
      http.get('/tickets.csv', { params: filters, responseType: 'arraybuffer' }),
  };
}

/** Signs in, and resolves to the driver calls that seed data and tests need. */
async function createDriverClient({ apiBaseUrl, companyCode, username, password }) {
  const credentials = { companyCode, username, password };
  const { token } = await createHttpClient(apiBaseUrl).post('/auth/login', credentials);
  const http = createHttpClient(apiBaseUrl, token);

  /** `photos` holds one JPEG buffer for each photo. */
  async function submitTicket({ photos, ...fields }) {
    const photoKeys = photos.map(() => randomUUID());
    const record = { id: randomUUID(), capturedAt: new Date(), photoKeys, ...fields };
    let ticket = await http.post('/tickets', record);
    for (const [index, photo] of photos.entries()) {
      const form = new FormData();
      form.append('photos', new Blob([photo], { type: 'image/jpeg' }), `${photoKeys[index]}.jpg`);
      ticket = await http.post(`/tickets/${ticket.id}/photos`, form);
    }
    return ticket;
  }

  return {
    submitTicket,
    changeLoadStatus: (loadId, change) => http.patch(`/loads/${loadId}/status`, change),
    listMessages: () => listAllItems(http, '/messages'),
    markMessageRead: (messageId) => http.post(`/messages/${messageId}/read`),
  };
}

module.exports = { createDispatchClient, createDriverClient };
