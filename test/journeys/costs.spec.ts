import { expect, expectAccessible, test } from "../support/journey";
import { loadTrips } from "../support/load-trips";
import { addCost, addTrip, newPlanner, tick } from "../support/plans";
import {
  answer,
  button,
  choose,
  expectFigure,
  field,
  fill,
  inFund,
  now,
  onTrip,
  press,
  save,
  today,
} from "../support/trip-screens";

const inThreeMonths = { start_date: "2027-06-10", end_date: "2027-06-17" };

test("check 2: 500 and three savings of 200 are 400 short of 1,500", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today, opening_balance: 500_00 }), { path: "/new-trip", now });
  await save(page, { "Where to?": "Rome", "First day": inThreeMonths.start_date });
  await press(page, "Add cost");
  await expect(field(page, "Due")).toHaveValue("2027-06-10");
  await expectAccessible(page);
  await save(page, { "What is it for?": "Hotel", Amount: "1500" });

  await expect(page.getByText("Short by £400").last()).toBeVisible();
  await expectFigure(page, "Fund on 10 Jun", "−£400");
  await expect(page.getByText("Your fund doesn’t catch up until 1 Aug")).toBeVisible();
  await expectAccessible(page);
  await press(page, "See the fix");
  await expect(page.getByRole("heading", { name: "Balances" })).toBeVisible();
});

test("check 3: cutting the cost to 1,000 makes the trip covered", async ({ page, openAs }) => {
  const planner = await newPlanner({ today, opening_balance: 500_00 });
  await addCost(planner, await addTrip(planner, inThreeMonths), {
    amount: 1500_00,
    due_date: "2027-06-10",
  });
  await openAs(planner, { now });
  await press(page, /^Rome Short by £400/);
  await press(page, /^Hotel/);
  await save(page, { Amount: "1000" });
  await expectFigure(page, "Fund on 10 Jun", "£100");
  await press(page, "Back");
  await expect(button(page, /^Rome Covered/)).toContainText("Your share £1,000");
});

test("a cost counts against a lone budget, and the rest can become a cost", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  await openAs(planner, onTrip(await addTrip(planner, { budget: 2000_00 })));
  await press(page, "Add cost");
  await expect(page.getByText("Counts against the £2,000 budget for Rome.")).toBeVisible();
  await save(page, { "What is it for?": "Hotel", Amount: "600" });
  await expectFigure(page, "Trip total", "£2,000");
  await expect(
    page.getByText("£400 gap on 7 Jun, if you spend the whole budget for Rome").last(),
  ).toBeVisible();

  await press(page, "Add as a cost");
  await expect(field(page, "Amount")).toHaveValue("1400");
  await save(page);
  await expectFigure(page, "Fund on 7 Jun", "−£400");

  await press(page, /^Hotel/);
  await choose(page, "Stay", "None");
  await save(page);
  await expectFigure(page, "Trip total", "£2,600");
});

test("deleting a paid cost leaves its payment out of the fund", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  const tripId = await addTrip(planner);
  await tick(planner, await addCost(planner, tripId));
  await openAs(planner, onTrip(tripId));
  await press(page, /^Hotel/);
  await press(page, "Delete");
  await answer(page, "Delete Hotel?", "Delete");
  await expect(button(page, "Save")).toBeHidden();
  await expectFigure(page, "Trip total", "£0");
  expect(await inFund(planner)).toBe(400_00);
});

test("a trip of 1,000 costs draws few of them, and refuses one more by name", async ({
  page,
  openAs,
  errors,
}) => {
  errors.allow(/status of 400.*save_cost/);
  const planner = await newPlanner({ today });
  await loadTrips([planner.id], { trips: 1, costs: 1000, today });
  await openAs(planner, { now });
  await press(page, /^Trip 1/);
  await press(page, "Add cost");
  await fill(page, { "What is it for?": "Taxi", Amount: "20" });
  await press(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("A trip can have at most 1,000 costs.");
  expect(await page.getByText(/^Cost \d+$/).count()).toBeLessThan(100);
});

test("the return key moves focus from a cost's label to its amount", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  await openAs(planner, onTrip(await addTrip(planner)));
  await press(page, "Add cost");
  await field(page, "What is it for?").press("Enter");
  await expect(field(page, "Amount")).toBeFocused();
});
