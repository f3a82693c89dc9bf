import { buildPhoto } from '../factories';
import { createJsonResponse, HttpError } from './http';
import type { InMemoryApi } from './InMemoryApi';

/** The upload and download routes. A file's content is its variant and its photo's id. */
export function addPhotoRoutes(api: InMemoryApi): void {
  const path = '/projects/:projectId/photos';

  api.addRoute('POST', path, async ({ authenticate, params, request }) => {
    const userId = authenticate().id;
    const form = (await request.formData()) as unknown as Iterable<
      [string, string]
    >;
    const { file: _file, ...fields } = Object.fromEntries(form);
    const photo = buildPhoto({ ...fields, projectId: params.projectId });
    const { projectId, taskId, expenseId, defectId } = photo;
    const referenceIds = [projectId, taskId, expenseId, defectId];
    if (referenceIds.some(id => id && !api.table.rows.has(id))) {
      throw new HttpError(422, 'unknown_reference');
    }
    if (!api.table.rows.has(photo.id)) {
      api.insertRecords(userId, { photo: [photo] });
    }
    const stored = api
      .listRecords(userId, 'photo')
      .find(({ id }) => id === photo.id);
    if (!stored) {
      throw new HttpError(404, 'not_found');
    }
    return createJsonResponse(stored, 201);
  });

  for (const variant of ['file', 'thumbnail']) {
    api.addRoute(
      'GET',
      `${path}/:id/${variant}`,
      ({ authenticate, params }) => {
        authenticate();
        return new Response(`${variant} ${params.id}`);
      },
    );
  }
}
