/** Runs its own server, because a restore and `reset-sync` affect every user of a database. */
import assert from 'node:assert';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { openDevicePair, syncInOrder } from './syncFixtures';
import { startApiServer } from '../../../../test/apiServer';
import { createRealBackend, signIn } from '../../../../test/backends';
import { buildTask, buildVendor } from '../../../../test/factories';
import { TestDevice } from '../../../../test/TestDevice';
import { SessionManager } from '../session/SessionManager';
import type { SignInResult } from '../session/UserSession';

const runCommand = promisify(execFile);

const START_TIMEOUT_MS = 180_000;
const databaseName = `renokira_temporary_${randomUUID().replaceAll('-', '')}`;
const databaseUrl = getDatabaseUrl(databaseName);
let server: Awaited<ReturnType<typeof startApiServer>>;

function getDatabaseUrl(name: string): string {
  const serverUrl = process.env.DATABASE_URL || 'postgresql:///';
  return serverUrl.replace(/(:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function runSql(url: string, sql: string): Promise<void> {
  const options = ['--quiet', '--no-psqlrc', '--set=ON_ERROR_STOP=1'];
  const execution = runCommand('psql', [...options, url]);
  execution.child.stdin?.end(sql);
  await execution;
}

async function dumpDatabase(): Promise<string> {
  const { stdout } = await runCommand('pg_dump', ['--clean', databaseUrl], {
    maxBuffer: Infinity,
  });
  return stdout;
}

function restoreDatabase(backup: string): Promise<void> {
  return runSql(databaseUrl, backup);
}

async function resetSync(): Promise<void> {
  await runCommand(
    'poetry',
    ['-C', 'server', 'run', 'renokira', 'reset-sync'],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
}

function waitUntilSignedOut(manager: SessionManager): Promise<void> {
  return new Promise(resolve => {
    manager.subscribe(() => {
      if (manager.getState().status === 'signedOut') {
        resolve();
      }
    });
  });
}

beforeAll(async () => {
  server = await startApiServer(databaseUrl);
}, START_TIMEOUT_MS);

afterAll(async () => {
  await server.stop();
  await runSql(
    getDatabaseUrl('postgres'),
    `DROP DATABASE ${databaseName} (FORCE)`,
  );
});

test('devices bring back the creations, edits and deletions that a restored backup lacks', async () => {
  const { first, second, openDevice, projectId, expenseId } =
    await openDevicePair(createRealBackend(server.url));
  const vendor = buildVendor({ projectId });
  await first.create('vendor', vendor);
  await syncInOrder(first, second);
  const backup = await dumpDatabase();
  await first.writer.update('expense', projectId, expenseId, {
    amount: 110,
    note: 'Deposit',
  });
  await first.writer.delete('vendor', projectId, vendor.id);
  await first.sync();
  await second.writer.update('expense', projectId, expenseId, { amount: 120 });
  await second.create('task', buildTask({ projectId, name: 'Tiling' }));
  await second.sync();

  await restoreDatabase(backup);
  await resetSync();
  const newDevice = await openDevice();
  await syncInOrder(first, second, first, newDevice);

  for (const device of [first, second, newDevice]) {
    expect(await device.list('expense')).toMatchObject([
      { amount: 120, note: 'Deposit' },
    ]);
    expect(await device.list('task')).toMatchObject([{ name: 'Tiling' }]);
    expect(await device.list('vendor')).toEqual([]);
    expect(await device.listRejected()).toEqual([]);
  }
});

test('a device that syncs before reset-sync has run keeps its later edits and deletions', async () => {
  const { first, second, projectId, expenseId } = await openDevicePair(
    createRealBackend(server.url),
  );
  const vendor = buildVendor({ projectId });
  await first.create('vendor', vendor);
  await first.sync();
  const backup = await dumpDatabase();
  await first.writer.update('expense', projectId, expenseId, { amount: 120 });
  await first.writer.delete('vendor', projectId, vendor.id);
  await first.sync();

  await restoreDatabase(backup);
  await syncInOrder(first, second);

  for (const device of [first, second]) {
    expect(await device.list('expense')).toMatchObject([{ amount: 120 }]);
    expect(await device.list('vendor')).toEqual([]);
  }
});

async function signInAndSync(
  manager: SessionManager,
  credentials: SignInResult,
): Promise<void> {
  await manager.signIn(credentials);
  const state = manager.getState();
  assert(state.status === 'signedIn');
  await state.userSession.syncEngine.syncNow();
  await manager.stop();
}

test('a device brings back an account that was created after the backup', async () => {
  const backend = createRealBackend(server.url);
  const backup = await dumpDatabase();
  const { first, credentials } = await openDevicePair(backend);
  const { email } = credentials.user;
  const manager = new SessionManager(first.services);
  await restoreDatabase(backup);

  await manager.signIn(credentials);
  await waitUntilSignedOut(manager);
  await resetSync();
  await signInAndSync(manager, await signIn(backend, email));

  const newDevice = await TestDevice.open(
    backend,
    await signIn(backend, email),
  );
  await newDevice.sync();
  expect(await newDevice.list('expense')).toMatchObject([{ amount: 100 }]);
});

test('devices bring back a lost account whose address signed in on a new device first', async () => {
  const backend = createRealBackend(server.url);
  const backup = await dumpDatabase();
  const { first, second, credentials, projectId, expenseId } =
    await openDevicePair(backend);
  const { email } = credentials.user;
  await second.writer.update('expense', projectId, expenseId, { amount: 120 });
  await restoreDatabase(backup);
  await resetSync();
  const newDevice = await TestDevice.open(
    backend,
    await signIn(backend, email),
  );

  for (const device of [first, second]) {
    const manager = new SessionManager(device.services);
    await manager.signIn(credentials);
    await waitUntilSignedOut(manager);
    await signInAndSync(manager, await signIn(backend, email));
  }

  await newDevice.sync();
  expect(await newDevice.list('expense')).toMatchObject([{ amount: 120 }]);
});
