import { buildLocalEnvironment } from '../../../dev/localApi.js';
import { parseServerConfig } from '../../src/config.js';

export const REQUIRED_VARIABLES = buildLocalEnvironment({
  databaseUrl: 'postgres://127.0.0.1/unused',
  smtpUrl: 'smtp://127.0.0.1',
});

export function parseConfigWith(overrides) {
  return parseServerConfig({ ...REQUIRED_VARIABLES, ...overrides });
}
