import { extent, mean } from "d3-array";
import { z } from "zod";
import type { Position } from "../../database/geography";
import { OperatorError } from "../../operator-error";

const OSM_ID_PATTERN = /^(node|way|relation)\/\d+$/;

export interface MapFeature {
  /** Such as "node/123"; only OpenStreetMap's ids stay the same from one export to the next. */
  osmId: string | undefined;
  position: Position | undefined;
  properties: Record<string, unknown>;
}

/** The vertices of a geometry of any type. */
const verticesSchema: z.ZodType<Position[]> = z.union([
  z.tuple([z.number(), z.number()], z.number()).transform(([lng, lat]) => [{ lat, lng }]),
  z.array(z.lazy(() => verticesSchema)).transform((parts) => parts.flat()),
]);
const propertiesSchema = z.record(z.string(), z.unknown()).nullish();

const geoJsonSchema = z.object({
  features: z.array(
    z.object({
      id: z.unknown().optional(),
      properties: propertiesSchema,
      geometry: z.object({ coordinates: verticesSchema.optional() }).nullish(),
    }),
  ),
});

const overpassPointSchema = z.object({ lat: z.number(), lon: z.number() });
const overpassSchema = z.object({
  remark: z.string().optional(),
  elements: z.array(
    overpassPointSchema.partial().extend({
      type: z.string(),
      id: z.number(),
      center: overpassPointSchema.optional(),
      tags: propertiesSchema,
    }),
  ),
});

function computeCenter(vertices: Position[]): Position | undefined {
  const lat = mean(extent(vertices, (vertex) => vertex.lat));
  const lng = mean(extent(vertices, (vertex) => vertex.lng));
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

function convertGeoJson(document: unknown): MapFeature[] {
  return geoJsonSchema.parse(document).features.map(({ id, properties, geometry }) => ({
    osmId: [id, properties?.["@id"]].map(String).find((value) => OSM_ID_PATTERN.test(value)),
    position: computeCenter(geometry?.coordinates ?? []),
    properties: properties ?? {},
  }));
}

function convertOverpassJson(document: unknown): MapFeature[] {
  const { remark, elements } = overpassSchema.parse(document);
  if (remark?.includes("error"))
    throw new OperatorError(`the Overpass result is incomplete: ${remark}`);
  return elements.map((element) => {
    const { lat, lon: lng } = element.center ?? element;
    return {
      osmId: `${element.type}/${element.id}`,
      position: lat === undefined || lng === undefined ? undefined : { lat, lng },
      properties: element.tags ?? {},
    };
  });
}

export function parseMapFeatures(text: string): MapFeature[] {
  try {
    const document: object = JSON.parse(text);
    if ("features" in document) return convertGeoJson(document);
    if ("elements" in document) return convertOverpassJson(document);
  } catch (error) {
    if (error instanceof SyntaxError) throw new OperatorError(`invalid JSON: ${error.message}`);
    if (!(error instanceof z.ZodError)) throw error;
    throw new OperatorError(z.prettifyError({ issues: error.issues.slice(0, 1) }));
  }
  throw new OperatorError('the JSON has neither "features" (GeoJSON) nor "elements" (Overpass)');
}
