import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { except } from "hono/combine";
import { ApiError, type ApiErrorCode } from "../api-error";
import { MAX_PHOTO_BYTES } from "../services/image.service";

const MAX_JSON_BYTES = 16 * 1024;
export const UPLOAD_PATHS = ["/photos", "/barcode-scans"];

function createBodyLimit(maxSize: number, errorCode: ApiErrorCode): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError() {
      throw new ApiError(errorCode, `the request body exceeds ${maxSize} bytes`);
    },
  });
}

export const limitJsonBody = except(
  UPLOAD_PATHS,
  createBodyLimit(MAX_JSON_BYTES, "payload_too_large"),
);

/** Buffers a body that has no Content-Length, so it must run after authentication. */
export const limitUploadBody = createBodyLimit(MAX_PHOTO_BYTES + MAX_JSON_BYTES, "photo_too_large");
