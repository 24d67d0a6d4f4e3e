const OUTAGE_CODES = ['network_error', 'timeout', 'service_unavailable'];

/** A failed request, in the shape of the server's error response. */
export class ApiError extends Error {
  constructor({ code, message, params = {}, status = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.params = params;
    this.status = status;
  }
}

/** @param {import('axios').AxiosError} error */
export function convertToApiError({ response, code, message, config }) {
  if (!response) {
    // Android reports a timeout as a network error.
    const isTimeout = code === 'ETIMEDOUT' || Date.now() >= config?.deadline;
    return new ApiError({ code: isTimeout ? 'timeout' : 'network_error', message });
  }
  if (response.data?.code) {
    return new ApiError({ ...response.data, status: response.status });
  }
  // A response without a `code` comes from a proxy or a captive portal, not from the server.
  return new ApiError({ code: 'service_unavailable', message, status: response.status });
}

/** Tells whether `error` means that the server could not answer, so that a retry can succeed. */
export function isOutageError(error) {
  return OUTAGE_CODES.includes(error.code);
}
