import { expect, expectAccessible, test } from "../support/journey";
import { addCost, newPlanner } from "../support/plans";
import { balancesOn, button, plannerWithHotel, readout, today } from "./fund-helpers";

test("after a trip, an update checks overdue shares so that none counts twice", async ({
  page,
  openAs,
}) => {
  const { planner, tripId } = await plannerWithHotel(600_00);
  await addCost(planner, tripId, { label: "Tour", amount: 90_00, due_date: "2027-06-09" });
  await openAs(planner, balancesOn("2027-06-15"));
  await expect(page.getByText("Back from Rome?")).toBeVisible();
  await expect(readout(page)).toContainText("£2,000");
  await expect(page.getByText("£1,310 after what is due now")).toBeVisible();
  await expect(button(page, "Hotel Rome · was due 7 Jun −£600 £1,400")).toBeVisible();

  await button(page, "Update balance").click();
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("checkbox", { name: "Hotel paid" }).click();
  await button(page, "Save").click();
  await expect(sheet.getByRole("alert")).toHaveText("Enter an amount.");
  await expectAccessible(page);
  await page.getByLabel("In your fund now").fill("£1,350.40");
  await button(page, "Save").click();

  await expect(readout(page)).toHaveText(/£1,350\.40.*Updated 15 Jun/);
  await expect(page.getByText("£1,260.40 after what is due now")).toBeVisible();
  await expect(page.getByText("Back from Rome?")).toBeHidden();
  await expect(page.getByRole("checkbox")).toHaveCount(1);
});

test("on a saving day, an update asks whether the saving is in yet", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today }), balancesOn("2027-03-01"));
  for (const [answer, balance] of [
    ["Not yet", "£1,100"],
    ["Yes, it’s in", "£900"],
  ]) {
    await button(page, "Update balance").click();
    await page.getByLabel("In your fund now").fill("900");
    await page.getByRole("radio", { name: answer }).click();
    await button(page, "Save").click();
    await expect(readout(page)).toContainText(balance);
  }
});
