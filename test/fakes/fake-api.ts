import { createApiClient, type ApiClient } from '../../src/api/api-client';
import type { FetchFunction } from '../../src/api/fetch-with-timeout';

const FAKE_API_URL = 'http://api.test';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';

interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
}

interface FakeRequest extends RecordedRequest {
  pathParameters: Record<string, string>;
  headers: Headers;
  /** The parsed JSON body, or `undefined` if the request has no JSON body. */
  body: unknown;
}

/** `callNextRoute` passes the request to the route that this one replaced. */
type RouteHandler = (
  request: FakeRequest,
  callNextRoute: () => Promise<Response>,
) => Response | Promise<Response>;

interface Route {
  method: HttpMethod;
  pathPattern: RegExp;
  handleRequest: RouteHandler;
}

export interface FakeApi {
  fetch: FetchFunction;
  /** The app's own client, connected to `fetch`. */
  client: ApiClient;
  /** The requests that reached the server, oldest first. */
  requests: RecordedRequest[];
  /**
   * Registers `path`, such as `/lyrics/:songId`, ahead of all earlier routes.
   * Returns a function that removes the route.
   */
  addRoute(method: HttpMethod, path: string, handleRequest: RouteHandler): () => void;
  setReachable(isReachable: boolean): void;
}

export function createJsonResponse<Body>(
  body: Body,
  status = 200,
  headers: Record<string, string> = {},
): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

export function createErrorResponse(
  status: number,
  code: string,
  headers: Record<string, string> = {},
): Response {
  const message = `Request failed with code=${code}`;
  return createJsonResponse({ code, message }, status, headers);
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(Object.assign(new Error('Aborted'), { name: 'AbortError' })),
    );
  });
}

/** Returns an in-memory server without routes. Each domain's fake adds its own. */
export function createFakeApi(): FakeApi {
  const requests: RecordedRequest[] = [];
  let routes: Route[] = [];
  let isReachable = true;

  async function routeRequest(request: Request): Promise<Response> {
    const { method, headers } = request;
    const { pathname, searchParams } = new URL(request.url);
    const path = decodeURIComponent(pathname);
    const query = Object.fromEntries(searchParams);
    requests.push({ method, path, query });

    const matchingRoutes = routes.filter(
      candidate => candidate.method === method && candidate.pathPattern.test(path),
    );
    const hasJsonBody = headers.get('Content-Type') === 'application/json';
    const body: unknown = hasJsonBody ? await request.json() : undefined;

    async function callRoute(index: number): Promise<Response> {
      const route = matchingRoutes[index];
      if (route === undefined) {
        return createErrorResponse(404, 'not_found');
      }
      const pathParameters = { ...route.pathPattern.exec(path)?.groups };
      return route.handleRequest({ method, path, query, pathParameters, headers, body }, () =>
        callRoute(index + 1),
      );
    }

    return callRoute(0);
  }

  async function fetchResponse(request: Request): Promise<Response> {
    if (!isReachable) {
      throw new TypeError('Network request failed');
    }
    request.signal.throwIfAborted();
    return Promise.race([routeRequest(request), rejectOnAbort(request.signal)]);
  }

  return {
    requests,
    fetch: fetchResponse,
    client: createApiClient({ baseUrl: FAKE_API_URL, fetch: fetchResponse }),
    addRoute(method, path, handleRequest) {
      const pathPattern = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      const route = { method, pathPattern, handleRequest };
      routes = [route, ...routes];
      return () => {
        routes = routes.filter(candidate => candidate !== route);
      };
    },
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
    },
  };
}
