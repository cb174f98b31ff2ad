import eslint from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescriptEslint from "typescript-eslint";
import { boundaryConfigs } from "./eslint.boundaries.mjs";

const ENVIRONMENT_BRANCH_MESSAGE = "Production code has no dev or browser branch. Pass a stand-in from dev/.";

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "client/android", "client/ios", "**/test-results", "**/*-env.d.ts"]),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "max-lines": ["error", { max: 300 }],
      "no-nested-ternary": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      // Two modules throw when evaluated at import time on one of the platforms. Metro loads assets with require.
      "@typescript-eslint/no-require-imports": [
        "error",
        { allow: ["^h3-js$", "createPhoneServices$", "\\.wav$"] },
      ],
    },
  },
  {
    files: ["**/*.{js,cjs,mjs}"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["{client,dev}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["{core,client,server}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "no-restricted-globals": ["error", "__DEV__", "window", "document", "localStorage", "navigator"],
      "no-restricted-syntax": [
        "error",
        { selector: "Identifier[name='NODE_ENV']", message: ENVIRONMENT_BRANCH_MESSAGE },
        { selector: "BinaryExpression > Literal[value='web']", message: ENVIRONMENT_BRANCH_MESSAGE },
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: "NativeWind drops a function style on the phone. Use an active: class.",
        },
      ],
    },
  },
  boundaryConfigs,
);
