import { expect, test } from "../support/journey";
import { save } from "../support/trip-screens";
import { balancesOn, button, plannerWithHotel, readout } from "./fund-helpers";

test("a hidden tab defers a store update until it is selected", async ({ page, openAs }) => {
  await openAs((await plannerWithHotel(2400_00)).planner, { ...balancesOn(), path: "/" });
  const badge = page.getByText("Short by £400", { exact: true });
  await expect(badge).toBeVisible();

  await page.getByRole("tab", { name: "Balances" }).click();
  await button(page, "Update balance").click();
  await save(page, { "In your fund now": "1400" });
  await expect(readout(page)).toContainText("£1,400");
  await expect(badge).toBeAttached();

  await page.getByRole("tab", { name: "Trips" }).click();
  await expect(button(page, /^Rome Covered/)).toBeVisible();
  await expect(badge).not.toBeAttached();
});
