import { createAuthenticator } from '../auth/signIns.js';
import { ApiError } from '../http/ApiError.js';

const BEARER_HEADER = /^Bearer +(\S+)$/i;

/**
 * Every route needs a valid token unless it sets `config.isPublic`. `config.role` restricts it to one role.
 * The caller is `request.user`: `{ id, role, signInId }`.
 */
export function registerAuthentication(app) {
  app.decorate('authenticateToken', createAuthenticator(app.database));
  app.decorateRequest('user', null);

  app.addHook('onRequest', async (request) => {
    const { isPublic, role } = request.routeOptions.config;
    if (isPublic || request.is404) return;
    const token = BEARER_HEADER.exec(request.headers.authorization)?.[1];
    if (!token) throw new ApiError('unauthenticated', 'The Authorization header has no bearer token.');
    request.user = await app.authenticateToken(token);
    if (role && request.user.role !== role) {
      throw new ApiError(
        'forbidden',
        `This call needs role ${role}; the caller has role ${request.user.role}.`,
      );
    }
  });
}
