import type { Page } from "@playwright/test";
import { expect } from "./journey";

/** A button, or a row that begins with these words. */
export const rowOf = (page: Page, words: string) =>
  page.getByRole("button", { name: new RegExp(`^${words}`) });

/** One of the two large figures of the Leave view: "Available today: 15 days". */
export const expectDays = (page: Page, words: string) =>
  expect(page.getByRole("group", { name: words })).toBeVisible();

export const returnToApp = (page: Page) =>
  page.evaluate(`document.dispatchEvent(new Event("visibilitychange"))`);

/** Moves the device's clock, and brings the app back to the front. */
export async function returnOn(page: Page, day: string) {
  await page.clock.setSystemTime(`${day}T09:00:00Z`);
  await returnToApp(page);
}
