import { writeFileSync } from 'node:fs';

import { createOpenApiDocument } from '../src/http/openApi.js';
import { ROUTES } from '../src/routes.js';

writeFileSync('openapi.json', `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`);
