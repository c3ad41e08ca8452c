import { defineConfig } from "@playwright/test";
import { launchOptions } from "./scripts/lib/chromium";
import { phone } from "./test/support/phone";

export default defineConfig({
  testDir: "test/journeys",
  outputDir: ".local/journeys",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    ...phone,
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
