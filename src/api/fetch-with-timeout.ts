import { ApiError } from './api-error';
import { describeRequest } from './describe-request';

export type FetchFunction = (request: Request) => Promise<Response>;

/** Downloads the complete response to `request`, or throws an `ApiError` within `timeoutMs`. */
export async function fetchWithTimeout(
  fetchResponse: FetchFunction,
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  // React Native's AbortSignal has no `timeout` method.
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  if (request.signal.aborted) {
    abortRequest();
  }
  try {
    const response = await fetchResponse(new Request(request, { signal: abortController.signal }));
    const body = await response.text();
    const headers = new Headers(response.headers);
    // The generated client skips validation when Content-Length is 0.
    headers.delete('Content-Length');
    return new Response(body || null, { status: response.status, headers });
  } catch (error) {
    throw abortController.signal.aborted && !request.signal.aborted
      ? new ApiError('timeout', `${describeRequest(request)} exceeded timeoutMs=${timeoutMs}`)
      : new ApiError('network', `${describeRequest(request)} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}
