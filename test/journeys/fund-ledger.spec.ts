import { stores } from "../support/device";
import { expect, expectAccessible, test } from "../support/journey";
import { addCost, addTrip, call, costOf, join, newPlanner, tick } from "../support/plans";
import { balancesOn, button, plannerWithHotel, readout, today } from "./fund-helpers";

test("a tick takes a share from the fund, and can be undone later", async ({ page, openAs }) => {
  await openAs((await plannerWithHotel(600_00, "2027-03-10")).planner, balancesOn("2027-02-03"));
  const hotel = button(page, "Hotel Rome · 10 Mar −£600 £800");
  await expect(hotel).toBeVisible();
  await page.getByRole("checkbox", { name: "Hotel paid" }).click();
  await expect(readout(page)).toContainText("£600");
  await expect(hotel).toBeHidden();

  await page.reload();
  await button(page, "Show").click();
  await expect(page.getByRole("main")).toContainText(
    "Balance you entered7 Jan£1,000Monthly savingsSince 7 Jan+£200",
  );
  await expectAccessible(page);
  await button(page, /^Hotel Rome · Paid 3 Feb −£600/).click();
  await button(page, "Mark as unpaid").click();
  await expect(readout(page)).toContainText("£1,200");
  await expect(hotel).toBeVisible();
});

test("undoing a top-up keeps the share's earlier payment", async ({ page, openAs }) => {
  const { planner, tripId, costId } = await plannerWithHotel(300_00);
  await tick(planner, costId);
  await call(planner, "update_balance", { amount: 700_00, today });
  await addCost(planner, tripId, { cost_id: costId, amount: 400_00 });
  await tick(planner, costId);

  await openAs(planner, balancesOn());
  await button(page, "Show").click();
  await button(page, /^Hotel Rome · Paid 7 Jan −£100/).click();
  await button(page, "Mark as unpaid").click();
  await expect(readout(page)).toContainText("£700");
  expect((await costOf(planner, costId)).shares).toMatchObject([{ amount: 400_00, paid: 300_00 }]);
});

test("a member says that what the owner ticked was already out of their balance", async ({
  page,
  openAs,
}) => {
  const [owner, member] = [
    await newPlanner({ today }),
    await newPlanner({ today, name: "Member" }),
  ];
  const tripId = await addTrip(owner);
  await join(member, owner, tripId);
  const costId = await addCost(owner, tripId);
  await tick(owner, costId, 1);

  await openAs(member, balancesOn());
  await expect(readout(page)).toContainText("£700");
  await button(page, /Ticked by the owner 7 Jan −£300/).click();
  await button(page, "Already out of my balance").click();
  await expect(readout(page)).toContainText("£1,000");
  expect((await costOf(member, costId)).shares[1].paid).toBe(300_00);
});

test("a payment for a cost that is gone can be put back", async ({ page, openAs }) => {
  const { planner, costId } = await plannerWithHotel(600_00);
  await tick(planner, costId);
  await call(planner, "delete_cost", { cost_id: costId });
  await openAs(planner, balancesOn());
  await expect(readout(page)).toContainText("£400");
  await button(page, "Show").click();
  await button(page, /^Hotel Paid 7 Jan/).click();
  await button(page, "Put it back in my fund").click();
  await expect(readout(page)).toContainText("£1,000");
});

test("a one-off is added, edited and removed", async ({ page, openAs, errors }) => {
  await openAs(await newPlanner({ today }), balancesOn());
  await button(page, "Add one-off").click();
  await page.getByLabel("Label").fill("Tax");
  await page.getByLabel("Amount").fill("250,50");
  await page.getByLabel("Date", { exact: true }).fill("2027-01-02");
  errors.allow(/save_one_off/);
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText(
    "Your balance of 7 Jan 2027 already includes",
  );
  await expectAccessible(page);
  await page.getByLabel("Date", { exact: true }).fill("2027-02-15");
  await button(page, "Save").click();

  await button(page, "Tax One-off · 15 Feb +£250.50 £1,450.50").click();
  await page.getByRole("radio", { name: "Money out" }).click();
  await page.getByLabel("Date", { exact: true }).fill(today);
  const link = page.url();
  await button(page, "Save").click();
  await expect(readout(page)).toContainText("£749.50");

  await button(page, "Tax One-off · 7 Jan −£250.50").click();
  await button(page, "Delete").click();
  await page
    .getByRole("dialog", { name: "Delete this one-off?" })
    .getByText("Delete", { exact: true })
    .click();
  await expect(readout(page)).toContainText("£1,000");

  // A reload starts from the cache, which is written asynchronously.
  await expect.poll(() => stores(page, new URL(link).searchParams.get("entryId")!)).toBe(false);
  await page.goto(link);
  await expect(page.getByText("This one-off was deleted")).toBeVisible();
});

test("a one-off needs only its amount, which has the focus", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today }), balancesOn());
  await button(page, "Add one-off").click();
  await expect(page.getByLabel("Amount")).toBeFocused();
  await page.keyboard.type("50");
  await page.keyboard.press("Enter");
  await expect(button(page, "Top-up One-off · 7 Jan +£50")).toBeVisible();
});
