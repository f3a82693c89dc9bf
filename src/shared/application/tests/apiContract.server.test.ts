/** Keeps the in-memory API, which the screen tests use, equal to the real server. */
import { randomUUID } from 'node:crypto';

import {
  createInMemoryBackend,
  createRealBackend,
  signIn,
} from '../../../../test/backends';
import { buildProject } from '../../../../test/factories';
import { getDefaultFields } from '../store/entityRules';

const REQUIRED_FIELDS = {
  estimateLine: { categoryId: 'flooring' },
  task: { name: 'Tiling', durationDays: 3 },
  vendor: { name: 'Tiler' },
  changeOrder: { title: 'Niche', costDelta: 500 },
  quote: { date: '2027-03-01' },
  expense: { amount: 120.5, date: '2027-03-01', categoryId: 'flooring' },
  defect: { room: 'Kitchen', description: 'Chipped tile' },
};

describe.each([
  ['the real server', createRealBackend],
  ['the in-memory API', createInMemoryBackend],
])('%s', (_name, createBackend) => {
  const backend = createBackend();

  async function sendRequest(
    method: string,
    path: string,
    token = '',
    json?: object,
  ) {
    const response = await backend.fetch(
      new Request(`${backend.apiBaseUrl}${path}`, {
        method,
        headers: {
          Authorization: `Bearer ${token}`,
          'Content-Type': 'application/json',
        },
        body: json && JSON.stringify(json),
      }),
    );
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text) };
  }

  async function createProject() {
    const { token, user } = await signIn(backend);
    const { projectId, ...project } = buildProject({ id: randomUUID() });
    await sendRequest('POST', '/projects', token, project);
    const pushChanges = async (...changes: object[]) => {
      const json = {
        cursor: 0,
        changes: changes.map(change => ({ projectId, ...change })),
      };
      return (await sendRequest('POST', '/sync', token, json)).body;
    };
    return { token, user, projectId, pushChanges };
  }

  async function createExpense() {
    const owner = await createProject();
    const collectionPath = `/projects/${owner.projectId}/expenses`;
    const created = await sendRequest(
      'POST',
      collectionPath,
      owner.token,
      REQUIRED_FIELDS.expense,
    );
    const id: string = created.body.id;
    return {
      ...owner,
      created,
      id,
      collectionPath,
      path: `${collectionPath}/${id}`,
    };
  }

  test('refuses a wrong sign-in code', async () => {
    const email = `${randomUUID()}@example.com`;
    await sendRequest('POST', '/auth/code', '', { email });

    const response = await sendRequest('POST', '/auth/verify', '', {
      email,
      code: '000000',
    });

    expect(response).toMatchObject({
      status: 401,
      body: { code: 'invalid_code' },
    });
  });

  test('returns the signed-in user', async () => {
    const { token, user } = await signIn(backend);

    expect((await sendRequest('GET', '/me', token)).body).toMatchObject({
      id: user.id,
      email: user.email,
    });
  });

  test('revokes the token on logout', async () => {
    const { token } = await signIn(backend);

    await sendRequest('POST', '/auth/logout', token);

    expect(
      await sendRequest('POST', '/sync', token, { cursor: 0 }),
    ).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  test("answers account_deleted to a deleted account's token", async () => {
    const { token } = await signIn(backend);

    await sendRequest('DELETE', '/me', token);

    expect(await sendRequest('GET', '/me', token)).toMatchObject({
      status: 401,
      body: { code: 'account_deleted' },
    });
  });

  test('reports as deleted only the id of a deleted account', async () => {
    const deleted = await signIn(backend);
    await sendRequest('DELETE', '/me', deleted.token);
    const { token } = await signIn(backend, deleted.user.email);

    const responses = await Promise.all(
      [deleted.user.id, randomUUID()].map(id =>
        sendRequest('GET', `/auth/deletion-status/${id}`, token),
      ),
    );

    expect(responses.map(({ body }) => body.isDeleted)).toEqual([true, false]);
  });

  test('gives a deleted account a new id and no projects', async () => {
    const { token, user } = await createProject();

    await sendRequest('DELETE', '/me', token);

    const next = await signIn(backend, user.email);
    expect(next.user.id).not.toBe(user.id);
    expect(
      (await sendRequest('GET', '/projects', next.token)).body.items,
    ).toEqual([]);
  });

  test('answers 304 for the current ETag of the catalogue', async () => {
    const url = `${backend.apiBaseUrl}/catalogue`;
    const first = await backend.fetch(new Request(url));
    const headers = { 'If-None-Match': first.headers.get('ETag') ?? '' };

    const second = await backend.fetch(new Request(url, { headers }));

    expect((await first.json()).propertyTypes).toHaveLength(17);
    expect(second.status).toBe(304);
  });

  test('creates and lists a record', async () => {
    const { token, created, collectionPath } = await createExpense();

    expect(created).toMatchObject({
      status: 201,
      body: REQUIRED_FIELDS.expense,
    });
    expect((await sendRequest('GET', collectionPath, token)).body).toEqual({
      items: [created.body],
      nextCursor: null,
    });
  });

  test('patches only the given fields', async () => {
    const { token, path } = await createExpense();

    const response = await sendRequest('PATCH', path, token, { paid: true });

    expect(response.body).toMatchObject({ amount: 120.5, paid: true });
  });

  test('names an invalid field in a 422', async () => {
    const { token, path } = await createExpense();

    expect(
      await sendRequest('PATCH', path, token, { amount: 0 }),
    ).toMatchObject({
      status: 422,
      body: { code: 'invalid_field', field: 'amount' },
    });
  });

  test('answers 404 for a deleted record', async () => {
    const { token, path } = await createExpense();

    await sendRequest('DELETE', path, token);

    expect((await sendRequest('GET', path, token)).status).toBe(404);
  });

  test("answers 403 for another user's record", async () => {
    const { path } = await createExpense();
    const { token } = await signIn(backend);

    expect((await sendRequest('GET', path, token)).status).toBe(403);
  });

  test.each(Object.entries(REQUIRED_FIELDS))(
    "gives a new %s the store's defaults",
    async (entity, fields) => {
      const { user, pushChanges } = await createProject();
      const id = randomUUID();

      const { records } = await pushChanges({ entity, id, fields });

      const defaults = getDefaultFields(
        entity as keyof typeof REQUIRED_FIELDS,
        user.id,
        expect.any(String),
      );
      expect(records.at(-1).fields).toEqual({ ...defaults, ...fields });
    },
  );

  test.each([
    ['an older timestamp', -1, 120.5],
    ['an equal timestamp', 0, 120.5],
    ['a newer timestamp', 1, 80],
  ])('resolves a write with %s', async (_case, offset, expectedAmount) => {
    const { id, pushChanges } = await createExpense();
    const stored = (await pushChanges()).records.at(-1);
    const timestamps = { amount: stored.timestamps.amount + offset };

    const { records } = await pushChanges({
      entity: 'expense',
      id,
      fields: { amount: 80 },
      timestamps,
    });

    expect(records.at(-1).fields.amount).toBe(expectedAmount);
  });

  test('keeps no content in a tombstone', async () => {
    const { id, projectId, pushChanges } = await createExpense();

    const { records } = await pushChanges({
      entity: 'expense',
      id,
      isDeleted: true,
    });

    expect(records.at(-1)).toEqual({
      entity: 'expense',
      id,
      projectId,
      isDeleted: true,
      fields: {},
      timestamps: {},
    });
  });

  test.each([
    ['invalid_field', { entity: 'expense', fields: { note: 'Partial' } }],
    ['not_found', { entity: 'photo', fields: { caption: 'Kitchen' } }],
    [
      'unknown_reference',
      {
        entity: 'expense',
        fields: { ...REQUIRED_FIELDS.expense, vendorId: randomUUID() },
      },
    ],
  ])('rejects a change with %s', async (code, change) => {
    const { pushChanges } = await createProject();
    const id = randomUUID();

    const { rejections } = await pushChanges({ ...change, id });

    expect(rejections).toMatchObject([{ entity: change.entity, id, code }]);
  });

  test('rejects the 201st vendor of a project', async () => {
    const { pushChanges } = await createProject();
    const changes = Array.from({ length: 201 }, () => ({
      entity: 'vendor',
      id: randomUUID(),
      fields: REQUIRED_FIELDS.vendor,
    }));

    const { rejections } = await pushChanges(...changes);

    expect(rejections).toMatchObject([{ code: 'limit_reached' }]);
  });
});
