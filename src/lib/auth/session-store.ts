import AsyncStorage from "@react-native-async-storage/async-storage";

import type { SecureStoreAdapter } from "@/adapters/secure-store";
import type { User } from "@/lib/api/generated";
import { zUser } from "@/lib/api/generated/zod.gen";

import { SESSION_TOKEN_KEY, SESSION_USER_KEY } from "./storage-keys";

export interface Session {
  sessionToken: string;
  user: User;
}

export async function saveUser(user: User): Promise<void> {
  await AsyncStorage.setItem(SESSION_USER_KEY, JSON.stringify(user));
}

export async function saveSession(
  secureStore: SecureStoreAdapter,
  session: Session,
): Promise<void> {
  await secureStore.setItem(SESSION_TOKEN_KEY, session.sessionToken);
  await saveUser(session.user);
}

export async function deleteSession(secureStore: SecureStoreAdapter): Promise<void> {
  await AsyncStorage.removeItem(SESSION_USER_KEY);
  await secureStore.removeItem(SESSION_TOKEN_KEY);
}

/** Reads only the device's storage, so it works offline and in the background task. */
export async function loadSession(secureStore: SecureStoreAdapter): Promise<Session | null> {
  const [sessionToken, userJson] = await Promise.all([
    secureStore.getItem(SESSION_TOKEN_KEY),
    AsyncStorage.getItem(SESSION_USER_KEY),
  ]);
  if (sessionToken === null) return null;

  const { data: user } = zUser.safeParse(JSON.parse(userJson ?? "null"));
  if (user) return { sessionToken, user };

  // The iOS keychain survives a reinstall and AsyncStorage does not.
  await deleteSession(secureStore);
  return null;
}
