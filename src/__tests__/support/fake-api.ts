import { AxiosError, type AxiosAdapter } from "axios";

import type { ErrorResponse } from "@/lib/api/generated";

export const API_URL = "https://api.bluetick.test";

/** A method and a literal path, such as "GET /bottles/42". */
type Route = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;

interface FakeRequest {
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: unknown;
}

type BodyFactory = (request: FakeRequest) => unknown;

/** Resolves to null to send no response. */
type Handler = (request: FakeRequest) => Promise<{ status: number; data: unknown } | null>;

const handlers = new Map<string, Handler>();
const requests: FakeRequest[] = [];

const handleUnknownRoute: Handler = async ({ route }) => ({
  status: 404,
  data: { error: { code: "not_found", message: `fakeApi has no handler for ${route}` } },
});

const adapter: AxiosAdapter = async (config) => {
  const url = new URL(config.url ?? "");
  const request: FakeRequest = {
    route: `${config.method?.toUpperCase()} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization,
  };
  requests.push(request);

  const result = await (handlers.get(request.route) ?? handleUnknownRoute)(request);
  if (!result) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  const response = { ...result, statusText: "", headers: {}, config };
  if (result.status < 400) return response;
  throw new AxiosError(`Status ${result.status}`, undefined, config, undefined, response);
};

/** Answers the app's requests below axios. The last handler that is set for a route wins. */
export const fakeApi = {
  adapter,
  /** `body` can be a function of the request, and can be asynchronous. */
  respond(route: Route, body: BodyFactory | object = {}): void {
    handlers.set(route, async (request) => ({
      status: 200,
      data: typeof body === "function" ? await body(request) : body,
    }));
  },
  reject(route: Route, status: number, error: ErrorResponse["error"]): void {
    handlers.set(route, async () => ({ status, data: { error } }));
  },
  /** Fails the request without a response. */
  disconnect(route: Route): void {
    handlers.set(route, async () => null);
  },
  /** Leaves the request pending. */
  stall(route: Route): void {
    handlers.set(route, () => new Promise(() => undefined));
  },
  getRequests(route: Route): FakeRequest[] {
    return requests.filter((request) => request.route === route);
  },
  getLastQuery(route: Route): FakeRequest["query"] | undefined {
    return this.getRequests(route).at(-1)?.query;
  },
};

beforeEach(() => {
  handlers.clear();
  requests.length = 0;
  // The requests that every signed-in start makes.
  const emptyPage = { items: [], nextCursor: null };
  fakeApi.respond("GET /alerts", { ...emptyPage, unreadCount: 0 });
  fakeApi.respond("GET /hunt-items", { ...emptyPage, huntingCount: 0, baggedCount: 0 });
  fakeApi.respond("GET /notifications", { items: [], cursor: "0" });
  fakeApi.respond("PUT /me/location");
  fakeApi.respond("PUT /me/push-token");
});
