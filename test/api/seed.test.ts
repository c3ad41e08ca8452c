import { readFileSync } from "node:fs";
import { projectPlan } from "@leeway/core";
import { expect, test } from "vitest";
import { sql } from "../support/database";

const seed = readFileSync("dev/seed.sql", "utf8");

/** Seeds as if on `today`, in a transaction that is rolled back. */
async function plannersPlan(today) {
  const connection = await sql.reserve();
  try {
    await connection`begin`;
    await connection`delete from rate_snapshots`;
    await connection.unsafe(seed.replace("current_date", `'${today}'`));
    await connection`
      select set_config('request.jwt.claim.sub', id::text, true)
      from users where email = 'planner@example.com'`;
    await connection`set local role authenticated`;
    return (await connection`select get_plan(${today})`)[0].get_plan;
  } finally {
    await connection`rollback`;
    connection.release();
  }
}

test.each(["2024-02-29", "2025-01-01", "2025-05-31", "2025-06-30", "2025-07-02", "2025-12-31"])(
  "seeded on %s, one trip is short by £420 and the rest are covered",
  async (today) => {
    const { fund, upcoming, past, leave } = projectPlan(await plannersPlan(today), today);
    const verdicts = upcoming.map(({ funding }) => funding.verdict.amount ?? funding.verdict.kind);
    expect(verdicts).toEqual(["covered", "covered", 420_00, "covered", "covered"]);
    expect(fund.inFundToday).toBe(1850_00);
    expect(past).toHaveLength(3);
    expect([0, 1].map((year) => leave.yearAhead(year).overbooked)).toEqual([0, 0]);
  },
);
