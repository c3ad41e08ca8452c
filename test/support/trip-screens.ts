// Finds and fills the parts of Trips, Trip detail and their forms as a user would.
import { fundToday } from "@leeway/core";
import type { Page } from "@playwright/test";
import { expect } from "./journey";
import { planOf, type Planner } from "./plans";

/** A Wednesday. `addTrip` then runs from Monday 7 to Friday 11 June, three saving days later. */
export const today = "2027-03-10";
export const now = `${today}T09:00:00Z`;

export const onTrip = (tripId: string) => ({ path: `/trip/${tripId}`, now });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

/** The last match is in whichever sheet or question is in front. */
export const press = (page: Page, name: string | RegExp) => button(page, name).last().click();

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).and(page.locator("input"));

export const checkbox = (page: Page, name: string) =>
  page.getByRole("checkbox", { name, exact: true });

export const dialog = (page: Page, name: string) => page.getByRole("dialog", { name });

/** One of the three figures under a trip's title. */
export const expectFigure = (page: Page, label: string, value: string) =>
  expect(page.getByRole("group").filter({ hasText: label })).toHaveText(label + value);

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function choose(page: Page, label: string, option: string) {
  await press(page, new RegExp(`^${label}: `));
  await page.getByRole("radio", { name: new RegExp(`^${option}`) }).click();
}

/** Saves the only open form, and waits for it to close. */
export async function save(page: Page, values: Record<string, string> = {}) {
  await fill(page, values);
  await press(page, "Save");
  await expect(button(page, "Save")).toBeHidden();
}

export const answer = (page: Page, question: string, choice: string) =>
  dialog(page, question).getByRole("button", { name: choice }).click();

export const inFund = async (user: Planner) =>
  fundToday((await planOf(user)).fund, user.today).inFundToday;
