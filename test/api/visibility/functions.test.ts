import { expect, test } from "vitest";
import { sql } from "../../support/database";
import { addTrip, planOf, TODAY } from "../../support/plans";
import { updateBalance } from "../helpers";
import { everyRow } from "../every-row";
import { buildWorld, ROLES } from "./world";

const { people, ids, inviteCode, friendToken } = await buildWorld();

// What a member, and then anyone further away, is told when aiming a function at the owner's things.
const ownersOnly = ["not_owner", "trip_not_found"];
const ignored = ["ok", "ok"];
const denied = ["denied", "denied"];
const AIMED = {
  edit_trip: ownersOnly,
  set_trip_photo: ownersOnly,
  save_stay: ownersOnly,
  save_cost: ownersOnly,
  switch_invite: ownersOnly,
  remove_member: ownersOnly,
  plan_trip: ["trip_not_found", "trip_not_found"],
  discard_trip: ["not_owner", "ok"],
  delete_stay: ["not_owner", "ok"],
  delete_cost: ["not_owner", "ok"],
  tick_share: ["not_owner", "cost_not_found"],
  untick_share: ["not_owner", "cost_not_found"],
  set_leave_days: ["allowed", "trip_not_found"],
  leave_trip: ["allowed", "ok"],
  save_one_off: ["entry_not_found", "entry_not_found"],
  save_other_leave: ["entry_not_found", "entry_not_found"],
  delete_one_off: ignored,
  delete_other_leave: ignored,
  mark_already_out: ignored,
  forget_device: ignored,
  end_friendship: ignored,
  replace_friend_link: ignored,
  preview_invite: ignored,
  preview_friend_link: ignored,
  accept_invite: denied,
  renew_invite: denied,
  accept_friend_link: denied,
  photos_to_erase: denied,
  erase_account: denied,
  record_rates: denied,
};
// prettier-ignore
const CALLERS_OWN = [
  "get_plan", "start_plan", "rename_user", "change_currency", "change_saving", "update_balance",
  "save_leave_plan", "register_device",
];

const [payment] = (await planOf(people.owner)).fund.entries.filter((entry) => entry.costId);
const named = {
  ...ids,
  seat: 0,
  code: inviteCode,
  token: friendToken,
  friend_id: people.friend.id,
};
const byType = {
  text: "x",
  date: TODAY,
  integer: 1,
  bigint: 1,
  numeric: 1,
  currency_code: "GBP",
  boolean: false,
};

// A local stack may add functions of its own, named with a leading underscore.
const functions = await sql`
  select proname as name, coalesce(proargnames, '{}') as args, proargtypes::regtype[]::text as types
  from pg_proc where pronamespace = 'public'::regnamespace and proname !~ '^_'`;

async function answerTo(role, { name, args, types }) {
  const typeNames = types.split(/[{},]/).slice(1);
  const values = Object.fromEntries(
    args.map((arg, n) => [arg, named[arg] ?? byType[typeNames[n]] ?? null]),
  );
  if (name === "mark_already_out") values.entry_id = payment.id;
  const { error } = await people[role].client.rpc(name, values);
  return error?.code === "42501" ? "denied" : (error?.message ?? "ok");
}

test("every function is covered", () => {
  expect([...Object.keys(AIMED), ...CALLERS_OWN].sort()).toEqual(
    functions.map(({ name }) => name).sort(),
  );
});

test("someone signed out can call none of them", async () => {
  for (const entry of functions)
    expect(await answerTo("signed-out", entry), entry.name).toBe("denied");
});

test("the owner can't call those of the service role either", async () => {
  for (const entry of functions.filter(({ name }) => AIMED[name] === denied)) {
    expect(await answerTo("owner", entry), entry.name).toBe("denied");
  }
});

test.each(ROLES.slice(1, -1))("a %s changes nothing of the owner's", async (role) => {
  const before = await everyRow();
  for (const entry of functions.filter(({ name }) => name in AIMED)) {
    const expected = AIMED[entry.name][role === "member" ? 0 : 1];
    if (expected !== "allowed") expect(await answerTo(role, entry), entry.name).toBe(expected);
  }
  expect(await everyRow()).toEqual(before);
});

test("an outsider's balance update ticks nothing on the trip", async () => {
  const before = await planOf(people.owner);
  for (const role of ROLES.slice(2, -1)) {
    await addTrip(people[role]);
    await updateBalance(people[role], 0, { paid_cost_ids: [ids.cost_id] });
  }
  expect((await planOf(people.owner)).trips).toEqual(before.trips);
});
