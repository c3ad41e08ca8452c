import { randomUUID } from "node:crypto";
import { newClient } from "../../support/accounts";
import {
  addCost,
  addStay,
  addTrip,
  befriend,
  call,
  join,
  newPlanner,
  planOf,
  TODAY,
  tripOf,
} from "../../support/plans";
import { setRates } from "../../support/rates";
import { saveOneOff } from "../helpers";
import { uploadPhoto } from "../photo-helpers";

export const ROLES = [
  "owner",
  "member",
  "former member",
  "friend",
  "former friend",
  "stranger",
  "signed-out",
] as const;

/** One owner with a row in every table, and a person in each relation to them. */
export async function buildWorld() {
  await setRates();
  const [stay_id, entry_id, push_token] = [randomUUID(), randomUUID(), randomUUID()];
  const [owner, member, formerMember, friend, formerFriend, stranger] = await Promise.all([
    newPlanner({ name: "Owner" }),
    newPlanner(),
    newPlanner(),
    newPlanner(),
    newPlanner(),
    newPlanner(),
  ]);
  const trip_id = await addTrip(owner, { budget: 7654_321 });
  await addStay(owner, trip_id, { stay_id, start_date: "2055-06-11", end_date: "2055-06-12" });
  for (const person of [member, formerMember]) await join(person, owner, trip_id);
  for (const person of [friend, formerFriend]) await befriend(person, owner);
  const ticks = [0, 2].map((seat) => ({ seat, paid: true }));
  const cost_id = await addCost(owner, trip_id, { amount: 8765_432, ticks });

  await call(owner, "remove_member", { trip_id, seat: 2, today: TODAY });
  await call(owner, "end_friendship", { friend_id: formerFriend.id });
  await call(owner, "set_leave_days", { trip_id, leave_days: 3.125 });
  await saveOneOff(owner, { entry_id });
  await call(owner, "save_other_leave", { entry_id, date: TODAY, days: -1, label: "Dentist" });
  await call(owner, "register_device", { push_token, platform: "ios" });

  const people = {
    owner,
    member,
    "former member": formerMember,
    friend,
    "former friend": formerFriend,
    stranger,
    "signed-out": { client: newClient() },
  };
  const { inviteCode, inviteToken } = await tripOf(owner, trip_id);
  const { friendToken } = await planOf(owner);
  const photo = await uploadPhoto(owner, trip_id);
  const ids = { trip_id, stay_id, cost_id, entry_id, push_token, user_id: owner.id };
  return { people, ids, inviteCode, inviteToken, friendToken, photo };
}
