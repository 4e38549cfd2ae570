const MAX_ONE_LINE_HANDLE_LENGTH = 11;
export const NO_BREAK_SPACE = "\u00A0";
const ZERO_WIDTH_SPACE = "\u200B";

/** Lets a long handle wrap after an underscore or before a capital instead of inside a word. */
export function addLineBreakHints(handle: string): string {
  if (handle.length <= MAX_ONE_LINE_HANDLE_LENGTH) return handle;
  return handle.replace(/_|[a-z](?=[A-Z])/g, `$&${ZERO_WIDTH_SPACE}`);
}
