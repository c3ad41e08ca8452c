import { describe, expect, test } from "vitest";
import { sql } from "../../support/database";
import { planOf } from "../../support/plans";
import { everyRow } from "../every-row";
import { buildWorld, ROLES } from "./world";

const { people, ids, ...secrets } = await buildWorld();

const personal = { rows: `user_id.eq.${ids.user_id}`, readers: ["owner"] };
const shared = { rows: `trip_id.eq.${ids.trip_id}`, readers: ["owner", "member"] };

/** Which of each table's rows are the owner's, and who may read them. */
const TABLES = {
  users: { ...personal, rows: `id.eq.${ids.user_id}` },
  fund_plans: personal,
  fund_entries: personal,
  leave_plans: personal,
  leave_entries: personal,
  member_secrets: personal,
  friend_links: personal,
  device_tokens: personal,
  trips: { ...shared, rows: `id.eq.${ids.trip_id}` },
  trip_members: shared,
  stays: shared,
  costs: shared,
  cost_shares: shared,
  friendships: {
    rows: `user_a.eq.${ids.user_id},user_b.eq.${ids.user_id}`,
    readers: ["owner", "friend"],
  },
  rate_snapshots: { rows: "base.eq.USD", readers: ROLES.filter((role) => role !== "signed-out") },
};

test("every table and view is covered", async () => {
  const all =
    await sql`select table_name from information_schema.tables where table_schema = 'public'`;
  expect(Object.keys(TABLES).sort()).toEqual(all.map((row) => row.table_name).sort());
});

describe.each(Object.entries(TABLES))("%s", (name, { rows, readers }) => {
  const table = (role) => people[role].client.from(name);

  test(`is read by: ${readers.join(", ")}`, async () => {
    const replies = await Promise.all(ROLES.map((role) => table(role).select().or(rows)));
    expect(ROLES.filter((_, n) => replies[n].data?.length)).toEqual(readers);
  });

  test("is written by nobody", async () => {
    const [row] = (await table("owner").select().or(rows)).data;
    const before = await everyRow();
    for (const role of ROLES) {
      const replies = await Promise.all([
        table(role).insert(row),
        table(role).update(row).or(rows),
        table(role).delete().or(rows),
      ]);
      expect(
        replies.map(({ error }) => error?.code),
        role,
      ).toEqual(Array(3).fill("42501"));
    }
    expect(await everyRow()).toEqual(before);
  });
});

test.each(ROLES.slice(0, -1))(
  "the plan sent to the %s holds only what they may know",
  async (role) => {
    const forOwner = [
      people.owner.email,
      secrets.inviteToken,
      secrets.friendToken,
      "3.125",
      "Bonus",
      "Dentist",
    ];
    const forMembers = [secrets.inviteCode, "7654321", "8765432", ids.cost_id];
    const forFriends = ["Rome", "Naples", '"Owner"'];
    const all = [...forOwner, ...forMembers, ...forFriends];
    const allowed = { owner: all, member: [...forMembers, ...forFriends], friend: forFriends };

    const sent = JSON.stringify(await planOf(people[role]));
    expect(all.filter((fact) => sent.includes(fact))).toEqual(allowed[role] ?? []);
  },
);
