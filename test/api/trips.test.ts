import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { addCost, addTrip, call, newPlanner, planOf, TODAY, tripOf } from "../support/plans";
import { expectRefusal, fundOf, repeated, tripWith } from "./helpers";

test("a trip with its stay and cost is saved once, in the shape of a plan", async () => {
  const owner = await newPlanner();
  const [trip_id, stay_id, cost_id] = [randomUUID(), randomUUID(), randomUUID()];
  await repeated(() => addTrip(owner, { trip_id, stay_id, title: " Rome\n", budget: 800_00 }));
  await repeated(() =>
    addCost(owner, trip_id, { cost_id, stay_id, ticks: [{ seat: 0, paid: true }] }),
  );
  expect(await fundOf(owner)).toBe(400_00);
  expect((await planOf(owner)).trips).toEqual([
    {
      id: trip_id,
      photoUrl: null,
      stockPhotoKey: null,
      title: "Rome",
      hue: 0,
      inviteCode: expect.stringMatching(/^[23456789ABCDEFGHJKMNPQRSTUVWXYZ]{8}$/),
      inviteActive: true,
      inviteToken: expect.stringMatching(/^[0-9a-f]{32}$/),
      seat: 0,
      leaveDays: null,
      members: [{ seat: 0, name: "Planner", role: "owner" }],
      stays: [
        {
          id: stay_id,
          place: "Rome",
          start: "2055-06-07",
          end: "2055-06-11",
          budget: 800_00,
          currency: "GBP",
        },
      ],
      costs: [
        {
          id: cost_id,
          stayId: stay_id,
          label: "Hotel",
          amount: 600_00,
          currency: "GBP",
          due: TODAY,
          split: null,
          shares: [{ seat: 0, amount: 600_00, paid: 600_00 }],
        },
      ],
    },
  ]);
});

test("a refused first stay leaves no trip", async () => {
  const owner = await newPlanner();
  await expectRefusal(addTrip(owner, { end_date: "2055-06-06" }), "end_before_start");
  expect((await planOf(owner)).trips).toEqual([]);
});

test("a trip takes the hue least used by those that are not over, then worn longest ago", async () => {
  const owner = await newPlanner();
  const past = { start_date: "2054-01-01", end_date: "2054-01-02" };
  const hues = [];
  for (const dates of [{}, past, ...Array(9).fill({})]) {
    hues.push((await tripOf(owner, await addTrip(owner, dates))).hue);
  }
  expect(hues).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 1, 0, 1]);
});

test("one edit sets the title and the owner's own leave days, and leaves the cover", async () => {
  const { owner, members, trip_id } = await tripWith(1);
  await call(owner, "set_trip_photo", { trip_id, stock_photo_key: "tea-hills" });
  await call(owner, "edit_trip", { trip_id, title: "Italy", leave_days: 2.5 });
  const shared = { title: "Italy", stockPhotoKey: "tea-hills" };
  expect(await tripOf(owner, trip_id)).toMatchObject({ ...shared, leaveDays: 2.5 });
  expect(await tripOf(members[0], trip_id)).toMatchObject({ ...shared, leaveDays: null });
});

test("costs come in order of due date", async () => {
  const { owner, trip_id } = await tripWith(0);
  const dates = ["2055-05-01", "2055-02-01", "2055-03-01"];
  for (const due_date of dates) await addCost(owner, trip_id, { due_date });
  expect((await tripOf(owner, trip_id)).costs.map((cost) => cost.due)).toEqual(dates.sort());
});

test("stays and costs can't cross from one trip to another", async () => {
  const stay_id = randomUUID();
  const { owner, trip_id } = await tripWith(0, { stay_id });
  const cost_id = await addCost(owner, trip_id);
  const other = await addTrip(owner);
  await expectRefusal(addCost(owner, other, { stay_id }), "stay_not_found");
  await expectRefusal(addCost(owner, other, { cost_id }), "cost_not_found");
  await expectRefusal(addTrip(owner, { stay_id }), "stay_not_found");
});
