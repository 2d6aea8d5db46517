import {writeFile} from 'node:fs/promises';

import {createOpenApiDocument} from '../src/openapi-document.ts';

await writeFile('openapi.json', `${JSON.stringify(await createOpenApiDocument(), null, 2)}\n`);
