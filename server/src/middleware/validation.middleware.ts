import { inspect } from "node:util";
import type { z } from "zod";
import { ApiError } from "../api-error";

const MAX_QUOTED_VALUE_LENGTH = 80;

/** What a user reads about a field that they typed. A refinement carries its own message. */
const FIELD_MESSAGES: Record<string, string> = {
  email: "Enter a valid e-mail address.",
  code: "Enter the 6-digit code from the e-mail.",
  handle: "Use 3 to 20 letters, digits or underscores.",
  birthDate: "Enter a real date of birth.",
  zipCode: "Enter a 5-digit ZIP code.",
  radiusMi: "Pick a radius from 1 to 50 miles.",
  priceCents: "Enter a price from $1 to $100,000.",
  maxPriceCents: "Enter a price from $1 to $100,000.",
  name: "Enter a name of 2 to 100 characters.",
  brand: "Enter a brand of 2 to 60 characters.",
  storeName: "Enter a store name of 2 to 80 characters.",
  proof: "Enter a proof from 1 to 200.",
  sizeMl: "Enter a size from 20 to 6,000 mL.",
  upc: "A barcode has 8, 12 or 13 digits.",
  query: "Search for 100 characters or fewer.",
  items: "A report has 1 to 15 bottles.",
};

type ValidationResult = { success: true } | { success: false; error: z.ZodError; data?: unknown };

/** Turns the first validation issue of a request into a typed error. */
export function throwValidationError(result: ValidationResult): undefined {
  if (result.success) return;
  const [issue] = result.error.issues;
  if (!issue) throw result.error;
  const field = issue.path.join(".");
  const value = issue.path.reduce<unknown>((parent, key) => Object(parent)[key], result.data);
  // Unlike JSON.stringify, inspect does not overflow the stack on a deeply nested value.
  const quotedValue = inspect(value, { breakLength: Infinity }).slice(0, MAX_QUOTED_VALUE_LENGTH);
  throw new ApiError("invalid_input", `${field || "request"} is ${quotedValue}: ${issue.message}`, {
    field: field || undefined,
    message: issue.code === "custom" ? issue.message : FIELD_MESSAGES[String(issue.path.at(-1))],
  });
}
