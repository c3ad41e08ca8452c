import fc from "fast-check";
import { expect, test } from "vitest";
import { splitEqually } from "./split";

test("the whole remainder goes to the first", () => {
  expect(splitEqually(200_00, 3)).toEqual([66_68, 66_66, 66_66]);
  expect(splitEqually(2, 3)).toEqual([2, 0, 0]);
});

test("shares are whole and sum to the cost", () => {
  const amounts = fc.integer({ min: 1, max: 999_999_999_00 });
  const sumsUp = fc.property(amounts, fc.integer({ min: 1, max: 50 }), (amount, count) => {
    const shares = splitEqually(amount, count);
    expect(shares.filter(Number.isInteger)).toHaveLength(count);
    expect(shares.reduce((sum, share) => sum + share)).toBe(amount);
  });
  fc.assert(sumsUp, { seed: 5, numRuns: 500 });
});
