import { SessionManager } from '../src/shared/application/session/SessionManager';
import type {
  SessionServices,
  SignInResult,
} from '../src/shared/application/session/UserSession';

/** Leaves the device signed in and synced, so that the app then starts from its storage. */
export async function storeSession(
  services: SessionServices,
  credentials: SignInResult,
): Promise<void> {
  const manager = new SessionManager(services);
  await manager.signIn(credentials);
  const state = manager.getState();
  if (state.status !== 'signedIn') {
    throw new Error(`The session's status is ${state.status}.`);
  }
  await state.userSession.syncEngine.syncNow();
  await manager.stop();
}
