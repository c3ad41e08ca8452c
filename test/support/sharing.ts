// Steps that the journeys about invites, members and friends have in common.
import type { Locator, Page } from "@playwright/test";
import { expect } from "./journey";
import { TODAY } from "./plans";
import { button } from "./trip-screens";

export const now = `${TODAY}T09:00:00Z`;

/** Presses a control that copies, and returns what it copied. */
export async function copiedBy(control: Locator) {
  const page = control.page();
  const clipboard = () => page.evaluate<string>("navigator.clipboard.readText()");
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate("navigator.clipboard.writeText('')");
  await control.click();
  await expect.poll(clipboard).not.toBe("");
  return clipboard();
}

/** The first complete code or link is submitted automatically. */
export const enterInvitation = (page: Page, text: string) => page.getByRole("textbox").fill(text);

/** For incomplete input, and for any attempt after the first. */
export async function submitInvitation(page: Page, text: string) {
  await enterInvitation(page, text);
  await button(page, "Continue").click();
}

/** From the Trips tab to the trip's own page. */
export async function joinWith(page: Page, text: string) {
  await button(page, "Join").click();
  await enterInvitation(page, text);
  await button(page, "Join trip").click();
  await expect(page).toHaveURL(/\/trip\//);
}
