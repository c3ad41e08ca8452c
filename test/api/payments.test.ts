import { beforeEach, describe, expect, test } from "vitest";
import {
  addCost,
  call,
  costOf,
  join,
  newPlanner,
  planOf,
  tick,
  TODAY,
  untick,
} from "../support/plans";
import { setRates } from "../support/rates";
import { expectRefusal, fundOf, repeated, sharesOf, tripWith, updateBalance } from "./helpers";

let owner, trip_id, cost_id;

beforeEach(async () => {
  ({ owner, trip_id } = await tripWith(0));
  cost_id = await addCost(owner, trip_id);
});

const edit = (changes) => addCost(owner, trip_id, { cost_id, ...changes });

test("a tick takes the share once, and an untick gives it back once", async () => {
  await repeated(() => tick(owner, cost_id));
  expect((await planOf(owner)).fund.entries).toEqual([
    {
      id: expect.any(String),
      kind: "payment",
      date: TODAY,
      amount: -600_00,
      label: "Hotel",
      costId: cost_id,
      paidBefore: 0,
      byOwner: false,
    },
  ]);
  await repeated(() => untick(owner, cost_id));
  expect(await fundOf(owner)).toBe(1000_00);
  expect(await sharesOf(owner, cost_id)).toEqual([[0, 600_00, 0]]);
});

test("a share that was already out moves no money either way", async () => {
  await tick(owner, cost_id, 0, { from_fund: false });
  expect(await fundOf(owner)).toBe(1000_00);
  await untick(owner, cost_id, 0, { came_back: true });
  expect(await fundOf(owner)).toBe(1000_00);
});

test.each([
  [true, 1000_00],
  [false, 400_00],
])("after a balance update, came_back %s leaves %d", async (came_back, expected) => {
  await tick(owner, cost_id);
  await updateBalance(owner, 400_00);
  await repeated(() => untick(owner, cost_id, 0, { came_back }));
  expect(await fundOf(owner)).toBe(expected);
  expect((await costOf(owner, cost_id)).shares).toEqual([{ seat: 0, amount: 600_00, paid: 0 }]);
});

test("what was taken stays fixed when rates move", async () => {
  await setRates({ EUR: "1", GBP: "0.5" });
  await edit({ currency: "EUR", ticks: [{ seat: 0, paid: true }] });
  await setRates();
  expect(await fundOf(owner)).toBe(700_00);
  await untick(owner, cost_id);
  expect(await fundOf(owner)).toBe(1000_00);
});

test.each([
  ["cost", () => call(owner, "delete_cost", { cost_id })],
  ["trip", () => call(owner, "discard_trip", { trip_id, today: TODAY })],
])("a payment outlives its %s, and can then be dropped by its id", async (_, remove) => {
  await tick(owner, cost_id);
  await repeated(remove);
  const [payment] = (await planOf(owner)).fund.entries;
  expect(payment).toMatchObject({ amount: -600_00, costId: null });
  await expectRefusal(untick(owner, cost_id), "cost_not_found");
  await repeated(() => call(owner, "mark_already_out", { entry_id: payment.id }));
  expect(await fundOf(owner)).toBe(1000_00);
});

test.each([
  ["undone", () => untick(owner, cost_id, 0, { back_to: 600_00 }), 600_00],
  ["marked already out", () => call(owner, "mark_already_out", { cost_id }), 700_00],
])("a share that grew takes only the rest, which can be %s alone", async (_, reverse, paid) => {
  await tick(owner, cost_id);
  await edit({ amount: 700_00 });
  await tick(owner, cost_id);
  expect(await fundOf(owner)).toBe(300_00);
  await repeated(reverse);
  expect(await fundOf(owner)).toBe(400_00);
  expect(await sharesOf(owner, cost_id)).toEqual([[0, 700_00, paid]]);
});

test("a share that shrank is overpaid, and gives nothing back", async () => {
  await tick(owner, cost_id);
  await edit({ amount: 500_00, ticks: [{ seat: 0, paid: true }] });
  expect(await sharesOf(owner, cost_id)).toEqual([[0, 500_00, 600_00]]);
  expect(await fundOf(owner)).toBe(400_00);
});

test("the currency is fixed while a share is paid", async () => {
  await tick(owner, cost_id);
  await expectRefusal(edit({ currency: "EUR" }), "currency_fixed", "GBP");
  await repeated(() => edit({ currency: "EUR", ticks: [{ seat: 0, paid: false }] }));
  expect(await costOf(owner, cost_id)).toMatchObject({ currency: "EUR", shares: [{ paid: 0 }] });
  expect(await fundOf(owner)).toBe(1000_00);
});

test("a refused tick takes the rest of its save with it", async () => {
  const ticks = [0, 9].map((seat) => ({ seat, paid: true }));
  await expectRefusal(edit({ amount: 1, ticks }), "member_not_found");
  expect(await sharesOf(owner, cost_id)).toEqual([[0, 600_00, 0]]);
});

describe("on a member's share", () => {
  let member;
  beforeEach(async () => {
    await setRates({ GBP: "0.5", EUR: "1" });
    member = await newPlanner({ name: "Member", currency: "EUR" });
    await join(member, owner, trip_id);
    await tick(owner, cost_id, 1, { from_fund: false });
  });

  test("the owner's tick takes from the member's fund, until they say it was already out", async () => {
    expect([await fundOf(owner), await fundOf(member)]).toEqual([1000_00, 400_00]);
    expect((await planOf(member)).fund.entries).toMatchObject([{ byOwner: true }]);
    await call(member, "mark_already_out", { cost_id });
    expect(await fundOf(member)).toBe(1000_00);
    expect(await sharesOf(owner, cost_id)).toContainEqual([1, 300_00, 300_00]);
  });

  test("the owner's untick gives back an unsettled payment", async () => {
    await untick(owner, cost_id, 1);
    expect(await fundOf(member)).toBe(1000_00);
  });

  test("the owner's untick gives nothing back for a settled one", async () => {
    await updateBalance(member, 400_00);
    await untick(owner, cost_id, 1, { came_back: true });
    expect(await fundOf(member)).toBe(400_00);
  });
});
