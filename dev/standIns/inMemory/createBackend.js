import { Buffer } from 'node:buffer';

import { ACCOUNT_ROUTES, authenticate, PUBLIC_ROUTES } from './accountRoutes';
import { createDatabase, HttpError } from './database';
import { createDispatchActions } from './dispatchActions';
import { LOAD_ROUTES } from './loadRoutes';
import { MESSAGE_ROUTES } from './messageRoutes';
import { isComplete, TICKET_ROUTES } from './ticketRoutes';

const DRIVER_ROUTES = { ...ACCOUNT_ROUTES, ...LOAD_ROUTES, ...MESSAGE_ROUTES, ...TICKET_ROUTES };
const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;
const LOGIN_PAGE = { status: 200, data: '<html><body>Accept the Wi-Fi terms</body></html>' };

async function readBody(data) {
  if (!(data instanceof FormData)) {
    return data ? JSON.parse(data) : undefined;
  }
  const file = data.get('photos');
  return { fileName: file.name, bytes: Buffer.from(await file.arrayBuffer()).toString('latin1') };
}

async function parseRequest({ method, url, headers, params = {}, data }) {
  const [id, childId] = url.match(UUID_PATTERN) ?? [];
  return {
    route: `${method.toUpperCase()} ${url.replace(UUID_PATTERN, ':id')}`,
    token: headers.Authorization?.replace('Bearer ', ''),
    body: await readBody(data),
    id,
    childId,
    params,
  };
}

function createErrorResponse({ status, code }) {
  return { status, data: JSON.stringify({ code, message: code }) };
}

function handleRequest(database, request) {
  const { route, token } = request;
  let status = 200;
  try {
    const driver = route in PUBLIC_ROUTES ? null : authenticate(database, token);
    const handler = PUBLIC_ROUTES[route] ?? DRIVER_ROUTES[route];
    const result = handler(database, { ...request, driver, setStatus: (code) => (status = code) });
    return result === undefined ? { status: 204 } : { status, data: JSON.stringify(result) };
  } catch (error) {
    if (error instanceof HttpError) {
      return createErrorResponse(error);
    }
    throw error;
  }
}

const createPendingPromise = () => new Promise(() => {});
const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

const FAULT_HANDLERS = {
  fail: (respond, { status = 500, code = 'internal_error' }) =>
    createErrorResponse({ status, code }),
  stall: createPendingPromise,
  loginPage: () => LOGIN_PAGE,
  disconnect: () => Promise.reject(new Error('Network Error')),
  dropResponse(respond) {
    respond();
    throw new Error('Network Error');
  },
  // The server handles the request after the delay, even if the client has timed out by then.
  delayRequest: (respond, { delayMs }) => waitForDuration(delayMs).then(respond),
  delayResponse(respond, { delayMs }) {
    const response = respond();
    return waitForDuration(delayMs).then(() => response);
  },
};

/** Applies what axios expects of a transport: the timeout, the abort signal and the status. */
async function settleResponse(config, responsePromise) {
  let timeoutId;
  const interruption = new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => reject(new Error('Timeout')), config.timeout);
    config.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
  });
  try {
    const response = { headers: {}, ...(await Promise.race([responsePromise, interruption])) };
    if (response.status >= 400) {
      throw Object.assign(new Error(`HTTP ${response.status}`), { response });
    }
    return response;
  } finally {
    clearTimeout(timeoutId);
  }
}

/**
 * An in-memory stand-in for the server. `httpTransport` is an axios adapter, so the app's real
 * API client runs on top of it. e2e/contract.spec.js holds it to the real server's behavior.
 */
export function createBackend() {
  const database = createDatabase();
  const requests = [];
  let faults = [];

  function takeFault(request) {
    const fault = faults.find(
      ({ route, matches, count }) =>
        count > 0 && (!route || route === request.route) && (!matches || matches(request)),
    );
    if (fault) {
      fault.count -= 1;
    }
    return fault;
  }

  async function getResponse(config) {
    const request = await parseRequest(config);
    requests.push(request);
    config.onUploadProgress?.({ progress: 0.5 });
    const respond = () => handleRequest(database, request);
    const fault = takeFault(request);
    return fault ? FAULT_HANDLERS[fault.type](respond, fault) : respond();
  }

  return {
    ...createDispatchActions(database),
    database,
    httpTransport: (config) => settleResponse(config, getResponse(config)),

    /** `route` is written as in the route tables, such as 'POST /tickets/:id/photos'. */
    getRequests: (route) => requests.filter((request) => !route || request.route === route),

    /** The complete tickets, as dispatch sees them. */
    getTickets: () => [...database.tickets.values()].filter(isComplete),

    getPhotos: ({ id, photoKeys }) => photoKeys.map((key) => database.photos.get(`${id}/${key}`)),

    /**
     * Makes the next `count` requests on `route` (default: all) for which `matches(request)` holds
     * meet the fault `type`, a key of FAULT_HANDLERS. 'fail' takes `status` and `code`.
     */
    injectFault(fault) {
      faults.push({ count: Infinity, ...fault });
    },

    clearFaults() {
      faults = [];
    },
  };
}
