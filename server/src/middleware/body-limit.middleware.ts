import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError, type ApiErrorCode } from "../api-error";
import { MAX_PHOTO_BYTES } from "../services/image.service";

const MAX_JSON_BYTES = 16 * 1024;
const UPLOAD_PATHS = ["/photos", "/barcode-scans"];

function createBodyLimit(maxSize: number, errorCode: ApiErrorCode): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError() {
      throw new ApiError(errorCode, `the request body exceeds ${maxSize} bytes`);
    },
  });
}

const limitJsonBody = createBodyLimit(MAX_JSON_BYTES, "payload_too_large");
const limitUploadBody = createBodyLimit(MAX_PHOTO_BYTES + MAX_JSON_BYTES, "photo_too_large");

export const limitBodySize: MiddlewareHandler = (c, next) =>
  UPLOAD_PATHS.includes(c.req.path) ? limitUploadBody(c, next) : limitJsonBody(c, next);
