const { availableParallelism } = require("node:os");

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.ts?(x)"],
    setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // The compiled file's gesture callbacks are not recognized as worklets, which logs an error.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // With a cold cache, the first test of a file transforms every route.
  testTimeout: 120_000,
  // The default leaves one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
