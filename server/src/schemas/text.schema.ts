import { z } from "@hono/zod-openapi";

const MAX_QUERY_LENGTH = 100;

const RESALE_PATTERNS = [
  /https?:|www\.|\w\.(?:com|net|org|us|io|me|ly|gg|app|shop|store|biz|info|xyz)\b|\.[a-z]{2,}\//i,
  /\S@\S+\.\S|(?:^|\s)@\w/,
  /(?<!\d)\(?\d{3}\)?[\s.-]*\d{3}[\s.-]*\d{4}|\b\d{3}-\d{4}\b/,
  /(?<![a-z\d])(?:for|4)[\s_.-]*sale(?![a-z])/i,
];

function hasResaleText(text: string): boolean {
  const normalizedText = text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Pd}/gu, "-");
  return RESALE_PATTERNS.some((pattern) => pattern.test(normalizedText));
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), "Use letters, numbers and punctuation only.");
}

export const searchTextSchema = createTextSchema(MAX_QUERY_LENGTH);

/** A name that other users will read, which must not become a listing or a contact. */
export function createPublicNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength)
    .min(2)
    .refine((text) => /[a-z\d]/i.test(text), "Include a letter or a number.")
    .refine(
      (text) => !hasResaleText(text),
      'Names can\'t include links, e-mail addresses, phone numbers or "for sale".',
    );
}
