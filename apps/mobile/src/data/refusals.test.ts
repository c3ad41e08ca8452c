import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { REFUSALS } from "./refusals";

const read = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith(ending))
    .map((file) => readFileSync(`${folder}/${file}`, "utf8"))
    .join("\n");

/** The second argument of the call whose arguments start `text`. */
function secondArgument(text) {
  let depth = 0;
  for (const { 0: mark, index } of text.matchAll(/'[^']*'|[(),]/g)) {
    depth += Number(mark === "(") - Number(mark === ")");
    if (mark === "," && depth === 0) return /^,\s*'(\w+)'/.exec(text.slice(index))[1];
  }
}

test("the list has every code that the backend raises, and no other", () => {
  const calls = read("supabase/migrations", ".sql").split(/(?<!function )private\.refuse_\w+\(/);
  const thrown = read("supabase/functions", ".ts").match(/(?<=new Refusal\(")\w+/g);
  expect(new Set(REFUSALS)).toEqual(new Set([...calls.slice(1).map(secondArgument), ...thrown]));
});

test("the manual explains each of them", () => {
  const [, table] = readFileSync("docs/database.md", "utf8").split("## Refusals");
  expect(REFUSALS.filter((code) => !table.includes(`\`${code}\``))).toEqual([]);
});
