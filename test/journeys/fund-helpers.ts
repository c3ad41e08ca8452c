import type { Page } from "@playwright/test";
import { addCost, addTrip, newPlanner } from "../support/plans";

export const today = "2027-01-07";

export const balancesOn = (day = today) => ({ path: "/balances", now: `${day}T09:00:00Z` });

/** £1,000 now and £200 a month make £2,000 by 7 June, when Rome starts. */
export async function plannerWithHotel(amount: number, due_date = "2027-06-07") {
  const planner = await newPlanner({ today });
  const tripId = await addTrip(planner);
  const costId = await addCost(planner, tripId, { amount, due_date });
  return { planner, tripId, costId };
}

/** The block of a label, its large figure and the line under that. */
export const readout = (page: Page, label: string | RegExp = "In your fund today") =>
  page.getByText(label).locator("..");

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

/** Real touches, which the browser may turn into a scroll. */
export async function fingerOn(page: Page, x: number, y: number) {
  const session = await page.context().newCDPSession(page);
  const touch = (type: "touchStart" | "touchMove" | "touchEnd", touchPoints = [{ x, y }]) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart");
  return {
    async moveBy(across: number, down: number) {
      for (let step = 0; step < 10; step++) {
        x += across / 10;
        y += down / 10;
        await touch("touchMove");
      }
    },
    lift: () => touch("touchEnd", []),
  };
}
