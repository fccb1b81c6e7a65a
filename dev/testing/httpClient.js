/**
 * Returns `get`, `post`, `patch`, `put`, `delete` and `send` for `apiUrl`, authenticated by `token` if given.
 * Each resolves to `{ status, headers, body }` for any status.
 */
export function createHttpClient(apiUrl, token) {
  async function send(method, path, body, headers) {
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }
  return {
    send,
    get: (path) => send('GET', path),
    post: (path, body, headers) => send('POST', path, body, headers),
    patch: (path, body, headers) => send('PATCH', path, body, headers),
    put: (path, body) => send('PUT', path, body),
    delete: (path) => send('DELETE', path),
  };
}

/** Resolves to the body of a 2xx response, and throws for any other status. */
export async function readSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300) throw new Error(`Expected a 2xx status; got ${status} ${JSON.stringify(body)}.`);
  return body;
}
