import { expireSession, GET_PLAN } from "../support/device";
import { expect, test } from "../support/journey";
import { returnToApp } from "../support/leave-screens";
import { newPlanner } from "../support/plans";
import { press } from "../support/trip-screens";

test.beforeEach(async ({ page, openAs, errors }) => {
  errors.allow(/Failed to load resource/);
  await openAs(await newPlanner(), { path: "/balances" });
  await press(page, "Try amounts");
  await page.getByRole("textbox", { name: "Monthly saving" }).fill("275");
  await page.route(GET_PLAN, expireSession, { times: 1 });
});

test("an expired session keeps the amounts while Try amounts is visible", async ({ page }) => {
  await returnToApp(page);
  await expect(page.getByRole("alert")).toContainText("You were signed out");
  await expect(page.getByRole("textbox", { name: "Monthly saving" })).toHaveValue("275");
});

test("an expired session signs out while Try amounts is behind another tab", async ({ page }) => {
  await page.getByRole("tab", { name: "Trips" }).click();
  await expect(page).toHaveURL("/sign-in");
});
