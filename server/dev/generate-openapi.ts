import { writeFileSync } from "node:fs";
import { createApp } from "../src/app";
import { createContext } from "../src/create-context";
import { createConnection } from "../src/database/connect";
import { createOpenApiDocument } from "../src/routes/openapi";
import { DEVELOPMENT_DATABASE_URL, getDevelopmentEnvironment } from "./environment";

// Describing the routes runs no query, so PostgreSQL need not be running.
const context = createContext(
  getDevelopmentEnvironment(),
  createConnection(DEVELOPMENT_DATABASE_URL),
);
const document = createOpenApiDocument(createApp(context));
writeFileSync(
  new URL("../openapi.json", import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
