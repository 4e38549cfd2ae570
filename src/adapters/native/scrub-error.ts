/** Applied in order. Each pattern prefers removing too much over missing a value. */
const SCRUB_RULES: [pattern: RegExp, replacement: string][] = [
  [/\?[\w.-]+=[^\s"')]*/g, "?[query]"],
  [/[^\s"'<>(),;:@]{1,64}(?:@|%40)[\w-]+(?:\.[\w-]+)+/g, "[email]"],
  [/Bearer\s+[^\s"']+/gi, "[token]"],
  [/[\w+=-]{40,}/g, "[token]"],
  [/-?\b\d{1,3}\.\d{2,}\b/g, "[coordinate]"],
];

function scrubText(text: string): string {
  return SCRUB_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Copies only name, message and stack, without e-mail addresses, tokens or coordinates. */
export function scrubError(error: unknown): Error {
  const source = error instanceof Error ? error : new Error(String(error));
  const scrubbedError = new Error(scrubText(source.message));
  scrubbedError.name = source.name;
  scrubbedError.stack = scrubText(source.stack ?? "");
  return scrubbedError;
}
