import { unwrapResponse } from '../api/ApiError';
import { type ApiClient, createApiClient } from '../api/createApiClient';
import { Emitter } from '../Emitter';
import { Mutex } from '../Mutex';
import {
  deleteUserData,
  listUserIds,
  storeUserEmail,
  transferUserData,
} from './userData';
import {
  openUserSession,
  type SessionServices,
  type SignInResult,
  type User,
  type UserSession,
} from './UserSession';
import { SESSION_KEY } from '../store/storageKeys';

export type SessionState =
  | { status: 'loading' }
  /** Storage could not be read, or the first download of the catalogue failed. */
  | { status: 'failed' }
  /** `expiredEmail` is set when the server ended the session. That user's queue is kept. */
  | { status: 'signedOut'; expiredEmail: string | null }
  | { status: 'signedIn'; user: User; userSession: UserSession };

/** Moves between signed out and signed in, one transition at a time. */
export class SessionManager {
  private readonly mutex = new Mutex();
  private readonly changes = new Emitter();
  private state: SessionState = { status: 'loading' };

  /** For the sign-in routes. It sends no token, and its 401 ends no session. */
  readonly publicApiClient: ApiClient;
  readonly subscribe = this.changes.subscribe;
  readonly getState = (): SessionState => this.state;

  constructor(private readonly services: SessionServices) {
    this.publicApiClient = createApiClient(services);
  }

  /** Resumes the stored session without the network. Call it again to retry after `failed`. */
  readonly start = (): Promise<void> =>
    this.mutex.runExclusive(async () => {
      await this.closeUserSession({ status: 'loading' });
      await this.openSession(() => this.readCredentials());
    });

  /** Rejects if the session cannot be stored, or a previous account's status cannot be fetched. */
  readonly signIn = (credentials: SignInResult): Promise<void> =>
    this.mutex.runExclusive(async () => {
      const { keyValueStore, tokenStore } = this.services;
      const previous = await this.readUser();
      if (previous) {
        await storeUserEmail(keyValueStore, previous);
      }
      await this.resolvePreviousAccounts(credentials);
      // The user is written last, so a stored user is never paired with another's token.
      await keyValueStore.removeMany([SESSION_KEY]);
      await tokenStore.writeToken(credentials.token);
      await keyValueStore.setMany({
        [SESSION_KEY]: JSON.stringify(credentials.user),
      });
      await this.openSession(() => Promise.resolve(credentials));
    });

  /** Deletes the user's records, queue and files from the device. It calls no API route. */
  readonly signOut = (): Promise<void> =>
    this.mutex.runExclusive(() => this.clearDevice());

  /** Stops syncing and keeps everything on the device. */
  stop(): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.closeUserSession({ status: 'loading' }),
    );
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.changes.emit();
  }

  private async clearDevice(): Promise<void> {
    const user = await this.readUser();
    await this.closeUserSession({ status: 'signedOut', expiredEmail: null });
    if (user) {
      await deleteUserData(this.services, user.id);
    }
    await this.services.keyValueStore.removeMany([SESSION_KEY]);
    await this.services.tokenStore.clearToken();
  }

  /**
   * The device can hold data of the same address under another user id. That account was either
   * deleted, or lost in a restore of the server, in which case the new account receives its data.
   */
  private async resolvePreviousAccounts({
    token,
    user,
  }: SignInResult): Promise<void> {
    const userIds = await listUserIds(this.services.keyValueStore, user.email);
    for (const previousId of userIds.filter(id => id !== user.id)) {
      const { isDeleted } = unwrapResponse(
        await this.publicApiClient.GET('/auth/deletion-status/{user_id}', {
          params: { path: { user_id: previousId } },
          headers: { Authorization: `Bearer ${token}` },
        }),
      );
      if (!isDeleted) {
        await transferUserData(this.services, previousId, user.id);
      }
      await deleteUserData(this.services, previousId);
    }
  }

  private async readUser(): Promise<User | null> {
    const json = await this.services.keyValueStore.getItem(SESSION_KEY);
    return json ? (JSON.parse(json) as User) : null;
  }

  private async readCredentials(): Promise<SignInResult | null> {
    const user = await this.readUser();
    // An unreadable keystore leads to sign-in, which writes it anew and keeps the queue.
    const token =
      user && (await this.services.tokenStore.readToken().catch(() => null));
    return user && token ? { token, user } : null;
  }

  private async openSession(
    getCredentials: () => Promise<SignInResult | null>,
  ): Promise<void> {
    try {
      const credentials = await getCredentials();
      if (!credentials) {
        this.setState({ status: 'signedOut', expiredEmail: null });
        return;
      }
      const userSession = await openUserSession(
        this.services,
        credentials,
        code => void this.handleUnauthorized(credentials, code),
      );
      this.setState({
        status: 'signedIn',
        user: credentials.user,
        userSession,
      });
      userSession.start();
    } catch {
      this.setState({ status: 'failed' });
    }
  }

  private handleUnauthorized(
    { token, user }: SignInResult,
    code?: string,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // A late 401 for an earlier token must not end the current session.
      const { state } = this;
      if (state.status !== 'signedIn' || state.userSession.token !== token) {
        return;
      }
      if (code === 'account_deleted') {
        return this.clearDevice();
      }
      await this.closeUserSession({
        status: 'signedOut',
        expiredEmail: user.email,
      });
      await this.services.tokenStore.clearToken();
    });
  }

  private async closeUserSession(nextState: SessionState): Promise<void> {
    const previous = this.state;
    this.setState(nextState);
    if (previous.status === 'signedIn') {
      await previous.userSession.close();
    }
  }
}
