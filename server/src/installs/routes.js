import {Router} from 'express';
import {countRecording, registerInstall} from './service.js';

export function createInstallRoutes(context) {
  const router = Router();

  router.post('/installs', async ({installId}, response) => {
    response.json(await registerInstall(context, installId));
  });

  router.put('/usage/recordings/:trackId', async (request, response) => {
    const {installId, params} = request;
    response.json(await countRecording(context, installId, params.trackId));
  });

  return router;
}
