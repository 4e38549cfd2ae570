import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: "src/lib/api/generated",
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    // Each session has its own client, which every call takes as an argument.
    { name: "@hey-api/sdk", client: false },
    // Forms validate with the server's field rules.
    { name: "zod", requests: false, responses: false },
  ],
});
