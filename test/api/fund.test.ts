import { randomUUID } from "node:crypto";
import { shiftDays } from "@leeway/core";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { addCost, call, costOf, newPlanner, planOf, tick, TODAY } from "../support/plans";
import { setRates } from "../support/rates";
import {
  expectRefusal,
  fundOf,
  on,
  repeated,
  saveOneOff,
  tripWith,
  updateBalance,
} from "./helpers";

beforeEach(() => setRates());

test("a raised saving leaves the five earlier ones as they were", async () => {
  const user = on("2055-06-10", await newPlanner());
  await repeated(() =>
    call(user, "change_saving", { monthly_saving: 400_00, saving_day: 5, today: user.today }),
  );
  expect(await fundOf(user)).toBe(2000_00);
  expect(await fundOf(on("2055-07-04", user))).toBe(2000_00);
  expect(await fundOf(on("2055-07-05", user))).toBe(2400_00);
  expect((await planOf(user)).fund.openingDate).toBe(TODAY);
});

test("no change of saving moves that day's fund, even when the date goes back", async () => {
  let user = await newPlanner();
  const changes = fc.tuple(fc.integer({ min: -1, max: 70 }), fc.nat(900_00), fc.nat(27));
  for (const [days, monthly_saving, day] of fc.sample(changes, { seed: 1, numRuns: 40 })) {
    user = on(shiftDays(user.today, days), user);
    const before = await fundOf(user);
    await call(user, "change_saving", { monthly_saving, saving_day: day + 1, today: user.today });
    expect(await fundOf(user)).toBe(before);
  }
});

test("a balance update settles what has happened, and takes nothing for overdue shares", async () => {
  const { owner, members, trip_id } = await tripWith(1);
  const [paid, overdue] = [await addCost(owner, trip_id), await addCost(owner, trip_id)];
  await tick(owner, paid);
  await saveOneOff(owner);
  await saveOneOff(owner, { date: "2055-09-01", label: "Refund" });
  const later = on("2055-03-10", owner);
  await call(later, "change_saving", { monthly_saving: 1, saving_day: 1, today: later.today });

  await repeated(() => updateBalance(later, 321_00, { paid_cost_ids: [overdue, randomUUID()] }));
  expect(await fundOf(later)).toBe(321_00);
  expect((await planOf(later)).fund.entries).toMatchObject([{ label: "Refund" }]);
  expect((await costOf(later, overdue)).shares).toEqual([
    { seat: 0, amount: 300_00, paid: 300_00 },
    { seat: 1, amount: 300_00, paid: 0 },
  ]);
  expect((await costOf(later, paid)).shares.map((share) => share.settled)).toEqual([
    true,
    undefined,
  ]);
  expect(JSON.stringify(await planOf(members[0]))).not.toContain("settled");
});

test.each([
  [true, 500_00],
  [false, 700_00],
])("on a saving day, saving_is_in %s leaves %d", async (saving_is_in, expected) => {
  const user = on("2055-02-01", await newPlanner());
  await updateBalance(user, 500_00, { saving_is_in });
  expect(await fundOf(user)).toBe(expected);
});

test("a one-off is saved once, edited and removed", async () => {
  const user = await newPlanner();
  const entry_id = randomUUID();
  await repeated(() => saveOneOff(user, { entry_id }));
  expect(await fundOf(user)).toBe(1100_00);
  await saveOneOff(user, { entry_id, amount: -40_00 });
  expect(await fundOf(user)).toBe(960_00);
  await repeated(() => call(user, "delete_one_off", { entry_id }));
  expect(await fundOf(user)).toBe(1000_00);
});

test("a one-off before the balance update is refused, unless it is dated today", async () => {
  const user = await newPlanner();
  await expectRefusal(saveOneOff(user, { date: "2055-01-06" }), "before_balance_update", TODAY);
  await saveOneOff(on("2055-01-06", user));
  expect(await fundOf(user)).toBe(1100_00);
});

test("a payment can't be edited or removed as a one-off", async () => {
  const { owner, trip_id } = await tripWith(0);
  await tick(owner, await addCost(owner, trip_id));
  const entry_id = (await planOf(owner)).fund.entries[0].id;
  await expectRefusal(saveOneOff(owner, { entry_id }), "entry_not_found");
  await call(owner, "delete_one_off", { entry_id });
  expect(await fundOf(owner)).toBe(400_00);
});
