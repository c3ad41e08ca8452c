import fc from "fast-check";
import { expect, test } from "vitest";
import { parseDays } from "./parse-days";

test.each([
  ["25", 25],
  ["2,5", 2.5],
  [" 2.083 ", 2.083],
  ["1,500", 1.5],
  [".5", 0.5],
  ["7.", 7],
  ["２．５", 2.5],
  ["-0", 0],
])("reads %j as %d days", (text, value) => {
  expect(parseDays(text)).toEqual({ ok: true, value });
});

test.each([
  [" ", "empty"],
  [".", "not-a-number"],
  ["1e2", "not-a-number"],
  ["1 5", "not-a-number"],
  ["-2", "negative"],
  ["2.0833", "too-many-decimals"],
  ["367", "too-large"],
])("refuses %j as %s", (text, problem) => {
  expect(parseDays(text)).toEqual({ ok: false, problem });
});

test("a field may allow a deficit, or set its own limit", () => {
  expect(parseDays("−2,5", { allowNegative: true })).toEqual({ ok: true, value: -2.5 });
  expect(parseDays("10.5", { max: 10 })).toEqual({ ok: false, problem: "too-large" });
});

test("any text is refused, or read as exactly the number that it shows", () => {
  const nearMiss = fc.string({ unit: fc.constantFrom(..."001259.,-+ e"), maxLength: 7 });
  const readsTrue = fc.property(fc.oneof(nearMiss, fc.string()), (text) => {
    const parsed = parseDays(text, { allowNegative: true });
    const shown = Number(text.replace(",", ".").replaceAll(" ", ""));
    return !parsed.ok || (parsed.value === shown && Math.abs(shown) <= 366);
  });
  fc.assert(readsTrue, { seed: 8, numRuns: 5_000 });
});
