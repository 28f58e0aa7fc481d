import { writeFileSync } from 'node:fs';
import { buildOpenApiJson, OPENAPI_PATH } from './openApiDocument';

writeFileSync(OPENAPI_PATH, buildOpenApiJson());
