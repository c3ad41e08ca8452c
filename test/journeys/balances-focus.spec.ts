import { expect, test } from "../support/journey";
import { balancesOn, button, plannerWithHotel } from "./fund-helpers";

test.beforeEach(async ({ openAs }) => {
  await openAs((await plannerWithHotel(2400_00)).planner, balancesOn());
});

test("keyboard focus stays on the Fund/Leave switch when the view changes", async ({ page }) => {
  const fundTab = page.getByRole("tab", { name: "Fund", exact: true });
  const leaveTab = page.getByRole("tab", { name: "Leave", exact: true });
  await expect(fundTab).not.toBeFocused();

  await leaveTab.press("Enter");
  await expect(page.getByText("Available today")).toBeVisible();
  await expect(leaveTab).toBeFocused();

  await page.keyboard.press("Shift+Tab");
  await page.keyboard.press("Space");
  await expect(page.getByText("In your fund today")).toBeVisible();
  await expect(fundTab).toBeFocused();
});

test("keyboard focus moves into Try amounts and returns to its button", async ({ page }) => {
  await button(page, "Try amounts").press("Enter");
  await expect(button(page, "Cancel")).toBeFocused();

  await page.keyboard.press("Enter");
  await expect(button(page, "Try amounts")).toBeFocused();
});
