import { LIMITS } from "@leeway/core";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import {
  addCost,
  call,
  costOf,
  join,
  newPlanner,
  planOf,
  tick,
  TODAY,
  tripOf,
  untick,
} from "../support/plans";
import { expectRefusal, fundOf, repeated, sharesOf, tripWith } from "./helpers";
import { splitEqually } from "../../dev/outlook/split";

let owner, members, trip_id, cost_id;

beforeEach(async () => {
  ({ owner, members, trip_id } = await tripWith(2));
  cost_id = await addCost(owner, trip_id, { amount: 900 });
});

const edit = (changes) => addCost(owner, trip_id, { cost_id, amount: 900, ...changes });
const leave = (user) => call(user, "leave_trip", { trip_id, today: TODAY });
const newcomerJoins = async () => join(await newPlanner(), owner, trip_id);
/** Share amounts by seat. */
const amounts = async (viewer = owner) => Object.fromEntries(await sharesOf(viewer, cost_id));

test("the remainder goes to the earliest seat, as in the outlook command", async () => {
  const splits = fc.tuple(
    fc.oneof(fc.constantFrom(1, 2, 200_00), fc.integer({ min: 1, max: LIMITS.amount * 100 })),
    fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
  );
  for (const [amount, split] of fc.sample(splits, { seed: 3, numRuns: 40 })) {
    await edit({ amount, split });
    const parts = splitEqually(amount, split.length);
    expect(await sharesOf(owner, cost_id)).toEqual(
      split.sort().map((seat, n) => [seat, parts[n], 0]),
    );
  }
});

test("a split needs current members", async () => {
  await expectRefusal(edit({ split: [] }), "split_empty");
  await expectRefusal(edit({ split: [0, 7] }), "member_not_found");
  await edit({ split: [1, 1] });
  expect(await amounts()).toEqual({ 1: 900 });
});

test("a newcomer is taken into Everyone, but not into a named split", async () => {
  const named = await addCost(owner, trip_id, { split: [0, 1, 2] });
  await newcomerJoins();
  expect(await amounts()).toEqual({ 0: 225, 1: 225, 2: 225, 3: 225 });
  expect(await sharesOf(owner, named)).toHaveLength(3);
});

test("once a share is paid, a newcomer stays out until the owner names them", async () => {
  await tick(members[0], cost_id, 1);
  await newcomerJoins();
  await edit({ label: "Chalet" });
  expect(await amounts()).toEqual({ 0: 300, 1: 300, 2: 300 });
  await edit({ split: [0, 1, 2, 3] });
  expect(await amounts()).toEqual({ 0: 225, 1: 225, 2: 225, 3: 225 });
});

test("a payer who is dropped from the split is overpaid until unticked", async () => {
  await tick(members[0], cost_id, 1);
  await edit({ split: [0, 2] });
  expect(await amounts()).toEqual({ 0: 450, 1: 0, 2: 450 });
  expect(await fundOf(members[0])).toBe(997_00);
  await untick(members[0], cost_id, 1);
  expect(await amounts()).toEqual({ 0: 450, 2: 450 });
  expect(await fundOf(members[0])).toBe(1000_00);
});

test("what a leaver had not paid is split among the others", async () => {
  await repeated(() => leave(members[0]));
  expect(await amounts()).toEqual({ 0: 450, 2: 450 });
});

test("with nobody else in the cost it falls to the owner, old or new", async () => {
  await edit({ split: [1] });
  await leave(members[0]);
  expect(await costOf(owner, cost_id)).toMatchObject({ split: [0], shares: [{ amount: 900 }] });
  await leave(owner);
  expect(await amounts(members[1])).toEqual({ 2: 900 });
});

test("what a leaver paid stays, in the cost and out of their fund", async () => {
  await tick(members[0], cost_id, 1);
  await edit({ amount: 1200 });
  await leave(members[0]);
  expect(await amounts()).toEqual({ 0: 450, 1: 300, 2: 450 });
  expect((await planOf(members[0])).fund.entries).toMatchObject([{ amount: -300, costId: null }]);
  await expectRefusal(untick(owner, cost_id, 1), "member_not_found");
});

test("a leaver who overpaid changes nobody's share", async () => {
  await tick(members[0], cost_id, 1);
  await edit({ amount: 600 });
  await leave(members[0]);
  expect(await amounts()).toEqual({ 0: 200, 1: 200, 2: 200 });
});

test("shares sum to a cost that is cut below what former members paid, and raised again", async () => {
  await edit({ ticks: [1, 2].map((seat) => ({ seat, paid: true })) });
  for (const member of members) await leave(member);
  await edit({ amount: 400 });
  expect(await amounts()).toEqual({ 0: 0, 1: 300, 2: 100 });
  await edit({ amount: 1000 });
  expect(await amounts()).toEqual({ 0: 400, 1: 300, 2: 300 });
});

test("shares sum to the cost through any run of joins, departures, ticks and edits", async () => {
  const aboard = [owner, ...members];
  const ashore = [await newPlanner()];
  const steps = fc.tuple(fc.nat(5), fc.nat(99), fc.integer({ min: 1, max: 2000 }));
  for (const [action, pick, amount] of fc.sample(fc.noBias(steps), { seed: 4, numRuns: 120 })) {
    const seats = (await tripOf(owner, trip_id)).members.map((member) => member.seat);
    const n = pick % seats.length;
    await [
      () => edit({ amount }),
      () => edit({ amount, split: seats.slice(n) }),
      () => tick(owner, cost_id, seats[n]),
      () => untick(owner, cost_id, seats[n]),
      () => aboard.length > 1 && ashore.push(...aboard.splice(n, 1)) && leave(ashore.at(-1)),
      () => ashore.length > 0 && aboard.push(ashore.pop()) && join(aboard.at(-1), owner, trip_id),
    ][action]();
    [owner] = aboard;

    const cost = await costOf(owner, cost_id);
    expect(cost.shares.reduce((sum, share) => sum + share.amount, 0)).toBe(cost.amount);
  }
});

test("unticking the last payment adds a member who joined while it was paid", async () => {
  await tick(owner, cost_id);
  await newcomerJoins();
  await untick(owner, cost_id);
  expect(await amounts()).toEqual({ 0: 225, 1: 225, 2: 225, 3: 225 });
});
