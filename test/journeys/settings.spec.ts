import { expect, expectAccessible, test } from "../support/journey";
import { returnOn, rowOf } from "../support/leave-screens";
import { call, newPlanner, planOf } from "../support/plans";
import { setRates } from "../support/rates";
import { choose, fill, press, save } from "../support/trip-screens";

const today = "2027-01-07";
const inSettings = (day = today) => ({ path: "/settings", now: `${day}T09:00:00Z` });

test("a new saving and saving day count from today on", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today }), inSettings("2027-06-10"));
  await expect(rowOf(page, "Balance Updated 7 Jan £2,000")).toBeVisible();
  await expectAccessible(page);

  await rowOf(page, "Monthly saving").click();
  await fill(page, { "Monthly saving": "400" });
  await choose(page, "Saving day", "15th");
  await expect(page.getByText("Next on 15 Jun")).toBeVisible();
  await expectAccessible(page);
  await save(page);
  await expect(rowOf(page, "Monthly saving On the 15th £400")).toBeVisible();
  await expect(rowOf(page, "Balance Updated 7 Jan £2,000")).toBeVisible();

  await returnOn(page, "2027-06-15");
  await expect(rowOf(page, "Balance Updated 7 Jan £2,400")).toBeVisible();
});

test("a new currency shows the converted fund before it is saved", async ({ page, openAs }) => {
  await setRates();
  await openAs(await newPlanner({ today }), inSettings());
  await rowOf(page, "Home currency").click();
  await choose(page, "Currency", "EUR");
  await expect(page.getByRole("dialog")).toContainText("€1,165.26was £1,000");
  await expect(page.getByRole("dialog")).toContainText("€233.05was £200");
  await expectAccessible(page);
  await press(page, "Convert to EUR");
  await expect(rowOf(page, "Balance")).toContainText("€1,165.26");
  await expect(rowOf(page, "Monthly saving")).toContainText("€233.05");
});

test("with no rates, a new currency can't be saved", async ({ page, openAs }) => {
  // The one snapshot is shared by every test, so it is only withheld from this device.
  await page.route("**/rpc/get_plan", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), rates: null } });
  });
  await openAs(await newPlanner({ today }), inSettings());
  await rowOf(page, "Home currency").click();
  await choose(page, "Currency", "EUR");
  await expect(page.getByText("Waiting for exchange rates")).toBeVisible();
  await expect(page.getByRole("dialog")).not.toContainText("€");
  await press(page, "Convert to EUR");
  await expect(page.getByText("Try again once they have arrived.")).toBeVisible();
});

test("a new allowance or limit leaves what was carried into this year", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  await call(planner, "save_leave_plan", {
    annual_days: 25,
    earned_per_month: 0,
    year_start_month: 1,
    carried_over: 0,
    carried_into: "2027-01-01",
  });
  await openAs(planner, inSettings("2028-02-10"));
  await rowOf(page, "Carry-over 25 days into this year All").click();
  await fill(page, { "Leave a year": "30" });
  await page.getByRole("radio", { name: "Monthly" }).click();
  await page.getByRole("radio", { name: "Some" }).click();
  await fill(page, { "Carry-over limit": "5" });
  await expectAccessible(page);
  await save(page);
  await expect(rowOf(page, "Allowance 2.5 days a month 30 days")).toBeVisible();

  await rowOf(page, "Carry-over 25 days into this year Up to 5 days").click();
  await page.getByRole("radio", { name: "None" }).click();
  await save(page);
  await expect(rowOf(page, "Carry-over 25 days into this year None")).toBeVisible();
});

test("a new start month asks what is carried into the year it makes current", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today, carried_over: 3 });
  await openAs(planner, inSettings());
  await rowOf(page, "Leave year starts January").click();
  await choose(page, "Leave year starts", "April");
  await expect(page.getByText("Your leave year becomes 1 Apr 2026 – 31 Mar 2027.")).toBeVisible();
  await press(page, "Save");
  await expect(page.getByText("Enter a number of days.")).toBeVisible();
  await save(page, { "Carried into the year from 1 Apr 2026": "4" });
  expect((await planOf(planner)).leave).toMatchObject({
    yearStartMonth: 4,
    carriedOver: 4,
    carriedInto: "2026-04-01",
  });
});
