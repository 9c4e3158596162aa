import { create as createAxiosInstance } from 'axios';

import { createNetworkError, toApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Binds a request to the session that started it.
 * @typedef {{ token?: string, signal?: AbortSignal }} RequestContext
 */

export function getAuthorizationHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function hasExpectedBody({ status, data }, responseKeys) {
  return responseKeys ? responseKeys.every((key) => data?.[key] !== undefined) : status === 204;
}

export function createApiClient({ baseUrl, httpTransport }) {
  const httpClient = createAxiosInstance({
    baseURL: baseUrl,
    adapter: httpTransport,
    timeout: REQUEST_TIMEOUT_MS,
  });

  /**
   * Resolves to the response body, or rejects with an ApiError. The body must have `responseKeys`;
   * without them the status must be 204. A Wi-Fi login page answers 200 and meets neither.
   * @param {RequestContext} context
   */
  async function sendRequest({ token, signal }, { responseKeys, ...config }) {
    const response = await httpClient
      .request({ ...config, headers: getAuthorizationHeaders(token), signal })
      .catch((error) => Promise.reject(toApiError(error)));
    if (!hasExpectedBody(response, responseKeys)) {
      throw createNetworkError(`Unexpected body in HTTP ${response.status} from ${config.url}`);
    }
    return response.data;
  }

  return { sendRequest, getUrl: (url, params) => httpClient.getUri({ url, params }) };
}
