/** Every `errorCode` that the API answers with, and its HTTP status. */
const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_part: 400,
  invalid_install_id: 401,
  quota_exceeded: 402,
  not_found: 404,
  upload_incomplete: 409,
  body_too_large: 413,
  file_too_large: 413,
  checksum_mismatch: 422,
  unreadable_audio: 422,
  invalid_purchase: 422,
  rate_limited: 429,
  too_many_uploads: 429,
  internal_error: 500,
  service_unavailable: 503,
  store_unavailable: 503,
  storage_full: 507,
};

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  name = 'ApiError';

  /**
   * @param {keyof typeof STATUS_BY_ERROR_CODE} errorCode
   * @param {string} message
   * @param {{cause?: Error, retryAfterSeconds?: number}} [options]
   */
  constructor(errorCode, message, {cause, retryAfterSeconds} = {}) {
    super(message, {cause});
    this.errorCode = errorCode;
    this.status = STATUS_BY_ERROR_CODE[errorCode];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
