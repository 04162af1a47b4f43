import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { BACKEND_DIRECTORY } from '../config/paths.ts';
import { createOpenApiDocument } from '../routes/openApiDocument.ts';

writeFileSync(
  path.join(BACKEND_DIRECTORY, 'openapi.json'),
  `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`,
);
