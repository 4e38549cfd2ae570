import { onlineManager } from "@tanstack/react-query";
import { isAxiosError, isCancel, type AxiosError } from "axios";

import type { CrashReporterAdapter } from "@/adapters/crash-reporter";

import { ApiError, createApiError, isTransientError } from "./api-error";
import { createClient, type Client } from "./generated/client";

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client;

interface ApiClientOptions {
  apiUrl: string;
  /** Null before sign-in. */
  sessionToken: string | null;
  crashReporter: CrashReporterAdapter;
  /** Called when the server no longer accepts `sessionToken`. */
  onSessionRejected?: (error: ApiError) => void;
}

export function getAuthorizationHeaders(sessionToken: string): Record<string, string> {
  return { Authorization: `Bearer ${sessionToken}` };
}

/** Omits the headers, body, query and path parameters, which can identify or locate the user. */
function createCrashReport({ config }: AxiosError, apiUrl: string, apiError: ApiError): Error {
  const route = config?.url
    ?.slice(apiUrl.length)
    .replace(/\?.*/, "")
    .replace(/[^/]*\d[^/]*/g, "{id}");
  return new Error(
    `${config?.method?.toUpperCase()} ${route} failed with code ${apiError.code} and status ${apiError.status}`,
  );
}

/** A client is bound to one session, so a pending request can never be sent as another account. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, sessionToken, crashReporter, onSessionRejected } = options;
  const client = createClient({
    baseURL: apiUrl,
    headers: sessionToken === null ? {} : getAuthorizationHeaders(sessionToken),
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });

  client.instance.interceptors.request.use((config) => {
    if (!onlineManager.isOnline()) throw new ApiError("offline");
    return config;
  });

  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    const apiError = createApiError(error.response);
    if (isTransientError(apiError) || apiError.code === "unexpected_response") {
      crashReporter.recordError(createCrashReport(error, apiUrl, apiError));
    }
    if (apiError.status === 401 || apiError.code === "account_suspended") {
      onSessionRejected?.(apiError);
    }
    throw apiError;
  });

  return client;
}
