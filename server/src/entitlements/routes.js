import {Router} from 'express';
import {registerPurchase} from './service.js';

export function createEntitlementRoutes(context) {
  const router = Router();

  router.put('/entitlement', async ({installId, body}, response) => {
    response.json(await registerPurchase(context, installId, body));
  });

  return router;
}
