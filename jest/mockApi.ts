/** A handler result that is sent as an API error. */
export function createErrorResponse(status, code, message, fieldErrors?) {
  return Response.json({ code, message, fieldErrors }, { status });
}

/**
 * Replaces fetch. `handlers` maps "GET /path" to a JSON body, or to a function of
 * `{ query, body }` that returns a body or a Response. Any other request is a network failure.
 */
export function mockApi(handlers = {}) {
  const api = {
    handlers,
    requests: [],
    getRequests: route => api.requests.filter(request => request.route === route),
  };

  global.fetch = async request => {
    const url = new URL(request.url);
    const bodyText = await request.text();
    const loggedRequest = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
      headers: Object.fromEntries(request.headers),
      signal: request.signal,
    };
    api.requests.push(loggedRequest);

    const handler = api.handlers[loggedRequest.route];
    if (handler === undefined) {
      throw new TypeError('Network request failed');
    }
    const result = typeof handler === 'function' ? await handler(loggedRequest) : handler;
    return result instanceof Response ? result.clone() : Response.json(result);
  };
  return api;
}
