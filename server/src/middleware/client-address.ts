import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context as RequestContext } from "hono";

/** Each trusted proxy appends its peer to X-Forwarded-For; the client can forge earlier entries. */
export function getClientAddress(c: RequestContext, trustedProxyCount: number): string {
  const forwardedAddresses = c.req.header("X-Forwarded-For")?.split(",") ?? [];
  const socketAddress = getConnInfo(c).remote.address ?? "";
  const address = [...forwardedAddresses, socketAddress].at(-1 - trustedProxyCount);
  return address?.trim() ?? socketAddress;
}
