import type { Adapters } from "@/adapters/adapters";
import { createApiClient, type ApiClient } from "@/lib/api/api-client";
import type { ApiError } from "@/lib/api/api-error";
import type { User } from "@/lib/api/generated";
import { openAccountCache, type AccountCache } from "@/lib/query-cache";

import { deleteSession, loadSession, saveSession, saveUser, type Session } from "./session-store";

export interface SignedInState extends Session {
  status: "signedIn";
  client: ApiClient;
  cache: AccountCache;
}

interface SignedOutState {
  /** `revoked`: the server ended the session. */
  status: "signedOut" | "revoked";
}

export type AuthState = { status: "restoring" } | SignedOutState | SignedInState;

export interface AuthStore {
  getState: () => AuthState;
  subscribe: (listener: () => void) => () => void;
  /** For the calls that precede a full session. */
  createSignInClient: (sessionToken: string | null) => ApiClient;
  restoreSession: () => Promise<void>;
  signIn: (session: Session) => Promise<void>;
  signOut: () => Promise<void>;
  setUser: (user: User) => Promise<void>;
}

export function createAuthStore(
  apiUrl: string,
  { crashReporter, notifications, secureStore }: Adapters,
): AuthStore {
  const listeners = new Set<() => void>();
  let state: AuthState = { status: "restoring" };

  function setState(nextState: AuthState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  async function closeSession(nextState: SignedOutState): Promise<void> {
    const previousState = state;
    setState(nextState);
    if (previousState.status !== "signedIn") return;
    await Promise.all([
      deleteSession(secureStore),
      previousState.cache.clearCache(),
      notifications.dismissAll(),
    ]);
  }

  async function setUser(user: User): Promise<void> {
    if (state.status !== "signedIn" || state.user.id !== user.id) return;
    setState({ ...state, user });
    await saveUser(user);
  }

  async function openSession({ sessionToken, user }: Session): Promise<void> {
    function onSessionRejected({ code }: ApiError): void {
      // A late response to an earlier session must not end the current one.
      if (state.status !== "signedIn" || state.sessionToken !== sessionToken) return;
      if (code === "account_suspended") void setUser({ ...state.user, isSuspended: true });
      else void closeSession({ status: "revoked" });
    }

    const client = createApiClient({ apiUrl, sessionToken, crashReporter, onSessionRejected });
    const cache = await openAccountCache(user.id, crashReporter.recordError);
    setState({ status: "signedIn", sessionToken, user, client, cache });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    createSignInClient: (sessionToken) => createApiClient({ apiUrl, sessionToken, crashReporter }),
    async restoreSession() {
      const session = await loadSession(secureStore).catch(crashReporter.recordError);
      await (session ? openSession(session) : closeSession({ status: "signedOut" }));
    },
    async signIn(session) {
      await saveSession(secureStore, session);
      await openSession(session);
    },
    signOut: () => closeSession({ status: "signedOut" }),
    setUser,
  };
}
