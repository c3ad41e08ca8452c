import { randomUUID } from "node:crypto";
import { expect, test } from "../support/journey";
import { addCost, addTrip, call, newPlanner, tick } from "../support/plans";
import { balancesOn, button, plannerWithHotel, today } from "./fund-helpers";

const LATER_TRIP = { title: "Oslo", start_date: "2027-06-20", end_date: "2027-06-22" };

test("a shortfall names the largest unpaid cost that is due by the trip's start", async ({
  page,
  openAs,
}) => {
  const { planner, tripId } = await plannerWithHotel(900_00);
  await addCost(planner, tripId, { label: "Train", amount: 300_00, due_date: "2027-05-01" });
  await addCost(planner, tripId, { label: "Due later", amount: 950_00, due_date: "2027-06-11" });
  await tick(planner, await addCost(planner, tripId, { label: "Paid", amount: 1000_00 }));
  await openAs(planner, balancesOn());
  await expect(button(page, /^Rome −£200/)).toContainText("Biggest cost: Hotel · £900");
});

test("a shortfall inherited from an earlier trip names none of its own costs", async ({
  page,
  openAs,
}) => {
  const { planner } = await plannerWithHotel(2400_00);
  const tripId = await addTrip(planner, LATER_TRIP);
  await addCost(planner, tripId, { amount: 50_00, due_date: LATER_TRIP.start_date });
  await openAs(planner, balancesOn());
  await expect(button(page, /^Oslo −£450/)).toContainText("Below zero even without this trip");
});

test("the verdict counts the other trips that the fix covers", async ({ page, openAs }) => {
  const { planner } = await plannerWithHotel(2400_00);
  await addTrip(planner, LATER_TRIP);
  await openAs(planner, balancesOn());
  await expect(page.getByText("One other trip needs more too. Save £80 more")).toBeVisible();
});

test("a fix that exceeds the shortfall says that it covers the budget", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  const tripId = await addTrip(planner, { budget: 1000_00 });
  await addCost(planner, tripId, { amount: 2100_00, due_date: "2027-06-07" });
  await openAs(planner, balancesOn());
  await expect(page.getByText("Rome is short by £100")).toBeVisible();
  await expect(page.getByText(/^Save £220 more a month/)).toContainText("with its full budget");
});

test("a balance below zero that no trip causes names its cause", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  const oneOff = { entry_id: randomUUID(), label: "Tax", amount: -1500_00, date: "2027-02-15" };
  await call(planner, "save_one_off", { ...oneOff, today });
  await openAs(planner, balancesOn());
  await expect(page.getByText("Your fund is £300 below zero on 15 Feb")).toBeVisible();
  await expect(page.getByText("Tax takes £1,500 that day.")).toBeVisible();
});

test("with nothing free today, the verdict gives the first date with money free", async ({
  page,
  openAs,
}) => {
  await openAs((await plannerWithHotel(2000_00)).planner, balancesOn());
  await expect(
    page.getByText("Nothing is free to spend today, but £200 is from 1 Jul."),
  ).toBeVisible();
});
