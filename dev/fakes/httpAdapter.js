import { AxiosError } from 'axios';
import { match } from 'path-to-regexp';

/** Thrown by a route handler to answer with an error response. */
export class Refusal extends Error {
  constructor(status, code, params = {}) {
    super(`Refused with status ${status} and code ${code}`);
    this.response = { status, data: { code, message: this.message, params } };
  }
}

function findRoute(routes, method, path) {
  for (const [routeKey, handler] of Object.entries(routes)) {
    const [routeMethod, routePath] = routeKey.split(' ');
    const result = routeMethod === method && match(routePath)(path);
    if (result) {
      return { handler, params: result.params };
    }
  }
  throw new Refusal(404, 'not_found');
}

/**
 * Creates an axios adapter that answers from `backend.routes` and logs to `backend.requests`.
 * A route's key is like `'GET /zones/:id'`; its handler gets `{params, query, body, headers}`.
 */
export function createFakeHttpAdapter(backend) {
  return async function handleRequest(config) {
    if (!backend.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const method = config.method.toUpperCase();
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      method,
      path: config.url,
      query: config.params,
      body,
      headers: config.headers,
    };
    backend.requests.push(request);
    try {
      const { handler, params } = findRoute(backend.routes, method, config.url);
      const data = await handler({ ...request, params });
      return { status: 200, data: JSON.stringify(data), headers: {}, config };
    } catch (error) {
      if (error instanceof Refusal) {
        throw new AxiosError(
          error.message,
          AxiosError.ERR_BAD_REQUEST,
          config,
          null,
          error.response,
        );
      }
      throw error;
    }
  };
}
