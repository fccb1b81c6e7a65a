import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import { buildOpenApiDocument, OPENAPI_PATH } from '../../scripts/openApiDocument.js';
import { STATUS_BY_ERROR_CODE } from '../../src/http/ApiError.js';

const documentText = await readFile(OPENAPI_PATH, 'utf8');
const document = JSON.parse(documentText);

it('docs/openapi.json matches the route schemas', async () => {
  const expectedDocument = JSON.parse(JSON.stringify(await buildOpenApiDocument()));
  assert.deepEqual(
    document,
    expectedDocument,
    'docs/openapi.json is stale. Run: node server/scripts/generateOpenApi.js',
  );
});

it('docs/openapi.json defines exactly the schemas that it refers to', () => {
  const referencedNames = documentText.match(/(?<=#\/components\/schemas\/)\w+/g);
  assert.deepEqual(new Set(referencedNames), new Set(Object.keys(document.components.schemas)));
});

it('docs/api.md lists every error code with its status', async () => {
  const text = await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  for (const [code, status] of Object.entries(STATUS_BY_ERROR_CODE)) {
    assert.match(text, new RegExp(`^\\| ${status} .*\`${code}\``, 'm'));
  }
});
