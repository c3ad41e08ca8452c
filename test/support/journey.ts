import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import type { Login } from "./accounts";
import { dateSessionsByBrowserClock, placeSession } from "./browser-session";
import { stack } from "./stack";

/** `now` sets the browser's clock, which then runs on: "2027-03-01T09:00:00Z". */
type Open = (account: Login, options?: { path?: string; now?: string | Date }) => Promise<Page>;

interface Fixtures {
  /** Any console or page error fails the test, unless `errors.allow` was given its pattern. */
  errors: { allow(...patterns: RegExp[]): void; watch(context: BrowserContext): void };
  /** Opens the app in the test's `page`, signed in. */
  openAs: Open;
  /** Opens the app on a second device, signed in. */
  openAnother: Open;
}

async function open(page: Page, ...[account, { path = "/", now } = {}]: Parameters<Open>) {
  await placeSession(page.context(), account);
  if (now) await page.clock.setSystemTime(now);
  await page.goto(path);
  return page;
}

export const test = base.extend<Fixtures>({
  baseURL: stack.webUrl,

  errors: async ({}, provide) => {
    const seen: string[] = [];
    const allowed: RegExp[] = [];
    await provide({
      allow: (...patterns) => allowed.push(...patterns),
      watch(context) {
        context.on("weberror", (thrown) => seen.push(String(thrown.error())));
        context.on("console", (message) => {
          if (message.type() === "error") seen.push(`${message.text()} ${message.location().url}`);
        });
      },
    });
    const unexpected = seen.filter((text) => !allowed.some((pattern) => pattern.test(text)));
    expect(unexpected, "errors in the browser").toEqual([]);
  },

  context: async ({ context, errors }, provide) => {
    errors.watch(context);
    await dateSessionsByBrowserClock(context);
    await provide(context);
  },

  openAs: ({ page }, provide) => provide((...args) => open(page, ...args)),

  openAnother: async ({ browser, errors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (...args) => {
      const context = await browser.newContext();
      contexts.push(context);
      errors.watch(context);
      await dateSessionsByBrowserClock(context);
      return open(await context.newPage(), ...args);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Fails on any WCAG 2.2 A or AA violation that axe finds in the page as it stands. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(found, "accessibility violations").toEqual([]);
}

export { expect };
