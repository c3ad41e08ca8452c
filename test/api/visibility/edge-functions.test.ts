import { readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { sql } from "../../support/database";
import { invoke } from "../../support/plans";
import { stack } from "../../support/stack";
import { expectRefusal } from "../helpers";
import { everyRow } from "../every-row";
import { buildWorld, ROLES } from "./world";

const { people, ids, inviteToken } = await buildWorld();

// What each person is told when they know the ids, but hold no code, link or secret.
const ANSWERS = {
  "join-trip": { others: "code_not_found" },
  "add-friend": { others: "link_not_found" },
  "regenerate-code": { owner: "allowed", member: "not_owner", others: "trip_not_found" },
  "daily-rates": { "signed-out": "not_scheduler", others: "not_scheduler" },
  "delete-account": { others: "allowed" },
};
const body = { ...ids, code: ids.trip_id, token: inviteToken };

test("every Edge Function is covered", () => {
  const folders = readdirSync("supabase/functions").filter((name) => /^[a-z-]+$/.test(name));
  expect(Object.keys(ANSWERS).sort()).toEqual(folders);
});

test.each(ROLES)("the %s gets no further than they may", async (role) => {
  const before = await everyRow();
  for (const [name, answers] of Object.entries(ANSWERS)) {
    const expected = { "signed-out": "not_signed_in", ...answers }[role] ?? answers.others;
    if (expected !== "allowed") await expectRefusal(invoke(people[role], name, body), expected);
  }
  expect(await everyRow()).toEqual(before);
});

test("deleting an account takes the caller's, whatever id is sent", async () => {
  await invoke(people.stranger, "delete-account", body);
  const left =
    await sql`select id from users where id in ${sql([ids.user_id, people.stranger.id])}`;
  expect(left).toEqual([{ id: ids.user_id }]);
});

test("a browser's preflight is answered", async () => {
  const { ok, headers } = await fetch(`${stack.url}/functions/v1/join-trip`, { method: "OPTIONS" });
  expect(ok).toBe(true);
  expect(headers.get("Access-Control-Allow-Headers")).toMatch(/authorization/i);
});
