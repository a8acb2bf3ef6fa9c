/** The API for development: fake purchases, and access from the preview. */
import './environment.js';
import cors from 'cors';
import helmet from 'helmet';
import {runApi} from '../src/http/server.js';
import {fakePurchaseVerifier} from './fakePurchaseVerifier.js';

await runApi({
  purchaseVerifier: fakePurchaseVerifier,
  // The browser preview runs on another origin.
  headerMiddleware: [
    helmet({crossOriginResourcePolicy: {policy: 'cross-origin'}}),
    cors({exposedHeaders: ['Content-Range', 'Retry-After']}),
  ],
  validateResponses: true,
});
