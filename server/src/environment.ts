import { z } from "zod";
import { OperatorError } from "./operator-error";
import { timeZoneSchema } from "./schemas/user.schema";

export const DEFAULT_TIME_ZONE = "America/New_York";
const MIN_SECRET_LENGTH = 32;

const environmentSchema = z.object({
  PORT: z.coerce.number("a port number").int().min(1).max(65_535).default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "an address such as smtps://USER:PASSWORD@HOST" }),
  MAIL_FROM: z.string("the sender's e-mail address").includes("@"),
  AUTH_SECRET: z
    .string(`random text of at least ${MIN_SECRET_LENGTH} characters`)
    .min(MIN_SECRET_LENGTH),
  PHOTO_DIRECTORY: z.string("the directory that stores photos").min(1),
  TIME_ZONE: z
    .string()
    .refine(
      (timeZone) => timeZoneSchema.safeParse(timeZone).success,
      `a zone such as ${DEFAULT_TIME_ZONE}`,
    )
    .default(DEFAULT_TIME_ZONE),
  TRUSTED_PROXY_COUNT: z.coerce.number("the number of reverse proxies").int().min(0).default(0),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error"], "debug, info, warn or error")
    .default("info"),
});

export type Environment = z.infer<typeof environmentSchema>;

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const { data: environment, error } = environmentSchema.safeParse(variables);
  if (environment) return environment;
  const instructions = error.issues.map((issue) => `Set ${issue.path.join()} to ${issue.message}.`);
  throw new OperatorError(instructions.join("\n"));
}
