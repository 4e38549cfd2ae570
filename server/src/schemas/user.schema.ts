import { z } from "@hono/zod-openapi";
import {
  allowNull,
  idSchema,
  latSchema,
  lngSchema,
  radiusMiSchema,
  timestampSchema,
} from "./common.schema";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email())
  .openapi("Email", { format: "email" });
export const roleSchema = z.enum(["hunter", "moderator"]).openapi("Role");
const unitsSchema = z.enum(["mi", "km"]).openapi("Units");

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    handle: z.string(),
    birthDate: z.iso.date(),
    role: roleSchema,
    homeLat: z.number().nullable(),
    homeLng: z.number().nullable(),
    homeAreaName: z.string().nullable().describe('The nearest town, such as "Louisville, KY".'),
    lastAreaName: z.string().nullable().describe("The town nearest the last location."),
    radiusMi: radiusMiSchema,
    alertsOn: z.boolean(),
    units: unitsSchema,
    points: z.int(),
    isSuspended: z.boolean(),
    createdAt: timestampSchema,
  })
  .openapi("User");
export type User = z.infer<typeof userSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(/^\d{6}$/)
    .openapi("SignInCode"),
});

export const signInSchema = z
  .object({ sessionToken: z.string(), user: allowNull(userSchema) })
  .openapi("SignIn");
export type SignIn = z.infer<typeof signInSchema>;

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((timeZone) => {
    try {
      return Boolean(Intl.DateTimeFormat("en-US", { timeZone }));
    } catch {
      return false;
    }
  }, "We don't know that time zone.");

export const newUserSchema = z
  .object({
    handle: z
      .string()
      .trim()
      .regex(/^[A-Za-z0-9_]{3,20}$/)
      .openapi("Handle"),
    birthDate: z.iso.date().refine((date) => date >= "1900-01-01", "Check the year you were born."),
    timeZone: timeZoneSchema,
  })
  .openapi("NewUser");
export type NewUser = z.infer<typeof newUserSchema>;

export const userSettingsSchema = z
  .object({
    homeLat: latSchema,
    homeLng: lngSchema,
    radiusMi: radiusMiSchema,
    alertsOn: z.boolean(),
    units: unitsSchema,
  })
  .partial()
  .refine(({ homeLat, homeLng }) => (homeLat === undefined) === (homeLng === undefined), {
    error: "A home location needs both a latitude and a longitude.",
  })
  .openapi("UserSettings");
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const pushTokenSchema = z.object({ token: z.string().regex(/^[!-~]{1,1024}$/) });

export const hunterSchema = z.object({ id: idSchema, handle: z.string() }).openapi("Hunter");
export type Hunter = z.infer<typeof hunterSchema>;

export const zipCodeParamsSchema = z.object({
  zipCode: z
    .string()
    .trim()
    .regex(/^\d{5}(-?\d{4})?$/)
    .openapi("ZipCode"),
});

export const zipCodeAreaSchema = z
  .object({ lat: z.number(), lng: z.number(), city: z.string(), state: z.string() })
  .openapi("ZipCodeArea");
export type ZipCodeArea = z.infer<typeof zipCodeAreaSchema>;
