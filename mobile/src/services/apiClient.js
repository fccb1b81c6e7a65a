import axios from 'axios';

// Longer than the server waits for the SMS gateway, so that its specific error arrives first.
const REQUEST_TIMEOUT_MS = 12_000;

/** Replaces AxiosError, which holds the Authorization header and would be persisted with the query cache. */
class RequestError extends Error {
  constructor(response) {
    const { code = 'server_unreachable', fields, attemptsRemaining, savedResult } = response?.data ?? {};
    super(`Request failed with code ${code}.`);
    Object.assign(this, { code, fields, attemptsRemaining, savedResult });
    this.retryAfterSeconds = Number(response?.headers['retry-after']);
    // The same request may succeed later. A write that failed in this way may also have been saved.
    this.isRetryable = code === 'server_unreachable' || response.status >= 500;
  }
}

/** An axios instance whose calls resolve to the reply body and reject with a RequestError. */
export function createApiClient({ apiUrl, getToken, onUnauthenticated }) {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const getAuthorization = () => (getToken() ? `Bearer ${getToken()}` : undefined);
  // A reply that outlives its sign-in must neither fill the next user's cache nor sign them out.
  const isCurrentSignIn = ({ headers }) =>
    !headers.Authorization || headers.Authorization === getAuthorization();

  client.interceptors.request.use(
    (config) => {
      config.headers.Authorization = getAuthorization();
      return config;
    },
    undefined,
    { synchronous: true },
  );

  client.interceptors.response.use(
    (response) => {
      if (!isCurrentSignIn(response.config)) throw new RequestError();
      return response.data;
    },
    ({ response }) => {
      if (!response || !isCurrentSignIn(response.config)) throw new RequestError();
      const error = new RequestError(response);
      if (response.status === 401 && !error.isRetryable) onUnauthenticated(error.code);
      throw error;
    },
  );
  return client;
}
