import {join} from 'node:path';
import express from 'express';
import {middleware as validateContract} from 'express-openapi-validator';
import helmet from 'helmet';
import {createEntitlementRoutes} from '../entitlements/routes.js';
import {ApiError} from '../errors.js';
import {createEstimateRoutes} from '../estimates/routes.js';
import {createEstimator} from '../estimates/service.js';
import {createInstallRoutes} from '../installs/routes.js';
import {createJobRoutes} from '../jobs/routes.js';
import {createStemRoutes} from '../stems/routes.js';
import {createUploadRoutes} from '../uploads/routes.js';
import {handleError} from './errorHandler.js';
import {identifyAddress, identifyInstall} from './identity.js';
import {createRateLimiter} from './rateLimiter.js';
import {createRequestLogger} from './requestLogger.js';

const CONTRACT_PATH = join(import.meta.dirname, '../../openapi.yaml');
// The largest JSON body holds a purchase token of up to 16 KiB.
const MAX_JSON_BYTES = 32 * 1024;

/**
 * @typedef {object} AppOptions
 * @property {import('../entitlements/verifier.js').PurchaseVerifier} purchaseVerifier
 * @property {import('express').RequestHandler[]} [headerMiddleware]
 *   Sets the security headers of every response.
 * @property {boolean} [validateResponses] Holds responses to openapi.yaml too.
 */

/**
 * @param {import('../context.js').Context} baseContext
 * @param {AppOptions} options
 */
export function createApp(
  baseContext,
  {purchaseVerifier, headerMiddleware = [helmet()], validateResponses = false},
) {
  const {config, database, logger} = baseContext;
  const context = {
    ...baseContext,
    purchaseVerifier,
    estimator: createEstimator(database),
  };
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.use(createRequestLogger(logger), headerMiddleware, forbidCaching);
  app.use(identifyAddress);
  app.use(
    createRateLimiter('clientAddress', config.maxRequestsPerMinute.address),
  );

  app.get('/health', async (request, response) => {
    await database.query('SELECT 1');
    response.json({status: 'ok'});
  });

  app.use(identifyInstall);
  app.use(createRateLimiter('installId', config.maxRequestsPerMinute.install));
  app.use(express.json({limit: MAX_JSON_BYTES}));
  app.use(
    validateContract({
      apiSpec: CONTRACT_PATH,
      fileUploader: false,
      validateResponses,
    }),
  );
  app.use(
    createInstallRoutes(context),
    createEntitlementRoutes(context),
    createEstimateRoutes(context),
    createUploadRoutes(context),
    createJobRoutes(context),
    createStemRoutes(context),
  );
  app.use(rejectUnknownRoute, handleError);
  return app;
}

/** Responses depend on X-Install-Id, which a shared cache would ignore. */
function forbidCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function rejectUnknownRoute(request) {
  throw new ApiError('not_found', `No route matches path=${request.path}`);
}
