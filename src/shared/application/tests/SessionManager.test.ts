import { createInMemoryBackend } from '../../../../test/backends';
import { buildProject, PROJECT_ID } from '../../../../test/factories';
import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { InMemoryApi } from '../../../../test/inMemoryApi/InMemoryApi';
import {
  createSessionServices,
  toCreateEdit,
} from '../../../../test/TestDevice';
import { SessionManager } from '../session/SessionManager';

const EMAIL = 'mei@example.com';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getUserSession(manager: SessionManager) {
  const state = manager.getState();
  if (state.status !== 'signedIn') {
    throw new Error(`The session's status is ${state.status}.`);
  }
  return state.userSession;
}

function createManager() {
  const api = new InMemoryApi(createFakeClock());
  const services = createSessionServices(createInMemoryBackend(api));
  return { api, services, manager: new SessionManager(services) };
}

/** A signed-in user with one project that is not synced yet. */
async function signInWithQueue() {
  const { api, services, manager } = createManager();
  const credentials = api.createSession(EMAIL);
  await manager.signIn(credentials);
  await getUserSession(manager).writer.write(PROJECT_ID, [
    toCreateEdit('project', buildProject()),
  ]);
  const expireSession = async () => {
    api.usersByToken.clear();
    await expect(
      getUserSession(manager).syncEngine.syncNow(),
    ).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(0);
  };
  const { user } = credentials;
  return { api, services, manager, expireSession, user, userId: user.id };
}

describe('SessionManager', () => {
  test('starts signed out on a new install, even if the keystore kept a token', async () => {
    const { manager, services } = createManager();
    await services.tokenStore.writeToken('token of an earlier install');

    await manager.start();

    expect(manager.getState()).toEqual({
      status: 'signedOut',
      expiredEmail: null,
    });
  });

  test('starts offline with the stored user, projects and catalogue', async () => {
    const { api, services } = await signInWithQueue();
    api.isReachable = false;
    const manager = new SessionManager(services);

    await manager.start();

    const { catalogueCache, store, user } = getUserSession(manager);
    expect(user.email).toBe(EMAIL);
    expect(store.listProjects()).toHaveLength(1);
    expect(catalogueCache.getCatalogue().propertyTypes).toHaveLength(17);
  });

  test('keeps the token out of the key-value store', async () => {
    const { manager, services } = await signInWithQueue();

    expect([...services.values.values()].join()).not.toContain(
      getUserSession(manager).token,
    );
  });

  test('fails without a catalogue, and opens on retry', async () => {
    const { api, manager } = createManager();
    api.isReachable = false;
    await manager.signIn(api.createSession(EMAIL));
    expect(manager.getState().status).toBe('failed');

    api.isReachable = true;
    await manager.start();

    expect(manager.getState().status).toBe('signedIn');
  });

  test('leads to sign-in when the keystore cannot be read', async () => {
    const { manager, services } = await signInWithQueue();
    jest
      .spyOn(services.tokenStore, 'readToken')
      .mockRejectedValue(new Error('Locked'));

    await manager.start();

    expect(manager.getState().status).toBe('signedOut');
  });

  test('leads to sign-in on a 401', async () => {
    const { manager, expireSession } = await signInWithQueue();

    await expireSession();

    expect(manager.getState()).toEqual({
      status: 'signedOut',
      expiredEmail: EMAIL,
    });
  });

  test('pushes the kept queue when the same user signs in after a 401', async () => {
    const { api, manager, expireSession, userId } = await signInWithQueue();
    await expireSession();

    await manager.signIn(api.createSession(EMAIL));
    await getUserSession(manager).syncEngine.syncNow();

    expect(api.listRecords(userId, 'project')).toMatchObject([
      { id: PROJECT_ID },
    ]);
  });

  test("neither shows nor pushes the first user's records for a second user", async () => {
    const { api, manager, expireSession } = await signInWithQueue();
    await expireSession();

    await manager.signIn(api.createSession('raj@example.com'));
    await getUserSession(manager).syncEngine.syncNow();

    expect(getUserSession(manager).store.listProjects()).toEqual([]);
    expect(api.table.rows.size).toBe(0);
  });

  test('ignores a late 401 for an earlier token', async () => {
    const { api, manager, expireSession } = await signInWithQueue();
    const { reportUnauthorized } = getUserSession(manager);
    await expireSession();
    await manager.signIn(api.createSession(EMAIL));

    reportUnauthorized();
    await jest.advanceTimersByTimeAsync(0);

    expect(manager.getState().status).toBe('signedIn');
  });

  test('clears the device when the server says that the account was deleted', async () => {
    const { api, manager, services, user } = await signInWithQueue();
    api.deleteUser(user);

    await jest.advanceTimersByTimeAsync(1_000);

    expect(manager.getState()).toEqual({
      status: 'signedOut',
      expiredEmail: null,
    });
    expect([...services.values.keys()]).toEqual(['catalogue']);
  });

  test('clears the device when an upload is first to find the account deleted', async () => {
    const { api, manager, services, user } = await signInWithQueue();
    const { reportUnauthorized, syncEngine } = getUserSession(manager);
    syncEngine.stop();
    api.deleteUser(user);

    reportUnauthorized();
    await jest.advanceTimersByTimeAsync(1_000);

    expect([...services.values.keys()]).toEqual(['catalogue']);
  });

  test('erases an account that another device deleted when its address signs in again', async () => {
    const { api, manager, services, expireSession, user } =
      await signInWithQueue();
    api.deleteUser(user);
    await expireSession();

    await manager.signIn(api.createSession(EMAIL));

    expect([...services.values.keys()].join()).not.toContain(user.id);
  });

  test('leaves only the catalogue on the device after sign-out', async () => {
    const { manager, services, userId } = await signInWithQueue();
    await services.fileStore.importFile(
      'file:///camera.jpg',
      `users/${userId}/photos/1.jpg`,
    );
    await services.shareSheet.shareFile({
      path: 'estimate.pdf',
      mimeType: 'application/pdf',
    });

    await manager.signOut();

    expect([...services.values.keys()]).toEqual(['catalogue']);
    expect(services.fileStore.files.size).toBe(0);
    expect(services.shareSheet.sharedFiles).toEqual([]);
    expect(await services.tokenStore.readToken()).toBeNull();
  });

  test('stores nothing from a response that arrives after sign-out', async () => {
    const { api, manager, services } = await signInWithQueue();
    api.addRoute('POST', '/sync', async () => {
      await manager.signOut();
      return {
        cursor: 1,
        hasMore: false,
        epoch: api.epoch,
        serverTime: 0,
        records: [],
        rejections: [],
      };
    });

    await expect(getUserSession(manager).syncEngine.syncNow()).rejects.toThrow(
      'The local store is closed.',
    );

    expect([...services.values.keys()]).toEqual(['catalogue']);
  });
});

describe('after a restore that lacks the account', () => {
  async function loseAccount() {
    const device = await signInWithQueue();
    await getUserSession(device.manager).syncEngine.syncNow();
    device.api.removeUser(device.user);
    await device.expireSession();
    return device;
  }

  test('the records are pushed to the new account of the same address', async () => {
    const { api, manager } = await loseAccount();
    const credentials = api.createSession(EMAIL);

    await manager.signIn(credentials);
    await getUserSession(manager).syncEngine.syncNow();

    expect(api.listRecords(credentials.user.id, 'project')).toMatchObject([
      { id: PROJECT_ID },
    ]);
  });

  test('a photo that waits for its upload moves to the new account', async () => {
    const { api, manager, services, userId } = await loseAccount();
    services.values.set(`user:${userId}:pendingPhoto:1`, '{"id":"1"}');
    await services.fileStore.importFile(
      'file:///camera.jpg',
      `users/${userId}/photos/${PROJECT_ID}/1.image.jpg`,
    );
    const credentials = api.createSession(EMAIL);
    const newId = credentials.user.id;

    await manager.signIn(credentials);

    expect(services.values.get(`user:${newId}:pendingPhoto:1`)).toBe(
      '{"id":"1"}',
    );
    expect([...services.fileStore.files.keys()]).toEqual([
      `users/${newId}/photos/${PROJECT_ID}/1.image.jpg`,
    ]);
  });

  test('no key of the lost user id remains', async () => {
    const { api, manager, services, userId } = await loseAccount();

    await manager.signIn(api.createSession(EMAIL));

    expect([...services.values.keys()].join()).not.toContain(userId);
  });

  test('another address receives none of the records', async () => {
    const { api, manager } = await loseAccount();

    await manager.signIn(api.createSession('raj@example.com'));

    expect(getUserSession(manager).store.listProjects()).toEqual([]);
  });

  test('the records return after another address has used the device', async () => {
    const { api, manager } = await loseAccount();
    await manager.signIn(api.createSession('raj@example.com'));
    await manager.signOut();

    await manager.signIn(api.createSession(EMAIL));

    expect(getUserSession(manager).store.listProjects()).toHaveLength(1);
  });

  test('the records survive a sign-in that cannot reach the server', async () => {
    const { api, manager } = await loseAccount();
    api.isReachable = false;
    await expect(manager.signIn(api.createSession(EMAIL))).rejects.toThrow();
    api.isReachable = true;

    await manager.signIn(api.createSession(EMAIL));

    expect(getUserSession(manager).store.listProjects()).toHaveLength(1);
  });

  test('the next sign-in completes a transfer that storage interrupted', async () => {
    const { api, manager, services } = await loseAccount();
    jest
      .spyOn(services.fileStore, 'listFiles')
      .mockRejectedValueOnce(new Error('I/O error'));
    await expect(manager.signIn(api.createSession(EMAIL))).rejects.toThrow();

    await manager.signIn(api.createSession(EMAIL));

    expect(getUserSession(manager).store.countRecords('edited')).toBe(1);
  });
});
