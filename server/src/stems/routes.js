import {Router} from 'express';
import {markDownloaded} from './queries.js';
import {requireStem} from './service.js';

function getStemKey({installId, params}) {
  return {installId, jobId: params.jobId, stemType: params.stemType};
}

/** Resolves with false if the client disconnects first. */
function sendFile(response, root, path) {
  return new Promise((resolve, reject) => {
    response.sendFile(path, {root}, error => {
      if (error && error.code !== 'ECONNABORTED' && error.syscall !== 'write') {
        reject(error);
      } else {
        resolve(!error);
      }
    });
  });
}

/** A resumed download ends with a range that holds the last byte. */
function hasSentLastByte(response, sizeBytes) {
  if (response.statusCode === 206) {
    return response.get('Content-Range').includes(`-${sizeBytes - 1}/`);
  }
  return response.statusCode === 200;
}

export function createStemRoutes(context) {
  const {database, storage} = context;
  const router = Router();

  router.get('/jobs/:jobId/stems/:stemType', async (request, response) => {
    const stem = await requireStem(context, getStemKey(request));
    const directory = storage.stems.getPath(stem.jobId);
    response.type('audio/flac');
    const isSent = await sendFile(response, directory, stem.audioPath);
    if (isSent && hasSentLastByte(response, stem.sizeBytes)) {
      await markDownloaded(database, stem);
    }
  });

  router.get(
    '/jobs/:jobId/stems/:stemType/peaks',
    async (request, response) => {
      const stem = await requireStem(context, getStemKey(request));
      const directory = storage.stems.getPath(stem.jobId);
      response.type('application/octet-stream');
      await sendFile(response, directory, stem.peaksPath);
    },
  );

  return router;
}
