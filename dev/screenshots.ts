// Takes the README's pictures: the web build at phone size, signed in as the sample planner.
import { type Browser, chromium, type Page } from "@playwright/test";
import postgres from "postgres";
import { launchOptions } from "../scripts/lib/chromium";
import { command } from "../scripts/lib/command";
import { enterTestEnvironment, testApp } from "../scripts/lib/test-stack";
import { phone } from "../test/support/phone";

type Step = (page: Page) => Promise<unknown>;

const tab = (name: string) => (page: Page) => page.getByRole("tab", { name }).click();
const press = (name: string) => (page: Page) => page.getByRole("button", { name }).click();

/** Each picture is a row of screens, and each screen the steps that lead to it. */
const pictures: Record<"light" | "dark", Step[][]> = {
  light: [[], [press("Seychelles")], [tab("Balances")], [tab("Balances"), tab("Leave")]],
  dark: [
    [tab("Balances"), press("Try amounts")],
    [tab("Calendar")],
    [tab("Friends")],
    [tab("History")],
  ],
};

async function signIn(page: Page) {
  await page.goto("/");
  await press("Use a password instead")(page);
  await page.getByLabel("Email").fill("planner@example.com");
  await page.getByLabel("Password").fill("leeway-dev");
  await press("Sign in")(page);
  await page.getByText("Seychelles").waitFor();
}

async function capture(page: Page, steps: Step[]) {
  await page.goto("/", { waitUntil: "networkidle" });
  for (const step of steps) await step(page);
  await page.mouse.move(0, 0);
  // Photos fade in.
  await page.waitForTimeout(1500);
  return page.screenshot();
}

async function saveRow(browser: Browser, screens: Buffer[], path: string) {
  const page = await browser.newPage({ deviceScaleFactor: 1.25 });
  await page.setContent(`
    <style>
      div { display: flex; width: max-content; gap: 24px; padding: 24px; background: #e8e8e8 }
      img { width: ${phone.viewport.width}px; border-radius: 24px }
    </style>
    <div>${screens.map((png) => `<img src="data:image/png;base64,${png.toString("base64")}">`).join("")}</div>`);
  await page.locator("div").screenshot({ path, quality: 88 });
}

await command(async () => {
  enterTestEnvironment();
  await testApp();
  const { stack } = await import("../test/support/stack");
  await postgres(stack.databaseUrl).file("dev/seed.sql");

  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ ...phone, baseURL: stack.webUrl, deviceScaleFactor: 2.5 });
  await signIn(page);
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    const screens = [];
    for (const steps of pictures[colorScheme]) screens.push(await capture(page, steps));
    await saveRow(browser, screens, `docs/screenshots/${colorScheme}.jpg`);
  }
  await browser.close();
});
