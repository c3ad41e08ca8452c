import { randomUUID } from "node:crypto";
import { projectPlan, shiftDays } from "@leeway/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { sql } from "../support/database";
import { addTrip, call, newPlanner, planOf, TODAY } from "../support/plans";
import { repeated, tripWith } from "./helpers";

const entriesOf = async (user) => (await planOf(user)).leave.entries;

test("a leave plan with no limit carries everything", async () => {
  const user = await newPlanner();
  await call(user, "save_leave_plan", {
    annual_days: 30,
    earned_per_month: 2.5,
    year_start_month: 9,
    carried_over: -1.5,
    carried_into: "2054-09-01",
  });
  expect((await planOf(user)).leave).toEqual({
    annualDays: 30,
    earnedPerMonth: 2.5,
    yearStartMonth: 9,
    carriedOver: -1.5,
    carriedInto: "2054-09-01",
    carryLimit: null,
    entries: [],
  });
});

test("other leave is saved once, edited and removed", async () => {
  const user = await newPlanner();
  const entry_id = randomUUID();
  const save = (days) =>
    call(user, "save_other_leave", { entry_id, date: TODAY, days, label: "Move" });
  await repeated(() => save(-1));
  await save(0.5);
  expect(await entriesOf(user)).toEqual([{ id: entry_id, date: TODAY, days: 0.5, label: "Move" }]);
  await repeated(() => call(user, "delete_other_leave", { entry_id }));
  expect(await entriesOf(user)).toEqual([]);
});

test("however a begun trip is lost, each member keeps the leave that it took from them", async () => {
  const { owner, members, trip_id } = await tripWith(4);
  for (const [leave_days, member] of members.entries()) {
    await call(member, "set_leave_days", { trip_id, leave_days });
  }
  const today = "2055-06-07";
  await repeated(() => call(members[1], "leave_trip", { trip_id, today }));
  await repeated(() => call(owner, "remove_member", { trip_id, seat: 3, today }));
  await repeated(() => call(owner, "discard_trip", { trip_id, today }));

  const taken = (days) => [{ date: today, days, label: "Rome" }];
  const entries = await Promise.all([owner, ...members].map(entriesOf));
  expect(entries).toMatchObject([taken(-5), [], taken(-1), taken(-2), taken(-3)]);
});

test.each([1, 4])(
  "deleting a trip near a leave year that starts in month %d keeps just what core had deducted",
  async (year_start_month) => {
    const user = await newPlanner({ year_start_month });
    const trips = fc.record({
      year: fc.integer({ min: 2056, max: 2062 }),
      before: fc.nat(12),
      nights: fc.nat(20),
      elapsed: fc.integer({ min: -2, max: 25 }),
      leave_days: fc.constantFrom(undefined, 0.3, 1, 2.2, 7.5),
    });
    for (const { year, before, nights, elapsed, leave_days } of fc.sample(trips, {
      seed: year_start_month,
      numRuns: 60,
    })) {
      const start_date = shiftDays(`${year}-0${year_start_month}-01`, -before);
      const [end_date, today] = [shiftDays(start_date, nights), shiftDays(start_date, elapsed)];
      const trip_id = await addTrip(user, { start_date, end_date, leave_days });
      const lines = projectPlan(await planOf(user), today).leave.linesOfTrip(trip_id);
      const deducted = lines.filter(({ date, days }) => date <= today && days < 0);

      await call(user, "discard_trip", { trip_id, today });
      expect(await entriesOf(user)).toMatchObject(
        deducted.map(({ date, days }) => ({ date, days })),
      );
      await sql`delete from leave_entries where user_id = ${user.id}`;
    }
  },
);
