/** "@rickhouse_7". Without `userId`, `handle` is a description such as "former hunter". */
export function formatHunterName(userId: string | null, handle: string): string {
  return userId === null ? handle : `@${handle}`;
}
