import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from "react";

import type { ApiClient } from "@/lib/api/api-client";
import {
  createAuthStore,
  type AuthState,
  type AuthStore,
  type SignedInState,
} from "@/lib/auth/auth-store";

import { useAdapters } from "./adapters-context";

interface Auth extends AuthStore {
  state: AuthState;
}

const AuthContext = createContext<Auth | null>(null);

interface AuthProviderProps {
  apiUrl: string;
  children: ReactNode;
}

export function AuthProvider({ apiUrl, children }: AuthProviderProps): ReactElement {
  const adapters = useAdapters();
  const [store] = useState(() => createAuthStore(apiUrl, adapters));
  const state = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    void store.restoreSession();
  }, [store]);

  return <AuthContext value={{ ...store, state }}>{children}</AuthContext>;
}

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (!auth) throw new Error("useAuth must be called inside AuthProvider");
  return auth;
}

/** For routes that the root layout shows only to a signed-in user. */
export function useSession(): SignedInState {
  const { state } = useAuth();
  if (state.status !== "signedIn") {
    throw new Error(`useSession requires status "signedIn", but status is "${state.status}"`);
  }
  return state;
}

export function useApiClient(): ApiClient {
  return useSession().client;
}
