import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { buildOpenApiJson, OPENAPI_PATH } from './openApiDocument';

it('matches the committed file, which `npm run openapi` rewrites', () => {
  expect(JSON.parse(readFileSync(OPENAPI_PATH, 'utf8'))).toEqual(JSON.parse(buildOpenApiJson()));
});
