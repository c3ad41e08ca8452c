import { expect, test } from "../support/journey";
import { balancesOn, button, plannerWithHotel } from "./fund-helpers";

test("a keyboard keeps its place through the switch and Try amounts", async ({ page, openAs }) => {
  await openAs((await plannerWithHotel(2400_00)).planner, balancesOn());
  const tab = (name: string) => page.getByRole("tab", { name, exact: true });
  await expect(tab("Fund")).not.toBeFocused();

  await tab("Leave").press("Enter");
  await expect(page.getByText("Available today")).toBeVisible();
  await expect(tab("Leave")).toBeFocused();
  await page.keyboard.press("Shift+Tab");
  await page.keyboard.press("Space");
  await expect(page.getByText("In your fund today")).toBeVisible();
  await expect(tab("Fund")).toBeFocused();

  await button(page, "Try amounts").press("Enter");
  await expect(button(page, "Cancel")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(button(page, "Try amounts")).toBeFocused();
});
