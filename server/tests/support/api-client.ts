import { server } from "./test-server";

interface ClientOptions {
  sessionToken?: string;
  remoteAddress?: string;
  headers?: Record<string, string>;
}

/** Calls the app in process. Responses are `{ status, headers, body }`, with JSON parsed. */
export function createApiClient({
  sessionToken,
  remoteAddress = "127.0.0.1",
  headers: extraHeaders,
}: ClientOptions = {}) {
  async function sendRequest(method: string, path: string, payload?: unknown) {
    const headers = new Headers(extraHeaders);
    if (sessionToken) headers.set("Authorization", `Bearer ${sessionToken}`);
    const body = payload instanceof FormData ? payload : JSON.stringify(payload);
    if (typeof body === "string") headers.set("Content-Type", "application/json");
    const bindings = { incoming: { socket: { remoteAddress } } };
    const response = await server.app.request(path, { method, headers, body }, bindings);
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }
  return {
    sendRequest,
    get: (path: string) => sendRequest("GET", path),
    post: (path: string, payload?: unknown) => sendRequest("POST", path, payload),
    put: (path: string, payload?: unknown) => sendRequest("PUT", path, payload),
    patch: (path: string, payload?: unknown) => sendRequest("PATCH", path, payload),
    delete: (path: string) => sendRequest("DELETE", path),
  };
}
