import {Router} from 'express';
import {deleteUploadWithJobs} from '../jobs/service.js';
import {
  completeUpload,
  createUpload,
  getUploadStatus,
  storePart,
} from './service.js';

function getUploadKey({installId, params}) {
  return {installId, uploadId: params.uploadId};
}

export function createUploadRoutes(context) {
  const router = Router();

  router.post('/uploads', async (request, response) => {
    const {installId, clientAddress, body} = request;
    const client = {installId, clientAddress};
    const upload = await createUpload(context, client, body.sizeBytes);
    response.status(201).json(upload);
  });

  router.get('/uploads/:uploadId', async (request, response) => {
    response.json(await getUploadStatus(context, getUploadKey(request)));
  });

  router.delete('/uploads/:uploadId', async (request, response) => {
    await deleteUploadWithJobs(context, getUploadKey(request));
    response.status(204).end();
  });

  router.put(
    '/uploads/:uploadId/parts/:partNumber',
    async (request, response) => {
      await storePart(context, getUploadKey(request), {
        partNumber: Number(request.params.partNumber),
        body: request,
      });
      response.status(204).end();
    },
  );

  router.post('/uploads/:uploadId/complete', async (request, response) => {
    const key = getUploadKey(request);
    response.json(await completeUpload(context, key, request.body?.sha256));
  });

  return router;
}
