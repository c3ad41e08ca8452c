const src = "apps/mobile/src";
const tests = ["**/*.test.{ts,tsx}", "packages/*/test/**"];

/** What each folder of the app may import, beside itself and core. */
const mayImport = {
  app: ["features", "store", "data", "ui", "platform", "i18n"],
  features: ["store", "data", "ui", "platform", "i18n"],
  store: ["data", "ui", "platform", "i18n"],
  data: ["ui", "platform", "i18n"],
  ui: ["platform", "i18n"],
  platform: ["ui", "i18n"],
  i18n: ["platform"],
};

const zones = Object.entries(mayImport).map(([layer, allowed]) => ({
  target: `${src}/${layer}`,
  from: src,
  except: [layer, ...allowed],
  message: `${layer} may import only ${allowed.join(", ")} and core.`,
}));

const unreleased = {
  target: [src, "packages"],
  from: ["bench", "dev", "scripts", "test", "packages/core/test"],
  message: "A release holds no development code.",
};

const wholeIconSet = {
  regex: "^lucide-react-native(/icons)?$",
  allowTypeImports: true,
  message: "Import each icon by itself (lucide-react-native/icons/plane): the set weighs 2 MB.",
};
const supabase = { group: ["@supabase/*"], message: "Only src/data talks to Supabase." };
const impure = {
  regex: "^(@?react|@?expo|@reduxjs/|@supabase/|@leeway/mobile|@/|node:)",
  message: "Core is plain TypeScript, with no React or I/O.",
};

const forbid = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

export const layers = [
  {
    files: [`${src}/**`, "packages/**"],
    ignores: tests,
    rules: { "import/no-restricted-paths": ["error", { zones: [...zones, unreleased] }] },
  },
  { files: [`${src}/**`], rules: forbid(wholeIconSet, supabase) },
  { files: [`${src}/data/**`], rules: forbid(wholeIconSet) },
  { files: ["packages/core/**"], ignores: tests, rules: forbid(impure) },
];
