import type { AxiosResponse } from "axios";

import type { ErrorResponse } from "./generated";
import { zErrorResponse } from "./generated/zod.gen";

type ErrorBody = ErrorResponse["error"];

const CLIENT_ERROR_MESSAGES = {
  offline: "You're offline. Try again when you have a signal.",
  unreachable: "Can't reach Bluetick. Check your signal and try again.",
  unexpected_response: "Something went wrong. Please try again.",
};

type ClientErrorCode = keyof typeof CLIENT_ERROR_MESSAGES;

/** A failed request. `message` is the text that the screen shows. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ErrorBody["code"] | ClientErrorCode;
  /** Null if no response arrived, so the server may or may not have handled the request. */
  readonly status: number | null;
  /** Null unless the API itself answered. */
  readonly body: ErrorBody | null;

  constructor(reason: ErrorBody | ClientErrorCode, status: number | null = null) {
    super(typeof reason === "string" ? CLIENT_ERROR_MESSAGES[reason] : reason.message);
    this.code = typeof reason === "string" ? reason : reason.code;
    this.status = status;
    this.body = typeof reason === "string" ? null : reason;
  }
}

export function createApiError(response: AxiosResponse | undefined): ApiError {
  if (!response) return new ApiError("unreachable");
  const { data } = zErrorResponse.safeParse(response.data);
  return new ApiError(data?.error ?? "unexpected_response", response.status);
}

export function hasErrorCode(error: unknown, ...codes: ApiError["code"][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True if the same request may succeed when it is repeated. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : CLIENT_ERROR_MESSAGES.unexpected_response;
}
