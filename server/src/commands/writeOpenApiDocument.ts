import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../http/openApiDocument.js';
import { apiRoutes } from '../routes.js';

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(buildOpenApiDocument(apiRoutes), null, 2)}\n`,
);
