import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { buildOpenApiDocument, OPENAPI_PATH } from './openApiDocument.js';

const options = { ...(await resolveConfig(OPENAPI_PATH)), filepath: OPENAPI_PATH };
await writeFile(OPENAPI_PATH, await format(JSON.stringify(await buildOpenApiDocument()), options));
