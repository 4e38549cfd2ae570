import type { Session } from "@/lib/auth/session-store";
import type { Coordinates } from "@/lib/coordinates";

export interface Demo {
  users: { email: string; handle: string; role: string }[];
  stores: (Coordinates & { id: string; name: string })[];
}

/** Uses fetch, so the fake device's network switch does not affect it. */
async function sendRequest(url: string, method: string, body?: object): Promise<Response> {
  const response = await fetch(url, {
    method,
    headers: body && { "Content-Type": "application/json" },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} returned status ${response.status}`);
  return response;
}

export async function getDemo(apiUrl: string): Promise<Demo> {
  return (await sendRequest(`${apiUrl}/dev/demo`, "GET")).json();
}

export async function createTestSession(apiUrl: string, email: string): Promise<Session> {
  return (await sendRequest(`${apiUrl}/dev/sessions`, "POST", { email })).json();
}

export async function setRecognizerScenario(apiUrl: string, scenario: string): Promise<void> {
  await sendRequest(`${apiUrl}/dev/recognizer`, "PUT", { scenario });
}
