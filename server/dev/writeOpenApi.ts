import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { ROUTES } from '../src/routes.js';

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`,
);
