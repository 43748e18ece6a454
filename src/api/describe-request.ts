/** Returns the method and URL of `request` without the query, which can contain user text. */
export function describeRequest(request: Request): string {
  return `${request.method} ${request.url.split('?')[0]}`;
}
