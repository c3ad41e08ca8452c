import { beforeEach, expect, test } from "vitest";
import { sql } from "../support/database";
import { call, invoke, join, newPlanner, TODAY, tripOf } from "../support/plans";
import { expectRefusal, tripWith } from "./helpers";

let owner, member, newcomer, trip_id, code;

beforeEach(async () => {
  const trip = await tripWith(1, { leave_days: 6 });
  ({ owner, trip_id } = trip);
  [member] = trip.members;
  newcomer = await newPlanner({ name: "Newcomer" });
  code = (await tripOf(owner, trip_id)).inviteCode;
});

async function expectDead(code) {
  await expectRefusal(call(newcomer, "preview_invite", { code }), "code_not_found");
  await expectRefusal(invoke(newcomer, "join-trip", { code }), "code_not_found");
}

test("a code shows only the title, dates and cover", async () => {
  expect(await call(newcomer, "preview_invite", { code })).toEqual({
    id: trip_id,
    title: "Rome",
    start: "2055-06-07",
    end: "2055-06-11",
    photoUrl: null,
    stockPhotoKey: null,
    alreadyMember: false,
  });
  expect(await call(member, "preview_invite", { code })).toMatchObject({ alreadyMember: true });
});

test("a code typed in any case, with spaces or dashes, makes one membership", async () => {
  for (const gap of [" ", "-", " – ", "\u00a0"]) {
    const typed = ` ${code.slice(0, 4)}${gap}${code.slice(4)}\n`.toLowerCase();
    expect(await invoke(newcomer, "join-trip", { code: typed })).toEqual({ tripId: trip_id });
  }
  expect((await tripOf(member, trip_id)).members).toEqual([
    { seat: 0, name: "Owner", role: "owner" },
    { seat: 1, name: "Member 1", role: "member" },
    { seat: 2, name: "Newcomer", role: "member" },
  ]);
});

test.each([
  ["the owner's with a typed code", 2, () => undefined, 6],
  ["the owner's with an unknown token", 2, () => "0".repeat(32), 6],
  ["the inviter's with their link", 2, (token) => token, 2],
  ["the dates' where the inviter's are", undefined, (token) => token, null],
])("a joiner's leave days are %s", async (_, leave_days, tokenFrom, expected) => {
  await call(member, "set_leave_days", { trip_id, leave_days });
  const token = tokenFrom((await tripOf(member, trip_id)).inviteToken);
  await invoke(newcomer, "join-trip", { code, token });
  expect((await tripOf(newcomer, trip_id)).leaveDays).toBe(expected);
});

test("a code that is switched off works again when switched on", async () => {
  await call(owner, "switch_invite", { trip_id, active: false });
  await expectDead(code);
  await call(owner, "switch_invite", { trip_id, active: true });
  expect(await invoke(newcomer, "join-trip", { code })).toEqual({ tripId: trip_id });
});

test("regenerating ends the old code, and a retry keeps the new one", async () => {
  await call(owner, "switch_invite", { trip_id, active: false });
  const renewed = await invoke(owner, "regenerate-code", { trip_id, code });
  expect(await invoke(owner, "regenerate-code", { trip_id, code })).toEqual(renewed);
  await expectDead(code);
  expect(await invoke(newcomer, "join-trip", renewed)).toEqual({ tripId: trip_id });
});

test("removing a member replaces the code and links once, and their seat is not reused", async () => {
  const before = await tripOf(owner, trip_id);
  const remove = (seat) => call(owner, "remove_member", { trip_id, seat, today: TODAY });
  await remove(1);
  const after = await tripOf(owner, trip_id);
  expect(after.inviteToken).not.toBe(before.inviteToken);
  await expectDead(code);

  await join(member, owner, trip_id);
  await remove(1);
  expect(await tripOf(member, trip_id)).toMatchObject({ seat: 2, inviteCode: after.inviteCode });
  await expectRefusal(remove(0), "member_not_found");
});

test("an owner who leaves passes the trip to the earliest member, and the last one ends it", async () => {
  await invoke(newcomer, "join-trip", { code });
  await call(owner, "leave_trip", { trip_id, today: TODAY });
  const { members } = await tripOf(newcomer, trip_id);
  expect(members.map(({ name, role }) => `${name}: ${role}`)).toEqual([
    "Member 1: owner",
    "Newcomer: member",
  ]);
  for (const user of [member, newcomer]) await call(user, "leave_trip", { trip_id, today: TODAY });
  expect(await sql`select from trips where id = ${trip_id}`).toHaveLength(0);
});

test("a malformed body is refused by its field, and can't name another caller", async () => {
  await expectRefusal(invoke(newcomer, "join-trip", { code: 5 }), "bad_request", "code");
  await expectRefusal(invoke(owner, "regenerate-code", { trip_id: "x" }), "bad_request", "trip_id");
  await expectRefusal(invoke(newcomer, "add-friend", "{"), "bad_request");
  await expectRefusal(
    invoke(member, "regenerate-code", { trip_id, user_id: owner.id }),
    "not_owner",
  );
});

test("a read-only request, which couldn't count a wrong code, gets no preview", async () => {
  const { data, error } = await newcomer.client.rpc("preview_invite", { code }, { get: true });
  expect(data).toBeNull();
  expect(error).not.toBeNull();
});
