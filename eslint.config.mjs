import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

const APP_FILES = ["mobile/**", "dev/mobile/**", "dev/preview/**"];
const HERMES_MESSAGE = "Hermes does not support this, and Jest does not notice.";
const ARIA_MESSAGE = "On a phone this component ignores the prop. Use its accessibility* form.";

/** The tables that only one server module writes, by module. */
const OWNED_TABLES = {
  availability: ["slotOccupancies"],
  bookings: ["bookings", "bookingEvents", "bookingSlots"],
  payments: ["payments"],
  refunds: ["refunds"],
};

/** Rules that report a write to any of `OWNED_TABLES`, except those of module `writerName`. */
function restrictTableWrites(writerName) {
  const restrictions = Object.entries(OWNED_TABLES)
    .filter(([moduleName]) => moduleName !== writerName)
    .map(([moduleName, tables]) => ({
      selector: `CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom|mergeInto)$/] > Literal[value=/^(${tables.join("|")})\\b/]`,
      message: `Only modules/${moduleName} writes this table. Call one of its functions.`,
    }));
  return { "no-restricted-syntax": ["error", ...restrictions] };
}

export default defineConfig(
  globalIgnores(["**/.expo/", "**/dist/", ".cache/", "**/ios/", "**/android/", "**/*-env.d.ts"]),
  { ignores: APP_FILES, extends: [typescriptEslint.configs.recommended] },
  {
    files: APP_FILES,
    extends: [expoConfig],
    // These rules duplicate the type check, and are slow because they parse every imported library.
    rules: Object.fromEntries(
      [
        "no-unresolved",
        "namespace",
        "named",
        "default",
        "export",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["server/**/*.ts", "dev/server/**/*.ts"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/await-thenable": "error",
    },
  },
  { files: ["server/src/**"], rules: restrictTableWrites() },
  Object.keys(OWNED_TABLES).map((moduleName) => ({
    files: [`server/src/modules/${moduleName}/**`],
    rules: restrictTableWrites(moduleName),
  })),
  {
    // Jest's mock factories and CommonJS configuration files load modules with require().
    files: ["test/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["mobile/src/**"],
    ignores: ["mobile/src/storage/persistedStore.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          name: "zustand",
          message: "Use a factory of storage/persistedStore.ts, so that sign-out clears the state.",
        },
      ],
    },
  },
  {
    files: ["mobile/**/*.{ts,tsx}", "contracts/**/*.ts"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...[
          "toSorted",
          "groupBy",
          "formatToParts",
          "tz",
          "RelativeTimeFormat",
          "ListFormat",
          "Segmenter",
        ].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        ...[
          "JSXOpeningElement[name.name=/^(ActivityIndicator|FlatList|Image|ScrollView|Switch|VideoView)$/] > JSXAttribute[name.name=/^aria-/]",
          "JSXOpeningElement[name.name='View'] > JSXAttribute[name.name='aria-modal']",
        ].map((selector) => ({ selector, message: ARIA_MESSAGE })),
      ],
    },
  },
);
