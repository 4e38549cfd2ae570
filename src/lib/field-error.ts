interface FieldMeta {
  errors: readonly (string | { message: string } | undefined)[];
}

/** The first error of a TanStack Form field. Schemas report objects; functions report strings. */
export function getFieldError({ errors }: FieldMeta): string | undefined {
  const error = errors.find(Boolean);
  return typeof error === "string" ? error : error?.message;
}
