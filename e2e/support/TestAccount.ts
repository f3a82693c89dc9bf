import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { API_URL, SIGN_IN_CODE } from './environment';
import type {
  EntityName,
  EntityRecord,
  SyncResponse,
} from '../../src/shared/api/records';

export type Records = { [Entity in EntityName]?: EntityRecord<Entity>[] };

const BATCH_SIZE = 500;

async function requestJson<Body>(
  path: string,
  body: unknown,
  token?: string,
): Promise<Body> {
  const response = await fetch(`${API_URL}${path}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `POST ${path}: ${text}`).toBe(true);
  return JSON.parse(text || 'null');
}

/** A user of the real server, for arranging and inspecting records without the app. */
export class TestAccount {
  readonly email: string;
  readonly token: string;

  private constructor(email: string, token: string) {
    this.email = email;
    this.token = token;
  }

  static async signIn(
    email = `user-${randomUUID().slice(0, 8)}@example.com`,
  ): Promise<TestAccount> {
    await requestJson('/auth/code', { email });
    const { token } = await requestJson<{ token: string }>('/auth/verify', {
      email,
      code: SIGN_IN_CODE,
    });
    return new TestAccount(email, token);
  }

  /** Creates or overwrites records, in key order. Project ids must be unique across tests. */
  async saveRecords(records: Records): Promise<void> {
    const changes = Object.entries(records).flatMap(([entity, entityRecords]) =>
      entityRecords.map(({ id, projectId, ...fields }) => ({
        entity,
        id,
        projectId,
        isDeleted: false,
        fields,
        timestamps: Object.fromEntries(
          Object.keys(fields).map(name => [name, Date.now()]),
        ),
      })),
    );
    let cursor = 0;
    for (let start = 0; start < changes.length; start += BATCH_SIZE) {
      const response = await requestJson<SyncResponse>(
        '/sync',
        { cursor, changes: changes.slice(start, start + BATCH_SIZE) },
        this.token,
      );
      expect(response.rejections).toEqual([]);
      cursor = response.cursor;
    }
  }

  async listRecords<Entity extends EntityName>(
    entity: Entity,
  ): Promise<EntityRecord<Entity>[]> {
    const records: SyncResponse['records'] = [];
    let page = { cursor: 0, hasMore: true };
    while (page.hasMore) {
      const response = await requestJson<SyncResponse>(
        '/sync',
        { cursor: page.cursor, changes: [] },
        this.token,
      );
      records.push(...response.records);
      page = response;
    }
    return records
      .filter(record => record.entity === entity && !record.isDeleted)
      .map(
        ({ id, projectId, fields }) =>
          ({ id, projectId, ...fields }) as EntityRecord<Entity>,
      );
  }
}
