import {Router} from 'express';

export function createEstimateRoutes({estimator}) {
  const router = Router();

  router.get('/estimate', async ({query}, response) => {
    const durationMs = Number(query.durationMs);
    const estimatedProcessingMs = await estimator.estimateNewJobMs(durationMs);
    response.json({estimatedProcessingMs});
  });

  return router;
}
