import { once } from "node:events";
import { createServer } from "node:http";
import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";
import { OperatorError } from "./operator-error";

/** Starts listening. The returned function waits for the requests in progress and stops. */
export async function startApi(
  { fetch }: Pick<Hono, "fetch">,
  port: number,
  hostname?: string,
): Promise<() => Promise<void>> {
  const server = createServer(getRequestListener(fetch));
  // A keep-alive connection that was busy at `close()` would otherwise go on taking requests.
  server.on("request", (_request, response) => {
    response.on("finish", () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });
  await once(server.listen(port, hostname), "listening").catch((cause: Error) => {
    throw new OperatorError(`Set PORT to a free port (${cause.message}).`, { cause });
  });
  return async () => {
    await once(server.close(), "close");
  };
}
