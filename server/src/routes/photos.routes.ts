import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import { idParamsSchema } from "../schemas/common.schema";
import {
  newPhotoSchema,
  photoImageQuerySchema,
  photoSchema,
  storedPhotoSchema,
} from "../schemas/photo.schema";
import { discardPhoto } from "../services/photo-deletion.service";
import { uploadPhoto } from "../services/photo-upload.service";
import { getPhoto, readPhotoImage } from "../services/photo.service";
import {
  describeCreated,
  describeMultipartBody,
  describeOk,
  ERROR_RESPONSES,
  NO_CONTENT_RESPONSES,
  type App,
} from "./openapi";

export function registerPhotoRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "uploadPhoto",
      method: "post",
      path: "/photos",
      summary: "Upload a photo; repeating an id returns the same photo",
      request: { body: describeMultipartBody(newPhotoSchema) },
      responses: describeCreated(storedPhotoSchema),
    }),
    async (c) => {
      return c.json(await uploadPhoto(context, c.var.viewer.user.id, c.req.valid("form")), 201);
    },
  );

  app.openapi(
    createRoute({
      operationId: "getPhoto",
      method: "get",
      path: "/photos/{id}",
      summary: "Get a photo's state and detections",
      request: { params: idParamsSchema },
      responses: describeOk(photoSchema),
    }),
    async (c) => {
      return c.json(await getPhoto(context, c.var.viewer, c.req.valid("param").id), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "deletePhoto",
      method: "delete",
      path: "/photos/{id}",
      summary: "Discard an unreported photo",
      request: { params: idParamsSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await discardPhoto(context, c.var.viewer.user.id, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "getPhotoImage",
      method: "get",
      path: "/photos/{id}/image",
      summary: "Get the JPEG",
      request: { params: idParamsSchema, query: photoImageQuerySchema },
      responses: {
        200: {
          description: "The image.",
          content: { "image/jpeg": { schema: { type: "string", format: "binary" } } },
        },
        ...ERROR_RESPONSES,
      },
    }),
    async (c) => {
      const { size } = c.req.valid("query");
      const image = await readPhotoImage(context, c.var.viewer, c.req.valid("param").id, size);
      return c.body(image, 200, {
        "Content-Type": "image/jpeg",
        "Cache-Control": "private, max-age=604800, immutable",
      });
    },
  );
}
