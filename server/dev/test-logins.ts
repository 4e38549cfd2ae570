import { randomBytes } from "node:crypto";
import { z } from "zod";
import type { Context } from "../src/context";
import { emailSchema, roleSchema, userSettingsSchema, type User } from "../src/schemas/user.schema";
import { updateSettings } from "../src/services/account.service";
import { createSession } from "../src/services/session.service";
import { createAccount } from "../src/services/sign-up.service";

export const testLoginSchema = userSettingsSchema.safeExtend({
  email: emailSchema,
  handle: z.string().optional(),
  role: roleSchema.optional(),
});
export type TestLogin = z.infer<typeof testLoginSchema>;

/** Signs in without a code, and creates the account if it is new. */
export async function signInTestUser(
  context: Context,
  login: TestLogin,
): Promise<{ sessionToken: string; user: User }> {
  const { email, role, handle = `hunter_${randomBytes(4).toString("hex")}`, ...settings } = login;
  const sessionToken = await createSession(context, { signUpEmail: email });
  const user = await createAccount(
    context,
    { sessionToken, email },
    { handle, birthDate: "1988-04-17", timeZone: "UTC" },
  );
  if (role) {
    await context.database.updateTable("users").set({ role }).where("id", "=", user.id).execute();
    user.role = role;
  }
  return { sessionToken, user: await updateSettings(context, user, settings) };
}
