/** An expected failure. `code` selects the text that the driver reads; `message` is for logs. */
export class CodedError extends Error {
  constructor(code, message, { cause, isRetryable = false } = {}) {
    super(message, { cause });
    this.code = code;
    this.isRetryable = isRetryable;
  }
}

export class ApiError extends CodedError {
  constructor(code, message, { status = null, ...options } = {}) {
    super(code, message, options);
    this.status = status;
  }
}

export function createNetworkError(message, cause) {
  return new ApiError('network_error', message, { cause, isRetryable: true });
}

/**
 * Classifies a failed request. Only a body with a `code` is the server's own answer: a proxy or a
 * Wi-Fi login page can send any status, and says nothing about the ticket or the session.
 */
export function toApiError(axiosError) {
  const { status, data } = axiosError.response ?? {};
  if (typeof data?.code !== 'string') {
    return createNetworkError(axiosError.message, axiosError);
  }
  return new ApiError(data.code, `HTTP ${status}: ${data.message}`, {
    status,
    isRetryable: status >= 500 || status === 408 || status === 429,
  });
}
