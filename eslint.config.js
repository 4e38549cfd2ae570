const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["src/__tests__/**", "**/*.test.{ts,tsx}", "e2e/**/*.spec.ts"];

/** Imports point one way: screens -> components -> hooks and contexts -> lib. */
const IMPORT_ZONES = [
  { target: "./src", from: ["./dev", "./e2e", "./server"] },
  { target: "./index.tsx", from: "./dev" },
  { target: "./src/!(app)/**", from: "./src/app" },
  { target: ["./src/hooks", "./src/contexts", "./src/lib"], from: "./src/components" },
  { target: "./src/lib", from: ["./src/hooks", "./src/contexts"] },
  {
    target: ["./src/!(adapters)/**", "./src/app-root.tsx"],
    from: "./src/adapters/native",
    message: "Only index.tsx imports native adapters. Call useAdapters() instead.",
  },
];

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "android/",
    "ios/",
    "**/dist/",
    "**/.expo/",
    "**/generated/",
    "coverage/",
    "playwright-report/",
    "test-results/",
  ]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      // TypeScript checks these, and the rules parse every imported package again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "index.tsx"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ["e2e/**"],
    rules: {
      // Playwright reads a fixture's dependencies from its parameter, which must be a pattern.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ["src/lib/**"],
    rules: {
      "no-restricted-imports": ["error", { name: "react", message: "src/lib holds no React." }],
    },
  },
]);
