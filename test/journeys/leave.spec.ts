import { expect, expectAccessible, test } from "../support/journey";
import { expectDays, rowOf } from "../support/leave-screens";
import { addTrip, call, newPlanner } from "../support/plans";
import { press } from "../support/trip-screens";

const today = "2027-01-07";
const onLeave = { path: "/balances?view=leave", now: `${today}T09:00:00Z` };
const sum = (page) => page.getByRole("list", { name: "How it adds up" }).getByRole("listitem");

test("check 5: leave is deducted when the device's date reaches the start", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today, annual_days: 20 });
  await addTrip(planner, { start_date: "2027-06-07", end_date: "2027-06-11" });
  await openAs(planner, { ...onLeave, now: "2027-06-06T23:50:00+01:00" });
  await expectDays(page, "Available today: 20 days");
  await expect(page.getByText("0 taken · 5 booked")).toBeVisible();

  await page.clock.fastForward("11:00");
  await expectDays(page, "Available today: 15 days");
  await expectDays(page, "Left on 31 Dec: 15 days");
  await expect(page.getByText("5 taken · 0 booked")).toBeVisible();
});

test("each year adds up, shares a trip with the next and carries up to the limit", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today, already_taken: 1.5 });
  await call(planner, "save_leave_plan", {
    annual_days: 25,
    earned_per_month: 0,
    year_start_month: 1,
    carried_over: 3,
    carried_into: "2027-01-01",
    carry_limit: 2,
  });
  await addTrip(planner, { leave_days: 10 });
  await addTrip(planner, { title: "Lapland", start_date: "2027-12-27", end_date: "2028-01-04" });
  await openAs(planner, onLeave);

  await expect(page.getByRole("heading", { name: "1 Jan – 31 Dec 2027" })).toBeVisible();
  await expect(rowOf(page, "Earlier leave year")).toBeDisabled();
  await expectDays(page, "Available today: 26.5 days");
  await expect(page.getByText("+25 days on 1 Jan 2028")).toBeVisible();
  await expect(rowOf(page, "Rome")).toHaveAccessibleName("Rome 7–11 Jun 10 days 16.5 left");
  await expect(rowOf(page, "Lapland")).toHaveAccessibleName(/part of 7 days 5 days 11.5 left/);
  await expect(page.getByText("9.5 days will be lost on 31 Dec")).toBeVisible();
  await expect(page.getByText("Only 2 of your 11.5 free days carry over.")).toBeVisible();
  await expect(sum(page)).toHaveText([
    "Allowance25",
    "Carried over+3",
    "Trips−15",
    "Other leave−1.5",
    "Left on 31 Dec11.5",
  ]);
  await expectAccessible(page);

  await press(page, "Later leave year");
  await expect(page.getByRole("heading", { name: "1 Jan – 31 Dec 2028" })).toBeVisible();
  await expectDays(page, "Carried over: 2 days");
  await expectDays(page, "Left on 31 Dec: 25 days");
  await expect(rowOf(page, "Lapland")).toHaveAccessibleName(/part of 7 days 2 days 25 left/);
  await expect(rowOf(page, "Rome")).toHaveCount(0);
});

test("monthly leave warns of days not earned yet, and of an overbooked year", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today, annual_days: 24, earned_per_month: 2 });
  await addTrip(planner, { start_date: "2027-02-08", end_date: "2027-02-12" });
  await openAs(planner, onLeave);
  await expectDays(page, "Available today: 0 days");
  await expect(page.getByText("+2 days on 1 Feb")).toBeVisible();
  await expect(rowOf(page, "Rome")).toHaveAccessibleName(/not earned yet 5 days −3 left/);
  await expectDays(page, "Left on 31 Dec: 19 days");
  await expect(page.getByText("Rome needs 3 days not earned yet")).toBeVisible();
  await expect(page.getByText("Overbooked")).toHaveCount(0);

  await addTrip(planner, { title: "Peru", leave_days: 21 });
  await page.reload();
  await expect(page.getByText("Overbooked by 2 days")).toBeVisible();
  await expectAccessible(page);
  await press(page, "Later leave year");
  await expectDays(page, "Carried over: −2 days");
});
