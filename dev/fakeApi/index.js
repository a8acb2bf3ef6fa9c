import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import cors from 'cors';
import express from 'express';
import {middleware as validateOpenApi} from 'express-openapi-validator';
import {parse as parseYaml} from 'yaml';
import {createFakeBackend, routes} from './backend';
import {toneMedia} from './toneMedia';

const OPENAPI_PATH = path.join(__dirname, '../../server/openapi.yaml');

function sendValidationError(error, request, response, _next) {
  const status = error.status ?? 500;
  const errorCode = status < 500 ? 'invalid_request' : 'internal_error';
  response
    .status(status)
    .type('json')
    .json({errorCode, message: error.message});
}

function createApp(handleRequest, partSizeBytes) {
  // Given a path, the validator uses import(), which Jest does not support.
  const apiSpec = parseYaml(readFileSync(OPENAPI_PATH, 'utf8'));
  const app = express();
  app.use(cors({exposedHeaders: ['Retry-After']}));
  app.use(express.json(), express.raw({limit: partSizeBytes}));
  app.use(validateOpenApi({apiSpec, validateResponses: true}));
  for (const route of routes) {
    app[route.method](route.path, async (request, response) => {
      const {
        status,
        headers = {},
        body,
      } = await handleRequest(route.operation, {
        installId: request.get('X-Install-Id'),
        params: request.params,
        query: request.query,
        body: request.body,
      });
      response.status(status).set(headers).send(body);
    });
  }
  app.use(sendValidationError);
  return app;
}

/**
 * Starts an HTTP fake of the API on an ephemeral loopback port. Requests and
 * responses are validated against the server's OpenAPI file, and each stem is
 * a sine tone. The result also carries the controls defined in backend.js.
 */
export async function startFakeApi({partSizeBytes = 1024 * 1024} = {}) {
  const {handleRequest, controls} = createFakeBackend({
    media: toneMedia,
    partSizeBytes,
  });
  const server = createApp(handleRequest, partSizeBytes).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    ...controls,
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
