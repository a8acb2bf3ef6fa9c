import pinoHttp from 'pino-http';

function getLogLevel(request, response) {
  if (response.statusCode >= 500) {
    return 'error';
  }
  // Polls and parts would flood the default level.
  return response.statusCode >= 400 ? 'info' : 'debug';
}

/** Logs no header and no address, because X-Install-Id is a credential. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    customLogLevel: getLogLevel,
    serializers: {
      req: ({method, url}) => ({method, url}),
      res: ({statusCode}) => ({statusCode}),
    },
  });
}
