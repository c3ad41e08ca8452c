import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { newClient } from "../support/accounts";
import { sql } from "../support/database";
import { addCost, addTrip, befriend, call, invoke, tripOf } from "../support/plans";
import { stack } from "../support/stack";
import { sharesOf, tripWith } from "./helpers";
import { everyRow } from "./every-row";
import { bucketOf, photoAt, uploadPhoto } from "./photo-helpers";

const service = { client: newClient(stack.serviceKey) };
const signIns = (user) => sql`select from auth.users where id = ${user.id}`;

test("shared trips are passed on, and all else of the user's goes", async () => {
  const { owner, members, trip_id } = await tripWith(2);
  const cost = await addCost(owner, trip_id, { amount: 900, ticks: [{ seat: 0, paid: true }] });
  const solo = await addTrip(owner);
  const [kept, removed] = [await uploadPhoto(owner, trip_id), await uploadPhoto(owner, solo)];
  await befriend(members[0], owner);
  await call(owner, "register_device", { push_token: randomUUID(), platform: "android" });

  await invoke(owner, "delete-account");
  const everything = JSON.stringify(await everyRow());
  for (const trace of [owner.id, owner.email, solo]) expect(everything).not.toContain(trace);
  expect(await signIns(owner)).toHaveLength(0);
  expect((await tripOf(members[1], trip_id)).members[0]).toMatchObject({ seat: 1, role: "owner" });
  expect(await sharesOf(members[0], cost)).toContainEqual([0, 300, 300]);
  expect([await photoAt(kept.url), await photoAt(removed.url)]).toEqual([kept.bytes, null]);
  expect((await bucketOf(members[0]).remove([kept.path])).data).toHaveLength(1);
});

test("one transaction takes the sign-in with the plan, and a retry succeeds", async () => {
  const { owner } = await tripWith(0);
  await call(service, "erase_account", { user_id: owner.id });
  expect(await signIns(owner)).toHaveLength(0);
  expect(await invoke(owner, "delete-account")).toEqual({});
});

test("a user deleted by an operator passes their trips on too", async () => {
  const { owner, members, trip_id } = await tripWith(1);
  await addTrip(owner);
  await sql`delete from auth.users where id = ${owner.id}`;
  expect((await tripOf(members[0], trip_id)).members).toMatchObject([{ seat: 1, role: "owner" }]);
});
