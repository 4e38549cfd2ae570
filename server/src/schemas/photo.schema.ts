import { z } from "@hono/zod-openapi";
import { PHOTO_SIZES } from "../adapters/photo-storage";
import { PHOTO_MODES } from "../recognition/label-recognizer";
import { bottleSchema } from "./bottle.schema";
import { acceptNumericText, idSchema, latSchema, lngSchema } from "./common.schema";

export const MAX_DETECTION_COUNT = 15;

const instantSchema = z
  .union([
    z.iso.datetime({ offset: true }),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
  ])
  .transform((text) => new Date(text))
  .openapi({ type: "string", format: "date-time" });

export const photoModeSchema = z.enum(PHOTO_MODES).openapi("PhotoMode");
export const boxSchema = z
  .array(z.number())
  .length(4)
  .describe("x, y, width and height, as fractions of the upright image.")
  .openapi("Box");

export const imageUploadSchema = z.object({
  file: z.file().openapi({ type: "string", format: "binary" }),
});

export const newPhotoSchema = imageUploadSchema.extend({
  id: idSchema,
  mode: photoModeSchema,
  lat: acceptNumericText(latSchema),
  lng: acceptNumericText(lngSchema),
  takenAt: instantSchema,
});
export type NewPhoto = z.infer<typeof newPhotoSchema>;

export const storedPhotoSchema = z
  .object({ id: idSchema, storageKey: z.string() })
  .openapi("StoredPhoto");
export type StoredPhoto = z.infer<typeof storedPhotoSchema>;

const detectionSchema = z
  .object({
    label: z.string(),
    brand: z.string().nullable(),
    proof: z.number().nullable(),
    priceCents: z.int().nullable(),
    box: boxSchema,
    confidence: z.number().describe("The probability that the first candidate is right."),
    candidates: z.array(bottleSchema).describe("Up to three, best first."),
  })
  .openapi("Detection");

export const photoSchema = z
  .object({
    id: idSchema,
    mode: photoModeSchema,
    state: z.enum(["uploaded", "analyzed", "failed"]),
    width: z.int(),
    height: z.int(),
    detections: z.array(detectionSchema).describe("The 15 most confident at most."),
    totalDetectionCount: z.int(),
  })
  .openapi("Photo");
export type Photo = z.infer<typeof photoSchema>;

export const photoImageQuerySchema = z.object({
  size: z.enum(PHOTO_SIZES).default("full"),
});
