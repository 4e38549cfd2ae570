/** In the secure store. */
export const SESSION_TOKEN_KEY = "session-token";

/** In AsyncStorage. */
export const SESSION_USER_KEY = "session-user";
