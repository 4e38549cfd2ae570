import { fileURLToPath } from "node:url";

/** Bundled reference data. `src/` and the flat `dist/` are both siblings of `data/`. */
export const DATA_DIRECTORY = fileURLToPath(new URL("../data/", import.meta.url));
