import { ApiError } from "../api-error";
import { runTransaction, type Context } from "../context";
import type { NewUser, User } from "../schemas/user.schema";
import { getCalendarDate } from "./calendar";
import { findUserByEmail, hashSessionToken } from "./session.service";

const MINIMUM_AGE_YEARS = 21;
const RESERVED_HANDLES = ["former_hunter", "blocked_hunter"];

/** Compares ISO dates as text, so that a 29 February birthday falls on 1 March. */
function isOfLegalAge(birthDate: string, today: string): boolean {
  const legalAgeYear = Number(birthDate.slice(0, 4)) + MINIMUM_AGE_YEARS;
  return birthDate < today && `${legalAgeYear}${birthDate.slice(4)}` <= today;
}

/** Returns the verified e-mail of a sign-up session, or of the full session that it became. */
export async function findSessionEmail(
  { database, clock }: Context,
  sessionToken: string,
): Promise<string | null> {
  const session = await database
    .selectFrom("sessions")
    .leftJoin("users", "users.id", "sessions.userId")
    .select((eb) => eb.fn.coalesce("users.email", "signUpEmail").as("email"))
    .where("tokenHash", "=", hashSessionToken(sessionToken))
    .where((eb) => eb("expiresAt", "is", null).or("expiresAt", ">", clock.now()))
    .executeTakeFirst();
  return session?.email ?? null;
}

/** Creates the account and upgrades the session. Repeating it returns the same account. */
export async function createAccount(
  context: Context,
  { sessionToken, email }: { sessionToken: string; email: string },
  { handle, birthDate, timeZone }: NewUser,
): Promise<User> {
  const tokenHash = hashSessionToken(sessionToken);
  const createdAt = context.clock.now();
  if (!isOfLegalAge(birthDate, getCalendarDate(createdAt, timeZone))) {
    await context.database.deleteFrom("sessions").where("signUpEmail", "=", email).execute();
    throw new ApiError("under_age", `birthDate is less than ${MINIMUM_AGE_YEARS} years ago`);
  }
  const handleTakenError = new ApiError("handle_taken", `handle "${handle}" is in use`, {
    field: "handle",
  });
  if (RESERVED_HANDLES.includes(handle.toLowerCase())) throw handleTakenError;

  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await database
      .insertInto("users")
      .values({ email, handle, birthDate, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const user = await findUserByEmail(transaction, email);
    if (!user) throw handleTakenError;
    await database
      .updateTable("sessions")
      .set({ userId: user.id, signUpEmail: null, expiresAt: null })
      .where("tokenHash", "=", tokenHash)
      .execute();
    return user;
  });
}
