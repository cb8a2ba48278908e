import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { writeFileSync } from 'node:fs';

import { healthOperation } from '../src/modules/health/healthRoutes.js';

const generator = new OpenApiGeneratorV31([{ type: 'route', route: healthOperation }]);
const document = generator.generateDocument({
  openapi: '3.1.0',
  info: { title: 'Tessera API', version: '1.0.0' },
});
writeFileSync('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
