/**
 * @typedef {object} FakeResponse
 * @property {number} status
 * @property {object | Buffer} [body]
 * @property {Record<string, string>} [headers]
 */

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_part: 400,
  quota_exceeded: 402,
  not_found: 404,
  upload_incomplete: 409,
  file_too_large: 413,
  checksum_mismatch: 422,
  unreadable_audio: 422,
  invalid_purchase: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  store_unavailable: 503,
  storage_full: 507,
};

/** Thrown by an operation to answer with the API's error body. */
export class Refusal extends Error {
  constructor(errorCode, headers = {}) {
    super(`The fake API refused the request with errorCode=${errorCode}`);
    /** @type {FakeResponse} */
    this.response = {
      status: STATUS_BY_ERROR_CODE[errorCode],
      headers,
      body: {errorCode, message: this.message},
    };
  }
}

export function getOrRefuse(resourcesById, id) {
  if (!resourcesById.has(id)) {
    throw new Refusal('not_found');
  }
  return resourcesById.get(id);
}
