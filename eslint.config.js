import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";
import { hermes } from "./scripts/lint/hermes.js";
import { layers } from "./scripts/lint/layers.js";

export default defineConfig(
  globalIgnores(["**/.expo", "**/dist", ".local", "apps/mobile/{android,ios}", "**/*.d.ts"]),
  js.configs.recommended,
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: { "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } } },
    // The type checker does the work of these, without parsing every package again.
    rules: {
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended],
    rules: {
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(jpg|json|png)$"] }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  { files: ["**/*.{js,cjs}"], languageOptions: { globals: globals.node } },
  // Playwright reads a test's fixtures from its first parameter, even when there are none.
  {
    files: ["test/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  layers,
  hermes,
);
