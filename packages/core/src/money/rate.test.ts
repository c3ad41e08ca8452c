import fc from "fast-check";
import { expect, test } from "vitest";
import { rounded, times, wholeFraction } from "./fraction";
import { atRate, rateBetween } from "./rate";

test("converting with doubles gives just what exact arithmetic does", () => {
  // Short rates and round amounts land on a half often, which is where doubles go wrong.
  const anyRate = fc.constantFrom("1", "2", "0.4", "1.005", "1.15", "3.6725", "157.47729333");
  const anyAmount = fc
    .tuple(fc.integer({ min: -999_999_999, max: 999_999_999 }), fc.constantFrom(1, 10, 100))
    .map(([amount, scale]) => amount * scale);
  const agrees = fc.property(anyAmount, anyRate, anyRate, (amount, EUR, GBP) => {
    const rate = rateBetween("EUR", "GBP", { date: "2027-01-07", perDollar: { EUR, GBP } });
    expect(atRate(amount, rate)).toBe(rounded(times(wholeFraction(amount), rate)));
  });
  fc.assert(agrees, { seed: 6, numRuns: 20_000 });
});
