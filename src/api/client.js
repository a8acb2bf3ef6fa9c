import axios from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

/** The rejection reason of every failed API request. */
export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {string} details.message
   * @param {string} details.errorCode The server's code; `network_error` when
   *   no response arrived; `http_error` when the response had no code.
   * @param {number | null} [details.status] Null when no response arrived.
   * @param {number | null} [details.retryAfterMs] From the Retry-After header.
   */
  constructor({message, errorCode, status = null, retryAfterMs = null}) {
    super(message);
    this.name = 'ApiError';
    this.errorCode = errorCode;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Whether repeating the request that threw `error` may succeed. */
export function isTransientError(error) {
  return (
    error instanceof ApiError &&
    ([null, 408, 429].includes(error.status) || error.status >= 500)
  );
}

function convertToApiError({message, response}) {
  if (!response) {
    return new ApiError({message, errorCode: 'network_error'});
  }
  const retryAfterSeconds = Number(response.headers['retry-after']);
  return new ApiError({
    message: response.data?.message ?? message,
    errorCode: response.data?.errorCode ?? 'http_error',
    status: response.status,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null,
  });
}

/**
 * Creates the axios instance that every API module takes as first argument.
 *
 * @param {{baseUrl: string, getInstallId: () => string}} options
 * @returns {import('axios').AxiosInstance & {getIdentityHeaders: () => object}}
 *   `getIdentityHeaders` serves native downloads, which bypass axios.
 */
export function createApiClient({baseUrl, getInstallId}) {
  const client = axios.create({baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS});
  const getIdentityHeaders = () => ({'X-Install-Id': getInstallId()});

  client.interceptors.request.use(config => {
    config.headers.set(getIdentityHeaders());
    return config;
  });
  client.interceptors.response.use(undefined, error => {
    throw convertToApiError(error);
  });
  return Object.assign(client, {getIdentityHeaders});
}
