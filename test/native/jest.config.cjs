const path = require("node:path");

// Leaves Node's fetch in place. Expo's own needs native code, and here would answer nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const SCRIPTS = "\\.[jt]sx?$";
const ES_MODULES =
  "@formatjs|@notifee|@reduxjs|@schummar|d3-|icu-minify|immer|internmap|intl-messageformat|lucide-react-native|react-redux|use-intl";

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, { caller }] = preset.transform[SCRIPTS];
  const compile = (more) => [
    babel,
    {
      presets: ["babel-preset-expo"],
      plugins: ["@babel/plugin-transform-dynamic-import"],
      caller: { ...caller, ...more },
    },
  ];
  return {
    ...preset,
    rootDir: path.join(__dirname, "../.."),
    roots: ["<rootDir>/test/native"],
    cacheDirectory: "<rootDir>/.local/jest-cache",
    transform: {
      "/apps/mobile/src/": compile({ supportsReactCompiler: true }),
      ...preset.transform,
      [SCRIPTS]: compile(),
      "\\.mjs$": compile(),
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULES}|`),
    ),
    moduleNameMapper: {
      "^@/assets/(.*)": "<rootDir>/apps/mobile/assets/$1",
      "^@/(.*)": "<rootDir>/apps/mobile/src/$1",
    },
    setupFiles: [path.join(__dirname, "support/hermes.ts"), ...preset.setupFiles],
    setupFilesAfterEnv: [path.join(__dirname, "support/native-modules.ts")],
  };
}

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };
