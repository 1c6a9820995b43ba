import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openapi.ts';
import { routes } from '../routes.ts';

const outputFile = new URL('../../openapi.json', import.meta.url);
await writeFile(outputFile, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
