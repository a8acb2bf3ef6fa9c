import {ApiError} from '../errors.js';
import {isStorageFullError} from '../storage.js';

const LIBRARY_ERROR_CODES = {404: 'not_found', 413: 'body_too_large'};

function describeError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (isStorageFullError(error)) {
    return new ApiError('storage_full', 'The storage volume is full');
  }
  // A refusal by Express, its body parser or the contract validator.
  if (error.status >= 400 && error.status < 500) {
    return {
      status: error.status,
      errorCode: LIBRARY_ERROR_CODES[error.status] ?? 'invalid_request',
      // sendFile marks a message that names a path with `expose: false`.
      message: error.expose === false ? 'The file is missing' : error.message,
    };
  }
  return new ApiError('internal_error', 'An unexpected error occurred');
}

/** Answers any error with `{errorCode, message}`. */
export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const {status, errorCode, message, retryAfterSeconds} = describeError(error);
  if (status >= 500) {
    // pino-http logs this property together with the request.
    response.err = error;
  }
  if (retryAfterSeconds) {
    response.set('Retry-After', retryAfterSeconds);
  }
  // A failed download has already set an audio content type.
  response.status(status).type('json').json({errorCode, message});
}
