import type { OpenAPIHono, z } from "@hono/zod-openapi";
import type { AuthEnv } from "../middleware/auth.middleware";
import { errorResponseSchema } from "../schemas/common.schema";

export type App = OpenAPIHono<AuthEnv>;

interface JsonContent<Schema> {
  description: string;
  content: { "application/json": { schema: Schema } };
}

function describeJson<Schema>(schema: Schema, description: string): JsonContent<Schema> {
  return { description, content: { "application/json": { schema } } };
}

export const ERROR_RESPONSES = {
  "4XX": describeJson(errorResponseSchema, "The request was rejected."),
  "5XX": describeJson(errorResponseSchema, "The server failed; the request can be repeated."),
};

export const NO_CONTENT_RESPONSES = { 204: { description: "Done." }, ...ERROR_RESPONSES };

export function describeOk<Schema extends z.ZodType>(
  schema: Schema,
): { 200: JsonContent<Schema> } & typeof ERROR_RESPONSES {
  return { 200: describeJson(schema, "OK."), ...ERROR_RESPONSES };
}

export function describeCreated<Schema extends z.ZodType>(
  schema: Schema,
): { 201: JsonContent<Schema> } & typeof ERROR_RESPONSES {
  return { 201: describeJson(schema, "Created."), ...ERROR_RESPONSES };
}

// Without `required`, zod-openapi skips validation of an absent body.

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): { required: true; content: JsonContent<Schema>["content"] } {
  return { required: true, content: { "application/json": { schema } } };
}

export function describeMultipartBody<Schema extends z.ZodType>(
  schema: Schema,
): { required: true; content: { "multipart/form-data": { schema: Schema } } } {
  return { required: true, content: { "multipart/form-data": { schema } } };
}

export function createOpenApiDocument(app: App): ReturnType<App["getOpenAPI31Document"]> {
  app.openAPIRegistry.registerComponent("securitySchemes", "sessionToken", {
    type: "http",
    scheme: "bearer",
  });
  return app.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Bluetick API", version: "1.0.0" },
    security: [{ sessionToken: [] }],
  });
}
