import {rateLimit} from 'express-rate-limit';
import {ApiError} from '../errors.js';

const WINDOW_MS = 60000;

/**
 * Limits the requests per minute that share a value of `request[keyName]`.
 * Each API process counts on its own. The library sets Retry-After.
 *
 * @param {'clientAddress' | 'installId'} keyName
 * @param {number} limit
 */
export function createRateLimiter(keyName, limit) {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit,
    keyGenerator: request => request[keyName],
    handler: (request, response, next) =>
      next(
        new ApiError(
          'rate_limited',
          `More than ${limit} requests per minute have this ${keyName}`,
        ),
      ),
  });
}
