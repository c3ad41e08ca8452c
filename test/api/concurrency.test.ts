import { expect, test } from "vitest";
import { sql } from "../support/database";
import {
  addCost,
  addStay,
  addTrip,
  befriend,
  call,
  costOf,
  invoke,
  join,
  newPlanner,
  planOf,
  tick,
  tripOf,
} from "../support/plans";
import { setRates } from "../support/rates";
import { repeated, sharesOf, tripWith, updateBalance } from "./helpers";

const CLIENTS = 16;
const atOnce = (write) => Promise.all(Array.from({ length: CLIENTS }, (_, n) => write(n)));
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

test("16 clients join, tick, edit one cost and save clashing stays at once", async () => {
  const { owner, trip_id } = await tripWith(0);
  const cost_id = await addCost(owner, trip_id);
  const members = await atOnce(() => newPlanner({ name: "Member" }));
  const code = (await tripOf(owner, trip_id)).inviteCode;

  await atOnce((n) =>
    Promise.all([
      repeated(() => invoke(members[n], "join-trip", { code })),
      addCost(owner, trip_id, { cost_id, amount: 900_00 + n }),
    ]),
  );
  const seats = await atOnce(async (n) => (await tripOf(members[n], trip_id)).seat);
  expect(new Set(seats)).toEqual(new Set(await atOnce((n) => n + 1)));
  expect(await sharesOf(owner, cost_id)).toHaveLength(CLIENTS + 1);

  const stay = { start_date: "2055-07-01", end_date: "2055-07-05" };
  const results = await atOnce((n) =>
    Promise.all([
      addStay(owner, trip_id, stay).then(
        () => "saved",
        (error) => error.message,
      ),
      tick(members[n], cost_id, seats[n]),
      tick(owner, cost_id, seats[n]),
      // The amounts differ only in their remainder, which is the owner's.
      addCost(owner, trip_id, { cost_id, amount: 52_94 * (CLIENTS + 1) + n }),
    ]),
  );
  expect(results.map(([result]) => result).sort()).toEqual([
    "saved",
    ...Array(CLIENTS - 1).fill("stay_overlap"),
  ]);

  const { amount, shares } = await costOf(owner, cost_id);
  expect(sum(shares.map((share) => share.amount))).toBe(amount);
  for (const [n, member] of members.entries()) {
    expect((await planOf(member)).fund.entries).toMatchObject([{ amount: -shares[seats[n]].paid }]);
  }
});

test("16 people on each other's trips write across them, then leave for good, with no deadlock", async () => {
  await setRates();
  const users = await atOnce(() => newPlanner());
  const trips = await atOnce((n) => addTrip(users[n]));
  const costs = await atOnce((n) => addCost(users[n], trips[n]));
  const near = (n) => [1, 2, CLIENTS - 1].map((step) => (n + step) % CLIENTS);
  await atOnce((n) => Promise.all(near(n).map((m) => join(users[n], users[m], trips[m]))));

  const ticks = [3, 2, 1, 0].map((seat) => ({ seat, paid: true }));
  await atOnce((n) =>
    Promise.all([
      addCost(users[n], trips[n], { cost_id: costs[n], amount: 800_00, ticks }),
      updateBalance(users[n], 0, { paid_cost_ids: near(n).map((m) => costs[m]) }),
      call(users[n], "change_currency", { currency: "EUR" }),
      ...near(n).map((m) => befriend(users[n], users[m])),
    ]),
  );
  for (const [n, user] of users.entries()) {
    expect(await sharesOf(user, costs[n])).toEqual(
      [0, 1, 2, 3].map((seat) => [seat, 200_00, 200_00]),
    );
  }

  await atOnce((n) => invoke(users[n], "delete-account"));
  expect(await sql`select from trips where id in ${sql(trips)}`).toHaveLength(0);
});
