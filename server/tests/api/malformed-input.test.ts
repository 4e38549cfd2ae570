import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import openApiDocument from "../../openapi.json" with { type: "json" };
import { createModerator } from "../support/actions";
import {
  createBlankImage,
  createTestBottle,
  createTestSighting,
  uploadTestPhoto,
} from "../support/factories";
import { START_TIME } from "../support/fake-clock";
import { CENTER } from "../support/positions";
import { server } from "../support/test-server";

interface Schema {
  $ref?: string;
  properties?: Record<string, unknown>;
}

interface Operation {
  parameters?: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
  operationId: string;
}

const paths: Record<string, Record<string, Operation>> = openApiDocument.paths;
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);

const EXTREME_TEXTS = ["", " ", "\u0000", "a\u0000b", "\ud800", "%", "_", "\\", "'; --", "(*|"];
const EXTREME_NUMBERS = [0, -1, 0.5, 90, -90, 180, 2 ** 31, 2 ** 53, 1e308, 5e-324];
const NUMERIC_TEXTS = ["NaN", "Infinity", "999999999999999"];
const EXTREME_DATES = ["0000-01-01", "9999-12-31T23:59:59Z", "0000-01-01T00:00:00Z"];
const OTHER_VALUES = [undefined, null, [], [null], {}, "a".repeat(5000)];

/** Every field receives each of these, before the random values. */
const EXAMPLES = [EXTREME_TEXTS, EXTREME_NUMBERS, NUMERIC_TEXTS, EXTREME_DATES, OTHER_VALUES]
  .flat()
  .map((value): [unknown] => [value]);
const RANDOM_VALUE_COUNT = 15;
const RUN_SETTINGS = {
  seed: 20270109,
  examples: EXAMPLES,
  numRuns: EXAMPLES.length + RANDOM_VALUE_COUNT,
};

const malformedValue: fc.Arbitrary<unknown> = fc.oneof(
  fc.uuid(),
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** A valid value for each required field, so that the one malformed field is what gets tested. */
async function createValidValues(path: string): Promise<Record<string, unknown>> {
  const sighting = await createTestSighting({ priceCents: 4000 });
  const idsByResource: Record<string, string> = {
    bottles: sighting.bottle.id,
    stores: sighting.store.id,
    sightings: sighting.id,
    blocks: sighting.reporter.id,
    suspensions: sighting.reporter.id,
  };
  return {
    ...CENTER,
    id: idsByResource[path.match(/(\w+)\/\{id\}/)?.[1] ?? ""] ?? randomUUID(),
    bottleId: sighting.bottle.id,
    storeId: sighting.store.id,
    sourceId: sighting.bottle.id,
    targetId: (await createTestBottle()).id,
    items: [{ bottleId: sighting.bottle.id }],
    file: new File([new Uint8Array(await createBlankImage().jpeg().toBuffer())], "photo.jpg"),
    email: "hunter@example.com",
    code: "123456",
    handle: "neat_pour",
    birthDate: "1988-04-17",
    timeZone: "UTC",
    homeLat: CENTER.lat,
    homeLng: CENTER.lng,
    token: "ios:abc",
    zipCode: "40202",
    name: "Copper Hollow",
    brand: "Copper Hollow",
    category: "rye",
    sizeMl: 750,
    mode: "shelf",
    takenAt: START_TIME,
    kind: "gone",
    reason: "fake",
    isRead: true,
  };
}

function listBodyFields({ requestBody }: Operation) {
  const schemas: Record<string, object> = openApiDocument.components.schemas;
  const { schema } = Object.values(requestBody?.content ?? {})[0] ?? {};
  const resolvedSchema: Schema | undefined =
    schemas[schema?.$ref?.split("/").at(-1) ?? ""] ?? schema;
  return Object.keys(resolvedSchema?.properties ?? {});
}

function convertToText(value: unknown) {
  return typeof value === "string" ? value : JSON.stringify(value ?? null);
}

function buildRequest(operation: (typeof operations)[number], values: Record<string, unknown>) {
  const getEntries = (names: string[]) =>
    names.filter((name) => values[name] !== undefined).map((name) => [name, values[name]] as const);
  const queryNames = (operation.parameters ?? [])
    .filter((parameter) => parameter.in === "query")
    .map(({ name }) => name);
  const query = new URLSearchParams();
  for (const [name, value] of getEntries(queryNames)) query.set(name, convertToText(value));
  // Buffer replaces the lone surrogates that encodeURIComponent throws on.
  const path = operation.path.replace(/\{(\w+)\}/, (_match, name) =>
    encodeURIComponent(Buffer.from(convertToText(values[name])).toString()),
  );
  const url = `${path}?${query}`;

  const bodyEntries = getEntries(listBodyFields(operation));
  if (!operation.requestBody) return { url };
  if (operation.requestBody.content["application/json"])
    return { url, payload: Object.fromEntries(bodyEntries) };
  const form = new FormData();
  for (const [name, value] of bodyEntries)
    form.set(name, value instanceof File ? value : convertToText(value));
  return { url, payload: form };
}

test.each(operations.filter((operation) => operation.parameters || operation.requestBody))(
  "$operationId answers malformed values without a server error",
  async (operation) => {
    const moderator = await createModerator();
    const photoId = (await uploadTestPhoto(moderator)).body.id;
    const validValues = { ...(await createValidValues(operation.path)), photoId };
    const fieldNames = [
      ...(operation.parameters ?? []).map(({ name }) => name),
      ...listBodyFields(operation),
    ];

    const property = fc.asyncProperty(malformedValue, async (value) => {
      for (const fieldName of fieldNames) {
        const { url, payload } = buildRequest(operation, { ...validValues, [fieldName]: value });
        const response = await moderator.sendRequest(operation.method, url, payload);
        expect(response.status, `${fieldName}: ${server.logLines.at(-2)}`).toBeLessThan(500);
      }
    });

    await fc.assert(property, RUN_SETTINGS);
  },
);
