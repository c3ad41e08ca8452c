import { expect, test } from "vitest";
import { toDecimal } from "./currency";

test.each([
  [1659_84, "GBP", "1659.84"],
  [-5, "GBP", "-0.05"],
  [-0, "EUR", "0.00"],
  [-1500, "JPY", "-1500"],
])("%d minor units of %s are %s", (amount, currency, text) => {
  expect(toDecimal(amount, currency)).toBe(text);
});
