import { expect, test } from "vitest";

import { sliderRange } from "./slider-range";

test.each([
  [0, 5_00, 100],
  [410_00, 10_00, 82],
  [3_000_000, 100_000, 60],
])("around %i, it moves by %i through %i notches", (amount, step, notches) => {
  expect(sliderRange(amount)).toEqual({ step, notches });
});
