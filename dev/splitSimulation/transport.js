import {routes} from '../fakeApi/backend';

function matchRoute(method, pathname) {
  for (const route of routes.filter(candidate => candidate.method === method)) {
    const pattern = route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(pathname);
    if (match) {
      return {operation: route.operation, params: {...match.groups}};
    }
  }
  throw new Error(`No route matches ${method} ${pathname}`);
}

function parseBody(data) {
  return typeof data === 'string'
    ? JSON.parse(data)
    : data && Buffer.from(data);
}

/** Sends a request to the fake backend without a socket. */
export function sendRequest(backend, {method, url, data}) {
  const {operation, params} = matchRoute(method, url);
  return backend.handleRequest(operation, {params, body: parseBody(data)});
}

/**
 * Creates an axios adapter on `send`. It ignores aborts, so a response can
 * arrive after its request was cancelled.
 */
export function createAdapter(send) {
  return async config => {
    const {status, headers = {}, body} = await send(config);
    const response = {status, headers, data: body, config};
    if (status >= 400) {
      throw Object.assign(new Error(`HTTP status ${status}`), {response});
    }
    return response;
  };
}

/** Creates the `download` method of a file system on `send`. */
export function createDownload(send, fileSystem) {
  return async ({url, path}) => {
    const {status, body} = await send({
      method: 'get',
      url: new URL(url).pathname,
    });
    if (status === 200) {
      await fileSystem.writeBase64(path, body.toString('base64'));
    }
    return {statusCode: status};
  };
}
