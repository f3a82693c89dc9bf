import { createContext, useContext } from 'react';

import type { ApiClient } from '../application/api/createApiClient';
import type {
  SessionManager,
  SessionState,
} from '../application/session/SessionManager';
import type {
  SignInResult,
  UserSession,
} from '../application/session/UserSession';

interface SessionContextValue {
  manager: SessionManager;
  state: SessionState;
}

export type Session = SessionState & {
  signIn: (result: SignInResult) => Promise<void>;
  /** Clears the device. It calls no API route. */
  signOut: () => Promise<void>;
  /** Tries again after the status `failed`. */
  retry: () => Promise<void>;
};

export const SessionContext = createContext<SessionContextValue | null>(null);

function useSessionContext(): SessionContextValue {
  const context = useContext(SessionContext);
  if (!context) {
    throw new Error('Session hooks require a SessionProvider.');
  }
  return context;
}

export function useSession(): Session {
  const { manager, state } = useSessionContext();
  const { signIn, signOut, start } = manager;
  return { ...state, signIn, signOut, retry: start };
}

/** For components that are mounted only while a user is signed in. */
export function useUserSession(): UserSession {
  const { state } = useSessionContext();
  if (state.status !== 'signedIn') {
    throw new Error('useUserSession requires a signed-in user.');
  }
  return state.userSession;
}

/** Sends the bearer token while a user is signed in. Pass its results to `unwrapResponse`. */
export function useApiClient(): ApiClient {
  const { manager, state } = useSessionContext();
  return state.status === 'signedIn'
    ? state.userSession.apiClient
    : manager.publicApiClient;
}
