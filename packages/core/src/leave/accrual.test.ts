import { expect, test } from "vitest";
import { outlookOf } from "../../test/builders";
import { accrualMismatch, leaveYearSpan, monthlyRateFor } from "./accrual";

test("a leave year runs twelve months from its start month", () => {
  expect(leaveYearSpan("2027-03-31", 4)).toEqual({ start: "2026-04-01", end: "2027-03-31" });
  expect(leaveYearSpan("2027-03-01", 3)).toEqual({ start: "2027-03-01", end: "2028-02-29" });
});

test.each([
  [2, "2027-03-31", { date: "2027-04-01", days: 2 }],
  [2, "2027-12-15", { date: "2028-02-01", days: 2 }],
  [0, "2027-03-31", { date: "2028-01-01", days: 20 }],
])("earning %d a month, the accrual after %s is %j", (earnedPerMonth, today, accrual) => {
  expect(outlookOf({ leave: { earnedPerMonth } }, today).leave.nextAccrual).toEqual(accrual);
});

test("the matching monthly rate is a twelfth, within the limit", () => {
  expect([24, 25, 20, 365].map(monthlyRateFor)).toEqual([2, 2.083, 1.667, 10]);
});

test("a rate is queried once twelve months miss the year by half a day", () => {
  expect(accrualMismatch(24.5, 2)).toEqual({ twelveMonths: 24, matchingRate: 2.042 });
  expect(accrualMismatch(24.7, 2.1)).toEqual({ twelveMonths: 25.2, matchingRate: 2.058 });
  expect(accrualMismatch(25, 2.08)).toBeNull();
  expect(accrualMismatch(25, 0)).toBeNull();
});
