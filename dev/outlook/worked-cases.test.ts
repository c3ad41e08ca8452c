import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { answer } from "./answer";
import { writtenPlan } from "./plan-file";
import { toPlan } from "./to-plan";
import { toResult } from "./to-result";
import cases from "./worked-cases.json";

describe.each([
  ["UTC", 0],
  ["America/Los_Angeles", 480],
  ["Pacific/Auckland", -780],
])("in %s", (zone, offset) => {
  beforeAll(() => {
    vi.stubEnv("TZ", zone);
    expect(new Date("2027-01-07").getTimezoneOffset()).toBe(offset);
  });
  afterAll(() => vi.unstubAllEnvs());

  test.each(cases)("$name", (worked) => {
    const written = writtenPlan.parse(worked.plan);
    const result = toResult(answer({ ...written, plan: toPlan(written) }));
    expect(result).toStrictEqual(worked.expect);
  });
});
