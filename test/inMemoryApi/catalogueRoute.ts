import { createHash } from 'node:crypto';

import type { Catalogue } from '../../src/shared/api/catalogue';
import { catalogue as defaultCatalogue } from '../factories';
import { createJsonResponse } from './http';
import type { InMemoryApi } from './InMemoryApi';

/** Call it again with another catalogue to publish an update. */
export function addCatalogueRoute(
  api: InMemoryApi,
  catalogue: Catalogue = defaultCatalogue,
): void {
  api.addRoute('GET', '/catalogue', ({ request }) => {
    const hash = createHash('sha256').update(JSON.stringify(catalogue));
    const headers = { ETag: `"${hash.digest('hex')}"` };
    return request.headers.get('If-None-Match') === headers.ETag
      ? new Response(null, { status: 304, headers })
      : createJsonResponse(catalogue, 200, headers);
  });
}
