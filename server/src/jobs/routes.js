import {Router} from 'express';
import {cancelJob, createJob, deleteJob, getJob} from './service.js';

function getJobKey({installId, params}) {
  return {installId, jobId: params.jobId};
}

export function createJobRoutes(context) {
  const router = Router();

  router.post('/jobs', async ({installId, body}, response) => {
    response.status(201).json(await createJob(context, installId, body));
  });

  router.get('/jobs/:jobId', async (request, response) => {
    response.json(await getJob(context, getJobKey(request)));
  });

  router.post('/jobs/:jobId/cancel', async (request, response) => {
    response.json(await cancelJob(context, getJobKey(request)));
  });

  router.delete('/jobs/:jobId', async (request, response) => {
    await deleteJob(context, getJobKey(request));
    response.status(204).end();
  });

  return router;
}
