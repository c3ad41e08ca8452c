import { addDays, addMonths, eachDayOfInterval, isWeekend } from "date-fns";
import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";
import { dateOf, dayOf, daysBetween, isDay, shiftDays, shiftMonths, weekdaysIn } from "./day";

afterEach(() => vi.unstubAllEnvs());

describe.each(["America/Los_Angeles", "Pacific/Auckland", "America/Sao_Paulo"])("in %s", (zone) => {
  test("days agree with date-fns on local dates, across clock changes and leap years", () => {
    vi.stubEnv("TZ", zone);
    const agrees = fc.property(fc.nat(36_000), fc.nat(90), (offset, count) => {
      const start = shiftDays("2000-01-01", offset);
      const end = shiftDays(start, count);
      const dates = eachDayOfInterval({ start: dateOf(start), end: dateOf(end) });
      expect(dayOf(dateOf(start))).toBe(start);
      expect(end).toBe(dayOf(addDays(dateOf(start), count)));
      expect(daysBetween(start, end)).toBe(count);
      expect(shiftMonths(start, count - 45)).toBe(dayOf(addMonths(dateOf(start), count - 45)));
      expect(weekdaysIn(start, end)).toBe(dates.filter((date) => !isWeekend(date)).length);
    });
    fc.assert(agrees, { seed: 1, numRuns: 300 });
  });
});

test.each([
  ["America/Los_Angeles", "2027-09-05"],
  ["Pacific/Auckland", "2027-09-06"],
])("20:00 on 5 September in Los Angeles is, in %s, %s", (zone, day) => {
  vi.stubEnv("TZ", zone);
  expect(dayOf(new Date("2027-09-05T20:00:00-07:00"))).toBe(day);
});

test("a month on from the 31st stops at the month's end", () => {
  expect(shiftMonths("2028-01-31", 1)).toBe("2028-02-29");
});

test("only real days, written in full, are days", () => {
  const texts = ["2028-02-29", "2027-02-29", "2027-13-01", "2027-1-1", "2027-01-01T00:00", ""];
  expect(texts.filter(isDay)).toEqual(["2028-02-29"]);
});
