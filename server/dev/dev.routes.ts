import { Hono } from "hono";
import { z } from "zod";
import { ApiError } from "../src/api-error";
import type { Context } from "../src/context";
import { createErrorHandler } from "../src/middleware/error.middleware";
import { listCatalogBottles } from "../src/services/catalog-snapshot.service";
import { describeDemo } from "./demo/seed-demo";
import type { FakePushSender } from "./fake-push-sender";
import { renderShelfPhoto, renderSinglePhoto } from "./render-photo";
import { getShelfBottle, listPricedBourbons, SAMPLE_SHELF } from "./sample-photos";
import type { SmtpInbox } from "./smtp-inbox";
import { SCENARIOS, type SwitchableRecognizer } from "./switchable-recognizer";
import { signInTestUser, testLoginSchema } from "./test-logins";
import { insertTestStore, testStoreSchema } from "./test-stores";

const JPEG_HEADERS = { "Content-Type": "image/jpeg" };

const bottleCountSchema = z.coerce.number().int().min(1).max(30).optional();

interface StandIns {
  inbox: SmtpInbox;
  pushSender: FakePushSender;
  recognizer: SwitchableRecognizer;
}

/** The controls that the developer panel and the end-to-end tests use. They need no sign-in. */
export function createDevRoutes(
  context: Context,
  { inbox, pushSender, recognizer }: StandIns,
): Hono {
  const routes = new Hono().onError(createErrorHandler(context.logger));

  routes.get("/demo", async (c) => c.json(await describeDemo(context)));

  routes.post("/sessions", async (c) => {
    const login = testLoginSchema.parse(await c.req.json());
    return c.json(await signInTestUser(context, login));
  });

  routes.post("/stores", async (c) => {
    const store = testStoreSchema.parse(await c.req.json());
    return c.json(await insertTestStore(context, store));
  });

  routes.get("/inbox", (c) => {
    const email = c.req.query("email") ?? "";
    const code = inbox.codesByEmail.get(email);
    if (!code) throw new ApiError("not_found", `email ${email} has received no code`);
    return c.json({ code });
  });

  routes.get("/pushes", (c) => {
    const userId = c.req.query("userId");
    return c.json({ items: pushSender.pushes.filter((push) => !userId || push.userId === userId) });
  });

  routes.put("/recognizer", async (c) => {
    const { scenario } = z.object({ scenario: z.enum(SCENARIOS) }).parse(await c.req.json());
    recognizer.setScenario(scenario);
    return c.body(null, 204);
  });

  routes.get("/photos/shelf.jpg", async (c) => {
    const bottleCount = bottleCountSchema.parse(c.req.query("bottleCount"));
    const bottles = bottleCount
      ? listPricedBourbons(await listCatalogBottles(context), bottleCount)
      : await Promise.all(SAMPLE_SHELF.map((entry) => getShelfBottle(context, entry)));
    return c.body(new Uint8Array(await renderShelfPhoto(bottles)), 200, JPEG_HEADERS);
  });

  routes.get("/photos/single.jpg", async (c) => {
    const { bottle: bottleName = "Maker's Mark", priceCents = "2899" } = c.req.query();
    const bottle = await getShelfBottle(context, [bottleName, Number(priceCents)]);
    return c.body(new Uint8Array(await renderSinglePhoto(bottle)), 200, JPEG_HEADERS);
  });

  return routes;
}
