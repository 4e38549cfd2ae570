import eslint from "@eslint/js";
import { defineConfig } from "eslint/config";
import typescriptEslint from "typescript-eslint";

function restrictImports(files, directories) {
  const group = directories.map((directory) => `**/${directory}/**`);
  const message = "Imports point one way: routes and jobs -> services -> database.";
  return {
    files,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
  };
}

const DEVELOPMENT_DIRECTORIES = ["dev", "tests", "bench"];

export default defineConfig(
  { ignores: ["dist", "src/database/generated"] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    files: ["**/*.ts"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/await-thenable": "error",
    },
  },
  {
    files: ["{src,dev,bench}/**/*.ts"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  restrictImports(["src/**"], DEVELOPMENT_DIRECTORIES),
  restrictImports(["src/services/**"], [...DEVELOPMENT_DIRECTORIES, "routes", "jobs"]),
  restrictImports(["src/database/**"], [...DEVELOPMENT_DIRECTORIES, "routes", "jobs", "services"]),
  restrictImports(
    ["src/recognition/**"],
    [...DEVELOPMENT_DIRECTORIES, "routes", "jobs", "services", "database"],
  ),
);
