import { LIMITS, shiftDays } from "@leeway/core";
import { beforeEach, expect, test } from "vitest";
import { sql } from "../support/database";
import { loadTrips } from "../support/load-trips";
import {
  addCost,
  addStay,
  addTrip,
  call,
  invoke,
  join,
  newPlanner,
  planOf,
  TODAY,
} from "../support/plans";
import { expectRefusal, on, saveOneOff, tripWith, updateBalance } from "./helpers";

let owner, trip_id;

beforeEach(async () => {
  ({ owner, trip_id } = await tripWith(0));
  // Large plans would slow the tests that read every row.
  return () => sql`delete from trips where owner_id = ${owner.id}`;
});

const expectLimit = (request, code, limit) => expectRefusal(request, code, String(limit));
const day = (date) => ({ start_date: date, end_date: date });

test("500 trips a user, planned or joined", async () => {
  await loadTrips([owner.id], { trips: LIMITS.tripsPerUser - 2, costs: 0, today: TODAY });
  await addTrip(owner);
  await expectLimit(addTrip(owner), "trip_limit", LIMITS.tripsPerUser);
  const other = await tripWith(0);
  await expectRefusal(join(owner, other.owner, other.trip_id), "trip_limit");
});

test("10,000 costs a user, added or joined", async () => {
  await loadTrips([owner.id], { trips: 20, costs: LIMITS.costsPerUser - 1, today: TODAY });
  const cost_id = await addCost(owner, trip_id);
  await addCost(owner, trip_id, { cost_id, label: "Still editable" });
  await expectLimit(addCost(owner, trip_id), "user_cost_limit", LIMITS.costsPerUser);
  const other = await tripWith(0);
  await addCost(other.owner, other.trip_id);
  await expectRefusal(join(owner, other.owner, other.trip_id), "user_cost_limit");
  expect((await planOf(owner)).trips.flatMap((trip) => trip.costs)).toHaveLength(
    LIMITS.costsPerUser,
  );
});

test("1,000 costs a trip", async () => {
  await loadTrips([owner.id], { trips: 1, costs: LIMITS.costsPerTrip - 1, today: TODAY });
  const [full] = (await planOf(owner)).trips;
  await addCost(owner, full.id);
  await expectLimit(addCost(owner, full.id), "trip_cost_limit", LIMITS.costsPerTrip);
});

test("100 stays a trip", async () => {
  const add = (n) => addStay(owner, trip_id, day(shiftDays("2055-07-01", n)));
  for (let n = 1; n < LIMITS.staysPerTrip; n++) await add(n);
  await expectLimit(add(0), "stay_limit", LIMITS.staysPerTrip);
});

test("50 members a trip", async () => {
  const add = async () => join(await newPlanner(), owner, trip_id);
  for (let n = 1; n < LIMITS.membersPerTrip; n++) await add();
  await expectLimit(add(), "member_limit", LIMITS.membersPerTrip);
});

test("366 days a trip", async () => {
  const add = (n) => addStay(owner, trip_id, day(shiftDays("2055-06-07", n)));
  await add(LIMITS.tripDays - 1);
  await expectLimit(add(LIMITS.tripDays), "trip_length_limit", LIMITS.tripDays);
});

test.each([
  ["a stay", (date) => addTrip(owner, day(date))],
  ["a cost", (due_date) => addCost(owner, trip_id, { due_date })],
  ["a one-off", (date) => saveOneOff(on(date, owner))],
  ["a balance update", (date) => updateBalance(on(date, owner), 0)],
])("%s is dated from 2000 to 2099", async (_, save) => {
  for (const date of [LIMITS.firstDay, LIMITS.lastDay]) await save(date);
  for (const date of ["1999-12-31", "2100-01-01"]) await expectRefusal(save(date), "date_limit");
});

test.each([
  ["a cost", 100, (amount) => addCost(owner, trip_id, { amount })],
  ["a cost in yen", 1, (amount) => addCost(owner, trip_id, { amount, currency: "JPY" })],
  ["a budget", 100, (budget) => addTrip(owner, { budget })],
  ["a one-off", 100, (amount) => saveOneOff(owner, { amount: -amount })],
  ["a balance", 100, (amount) => updateBalance(owner, amount)],
  ["an opening balance", 100, (opening_balance) => newPlanner({ opening_balance })],
  [
    "a saving",
    100,
    (monthly_saving) =>
      call(owner, "change_saving", { monthly_saving, saving_day: 1, today: TODAY }),
  ],
])("%s is at most 999,999,999", async (_, minor, save) => {
  await save(LIMITS.amount * minor);
  await expectLimit(save(LIMITS.amount * minor + 1), "amount_limit", LIMITS.amount);
});

test.each([
  ["a name", LIMITS.nameLength, (name) => call(owner, "rename_user", { name })],
  ["a title", LIMITS.titleLength, (title) => addTrip(owner, { title })],
  ["a place", LIMITS.placeLength, (place) => addTrip(owner, { place })],
  ["a cost's label", LIMITS.labelLength, (label) => addCost(owner, trip_id, { label })],
  ["a one-off's label", LIMITS.labelLength, (label) => saveOneOff(owner, { label })],
])("%s has 1 to %d characters", async (_, limit, save) => {
  await save("🌴".repeat(limit));
  await expectLimit(save("x".repeat(limit + 1)), "text_limit", limit);
  await expectRefusal(save(" \t"), "text_blank");
});

test("10 wrong codes in 10 minutes, of any kind and however fast they come", async () => {
  const guesser = await newPlanner();
  const guesses = Array.from({ length: 4 }).flatMap(() => [
    call(guesser, "preview_invite", { code: "wrong" }),
    call(guesser, "preview_friend_link", { token: "wrong" }),
    invoke(guesser, "join-trip", { code: "wrong" }),
    invoke(guesser, "add-friend", { token: "wrong" }),
  ]);
  const answers = (await Promise.allSettled(guesses)).map(({ reason }) => reason.message);
  expect(answers.filter((code) => code.endsWith("not_found"))).toHaveLength(LIMITS.wrongCodes);

  const age = (minutes) => sql`
    update private.wrong_codes set tried_at = now() - make_interval(mins => ${minutes})
    where user_id = ${guesser.id}`;
  await age(LIMITS.wrongCodeMinutes - 1);
  await expectLimit(join(guesser, owner, trip_id), "wrong_code_limit", LIMITS.wrongCodes);
  await age(LIMITS.wrongCodeMinutes);
  await join(guesser, owner, trip_id);
});
