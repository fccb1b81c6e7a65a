import { readFile } from 'node:fs/promises';
import path from 'node:path';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { startTestStack } from '../../dev/testing/testStack.js';
import { emptyBodySchema, errorSchema } from '../src/http/schemas.js';

export const OPENAPI_PATH = path.join(import.meta.dirname, '../../docs/openapi.json');

/** Adds what the authentication and error plugins give every route. */
function transformRoute({ schema, route, ...context }) {
  const { isPublic, role } = route.config ?? {};
  return jsonSchemaTransform({
    ...context,
    schema: {
      ...schema,
      // OpenAPI cannot describe a WebSocket. docs/api.md does.
      hide: Boolean(route.wsHandler),
      description: role && `For ${role}s only.`,
      body: schema?.body === emptyBodySchema ? undefined : schema?.body,
      security: isPublic ? [] : undefined,
      response: { ...schema?.response, '4XX': errorSchema, '5XX': errorSchema },
    },
  });
}

function transformDocument(context) {
  const document = jsonSchemaTransformObject(context);
  // The transform emits an input variant of each named schema, but only replies have named schemas.
  const schemas = Object.entries(document.components.schemas).filter(([name]) => !name.endsWith('Input'));
  document.components.schemas = Object.fromEntries(schemas);
  return document;
}

/** Starts the API on a temporary database and returns the OpenAPI document of its route schemas. */
export async function buildOpenApiDocument() {
  const { version } = JSON.parse(await readFile(new URL('../package.json', import.meta.url)));
  const openapi = {
    openapi: '3.1.0',
    info: {
      title: 'Fullflame API',
      version,
      description: 'api.md gives the conventions, error codes and /live.',
    },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    security: [{ bearerToken: [] }],
  };
  const stack = await startTestStack({
    plugins: [[swagger, { openapi, transform: transformRoute, transformObject: transformDocument }]],
  });
  try {
    return stack.server.app.swagger();
  } finally {
    await stack.close();
  }
}
