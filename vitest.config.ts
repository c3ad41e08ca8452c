import path from "node:path";
import { defineConfig } from "vitest/config";

const app = path.join(import.meta.dirname, "apps/mobile");

export default defineConfig({
  resolve: { alias: { "@/assets": `${app}/assets`, "@": `${app}/src` } },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["{apps,bench,dev,packages,scripts,supabase/functions}/**/*.test.ts"],
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        test: {
          name: "api",
          include: ["test/api/**/*.test.ts"],
          // The files share one table of exchange rates.
          fileParallelism: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
