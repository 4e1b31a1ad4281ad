const expoPreset = require("jest-expo/jest-preset");

/** Published only as ES modules, so Babel must transform them. */
const ESM_PACKAGES = ["color", "@exodus/bytes"];

// A zone west of UTC exposes a calendar date that is handled as a UTC instant.
process.env.TZ = "America/Los_Angeles";

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
};

module.exports = {
  // The first route test transforms the whole app when the cache is cold.
  testTimeout: 120_000,
  projects: [
    {
      displayName: "lib",
      testEnvironment: "node",
      testMatch: ["<rootDir>/src/__tests__/{lib,dev}/**/*.test.ts"],
      transform: expoPreset.transform,
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")})/)`],
      moduleNameMapper,
      restoreMocks: true,
    },
    {
      displayName: "app",
      preset: "jest-expo",
      testMatch: ["<rootDir>/src/__tests__/**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: ["/src/__tests__/(lib|dev)/"],
      resolver: "react-native-worklets/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/src/__tests__/helpers/setup.ts"],
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
      ),
      moduleNameMapper,
    },
  ],
};
