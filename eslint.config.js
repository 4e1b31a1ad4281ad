const path = require("node:path");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const tseslint = require("typescript-eslint");

const LIB_DIRECTORY = "apps/mobile/src/lib";
const TEST_FILES = ["apps/mobile/src/__tests__/**", "apps/mobile/jest.*"];
const NODE_FILES = [
  "**/*.config.{js,ts}",
  "apps/mobile/plugins/**",
  "dev/{benchmarks,checks,e2e,scripts}/**",
];

const DEV_IMPORTS = {
  regex: "^@dramvine/dev(/|$)|(^|/)\\.\\./dev(/|$)|^react-native-web(/|$)",
  message: "Production code must not import dev/ or react-native-web.",
};
const ADAPTER_IMPORTS = {
  regex: "^(@/|@dramvine/mobile/|\\.\\.?/)(.*/)?adapters(/|$)",
  message: "Only entry points and other adapters import lib/adapters. Use the services context.",
};
const FRAMEWORK_IMPORTS = {
  regex: "^(react|expo)($|[-/])|^@(expo|react-native)[-/]",
  message: "This directory runs under plain Node and must not import React, React Native or Expo.",
};
const UI_IMPORTS = {
  regex: "^(@/|(\\.\\./)+)(app|components|contexts|hooks)(/|$)",
  message: "This directory must not import screens, components, contexts or hooks.",
};
const STORE_IMPORTS = {
  regex: "^(@/lib/|(\\.\\./)+(lib/)?)(store|photo-backup)(/|$)",
  message: "lib/domain must not import lib/store or lib/photo-backup, which depend on it.",
};

const WEB_BRANCH_SELECTORS = [
  "BinaryExpression:has(> MemberExpression[object.name='Platform'][property.name='OS']) > Literal[value='web']",
  "SwitchStatement[discriminant.object.name='Platform'] > SwitchCase[test.value='web']",
  "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
];

// Node and Chromium have most of these, so a test would pass and the phone would crash.
const BUILT_INS_MISSING_IN_HERMES = [
  { property: "toSorted", message: "Hermes lacks it. Use [...items].sort()." },
  { property: "formatToParts", message: "Hermes lacks it for numbers on iOS. Use format()." },
  { object: "Object", property: "groupBy", message: "Hermes lacks it. Fill a Map in a loop." },
  ...[
    "DisplayNames",
    "ListFormat",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property, message: "Hermes lacks it." })),
];
const OPTIONS_MISSING_IN_HERMES = [
  {
    selector:
      "Property[key.name='notation'][value.value='compact'], Property[key.name='signDisplay']",
    message: "Hermes lacks compact notation and signDisplay on iOS.",
  },
  {
    selector:
      "NewExpression[callee.name='TextDecoder'] > .arguments:first-child:not([value=/^utf-?8$/i])",
    message: "Expo's TextDecoder for Hermes supports only UTF-8.",
  },
];

// A later block replaces the options of an earlier one, so each block lists all of its patterns.
function restrictImports(...patterns) {
  return { "no-restricted-imports": ["error", { patterns }] };
}

module.exports = defineConfig([
  globalIgnores([
    "apps/backend/",
    "apps/mobile/{android,ios}/",
    "dev/{playwright-report,test-results}/",
    "**/{.expo,coverage,dist}/",
    "**/expo-env.d.ts",
  ]),
  expoConfig,
  {
    settings: {
      "import/resolver": {
        typescript: { project: path.join(__dirname, "apps/mobile/tsconfig.json") },
      },
    },
    rules: { "no-empty": "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    languageOptions: {
      parser: tseslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": [
        "error",
        {
          allowForKnownSafeCalls: [
            { from: "package", package: "node:test", name: ["describe", "test"] },
          ],
        },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  { files: NODE_FILES, languageOptions: { globals: { __dirname: "readonly" } } },

  {
    name: "Code that runs on Hermes",
    files: ["apps/mobile/**", "dev/**"],
    ignores: NODE_FILES,
    rules: {
      "no-restricted-properties": ["error", ...BUILT_INS_MISSING_IN_HERMES],
      "no-restricted-syntax": ["error", ...OPTIONS_MISSING_IN_HERMES],
    },
  },
  {
    name: "No browser branch in the phone app",
    files: ["apps/mobile/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...OPTIONS_MISSING_IN_HERMES,
        {
          selector: WEB_BRANCH_SELECTORS.join(", "),
          message: "apps/mobile has no browser branch. Add a service and a fake in dev/.",
        },
      ],
    },
  },

  {
    name: "Production imports",
    files: ["apps/mobile/**"],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS, ADAPTER_IMPORTS),
  },
  {
    name: "Entry point and adapter imports",
    files: ["apps/mobile/index.tsx", `${LIB_DIRECTORY}/adapters/**`],
    rules: restrictImports(DEV_IMPORTS),
  },
  {
    name: "Development imports",
    files: ["dev/**"],
    ignores: ["dev/index.tsx", "dev/create-dev-services.ts", "dev/fakes/**", ...NODE_FILES],
    rules: restrictImports(ADAPTER_IMPORTS),
  },
  {
    name: "Framework-independent imports",
    files: [`${LIB_DIRECTORY}/{forms,import,label,store}/**`],
    rules: restrictImports(DEV_IMPORTS, ADAPTER_IMPORTS, FRAMEWORK_IMPORTS, UI_IMPORTS),
  },
  {
    name: "Domain imports",
    files: [`${LIB_DIRECTORY}/domain/**`],
    rules: restrictImports(
      DEV_IMPORTS,
      ADAPTER_IMPORTS,
      FRAMEWORK_IMPORTS,
      UI_IMPORTS,
      STORE_IMPORTS,
    ),
  },
]);
