import { randomInt } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import type { SignIn } from "../schemas/user.schema";
import { computeHmac } from "./hmac";
import { enforceRateLimit } from "./rate-limit.service";
import { createSession, findUserByEmail } from "./session.service";

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPT_COUNT = 5;

async function mailCode({ mailer, logger }: Context, email: string, code: string): Promise<void> {
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Bluetick code`,
      text: `Your Bluetick sign-in code is ${code}.\n\nIt works for ${CODE_LIFETIME_MINUTES} minutes.\nIf you didn't ask for it, you can ignore this e-mail.\n`,
    });
  } catch (error) {
    // Only the codes are logged: an SMTP error's message can quote the address.
    const { code: smtpErrorCode, responseCode, command } = Object(error);
    logger.error({ smtpErrorCode, responseCode }, "sign-in code not sent");
    const isRecipientRejected = command === "RCPT TO" && responseCode >= 500;
    throw new ApiError(isRecipientRejected ? "email_rejected" : "mail_unavailable");
  }
}

export async function sendSignInCode(
  context: Context,
  email: string,
  ipAddress: string,
): Promise<void> {
  await enforceRateLimit(context, "codesPerIpAddress", ipAddress);
  await enforceRateLimit(context, "codesPerEmail", email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  // Mailed before it is stored, so that a failure leaves the previous code valid.
  await mailCode(context, email, code);
  const row = {
    emailHash: computeHmac(context, email),
    codeHash: computeHmac(context, `${email}:${code}`),
    attemptCount: 0,
    isConsumed: false,
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  };
  await context.database
    .insertInto("signInCodes")
    .values(row)
    .onConflict((conflict) => conflict.column("emailHash").doUpdateSet(row))
    .execute();
}

async function consumeCode(context: Context, email: string, code: string): Promise<void> {
  const emailHash = computeHmac(context, email);
  // One statement counts, compares and consumes, so that parallel guesses share the limit.
  const attempt = await context.database
    .updateTable("signInCodes")
    .set((eb) => ({
      attemptCount: eb("attemptCount", "+", 1),
      isConsumed: eb
        .and([
          eb("codeHash", "=", computeHmac(context, `${email}:${code}`)),
          eb("attemptCount", "<", MAX_CODE_ATTEMPT_COUNT),
        ])
        .$castTo<boolean>(),
    }))
    .where("emailHash", "=", emailHash)
    .where("isConsumed", "=", false)
    .where("expiresAt", ">", context.clock.now())
    .returning(["attemptCount", "isConsumed"])
    .executeTakeFirst();
  if (!attempt) throw new ApiError("code_expired");
  if (attempt.attemptCount > MAX_CODE_ATTEMPT_COUNT) throw new ApiError("too_many_attempts");
  if (!attempt.isConsumed) throw new ApiError("code_incorrect");
  await context.database
    .deleteFrom("signInCodes")
    .where("emailHash", "=", emailHash)
    .where("isConsumed", "=", true)
    .execute();
}

export async function verifySignInCode(
  context: Context,
  email: string,
  code: string,
): Promise<SignIn> {
  await consumeCode(context, email, code);
  const user = await findUserByEmail(context, email);
  const sessionToken = await createSession(
    context,
    user ? { userId: user.id } : { signUpEmail: email },
  );
  return { sessionToken, user };
}
