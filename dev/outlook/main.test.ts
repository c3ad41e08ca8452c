import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import cases from "./worked-cases.json";

const folder = mkdtempSync(join(tmpdir(), "leeway-outlook-"));
afterAll(() => rmSync(folder, { recursive: true }));

function runOn(text, file = "plans.json") {
  writeFileSync(join(folder, "plans.json"), text);
  const command = ["--import=tsx", join(import.meta.dirname, "main.ts"), file];
  return spawnSync(process.execPath, command, {
    env: { ...process.env, INIT_CWD: folder },
    encoding: "utf8",
  });
}

test("prints only the results, and the median time on standard error", () => {
  const { stdout, stderr, status } = runOn(JSON.stringify(cases.map((worked) => worked.plan)));
  expect(JSON.parse(stdout)).toEqual(cases.map((worked) => worked.expect));
  expect(stderr).toMatch(/^\d+\.\d+ ms\n$/);
  expect(status).toBe(0);
});

test("a plan with no rates gets null for what needs them", () => {
  const { plan } = cases.find((worked) => worked.name.includes("900 EUR"));
  const [{ fund, trips }] = JSON.parse(runOn(JSON.stringify([{ ...plan, rates: null }])).stdout);
  expect(trips.a).toMatchObject({ total: null, atStart: null, cover: "waiting-for-rates" });
  expect(fund.on[plan.today]).toEqual({ balance: "1000.00", withBudgets: "1000.00", spare: null });
  expect(fund.fix).toEqual({ oneOff: null, extraMonthly: null });
});

test("a day before today is answered as it stood then", () => {
  const plan = { ...cases[0].plan, today: "2027-03-15", ask: ["2027-02-15"] };
  const [{ fund }] = JSON.parse(runOn(JSON.stringify([plan])).stdout);
  expect(fund.on["2027-02-15"].balance).toBe("700.00");
});

test.each([
  ["missing.json", "[]", /^missing\.json: ENOENT.*\n$/],
  ["plans.json", "[\n{", /^plans\.json: .*JSON.*\n$/],
  [
    "plans.json",
    '[{"today":"2027-02-30"}]',
    /^plans\.json: plans\[0\]\.today: expected a date.*\n$/,
  ],
])("a bad file gets one line that says why: %s, %j", (file, text, message) => {
  expect(runOn(text, file)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringMatching(message),
  });
});
