import { once } from "node:events";
import { serve } from "@hono/node-server";
import type { Hono } from "hono";
import { OperatorError } from "./operator-error";

/** Starts listening. The returned function waits for the requests in progress and stops. */
export async function startApi(
  { fetch }: Pick<Hono, "fetch">,
  port: number,
  hostname?: string,
): Promise<() => Promise<void>> {
  const server = serve({ fetch, port, hostname });
  await once(server, "listening").catch((cause: Error) => {
    throw new OperatorError(`Set PORT to a free port (${cause.message}).`, { cause });
  });
  return async () => {
    await once(server.close(), "close");
  };
}
