import { expect, test } from "vitest";

import { regionalDefaults } from "./regional-defaults";

test.each([
  ["GB", "GBP", 25, 1],
  ["DE", "EUR", 30, 1],
  ["JP", "JPY", 20, 4],
  ["CH", "CHF", 25, 1],
  ["ZA", "ZAR", 20, 1],
  ["PL", "USD", 20, 1],
  [null, "USD", 20, 1],
])("%s starts with %s and %i days", (region, currency, annualDays, yearStartMonth) => {
  expect(regionalDefaults(region)).toEqual({ currency, annualDays, yearStartMonth });
});
