import { expect, test } from "vitest";
import { aCost, aJulyTrip, aStay, aTrip, outlookOf, TODAY } from "../../test/builders";

test("the chart runs 24 months from today, whatever lies beyond", () => {
  const { chart } = outlookOf({
    trips: [aTrip([aStay("2030-01-01", "2030-01-05", 9000_00)])],
  }).fund;
  expect(chart).toMatchObject({ lowest: 0, highest: 5800_00, linesDiffer: false });
  expect([chart.steps[0].date, chart.steps.at(-1).date]).toEqual([TODAY, "2029-01-07"]);
});

test("the chart's range holds the full-budget line", () => {
  const { chart } = outlookOf({ trips: [aTrip([aStay(TODAY, "2027-01-09", 1500_00)])] }).fund;
  expect(chart).toMatchObject({ lowest: -500_00, linesDiffer: true });
});

test("any later day can be asked about, and an earlier one reads as today", () => {
  const { fundOn } = outlookOf().fund;
  expect(fundOn("2037-01-01")).toMatchObject({ balance: 25_000_00, free: 25_000_00 });
  expect(fundOn("2026-06-01").balance).toBe(1000_00);
});

test("the most costs of the largest amount add up to the penny", () => {
  const costs = () => Array.from({ length: 1000 }, () => aCost(999_999_998_99, TODAY));
  const { fund } = outlookOf({
    fund: { openingBalance: 1 },
    trips: Array.from({ length: 10 }, () => aJulyTrip(...costs())),
  });
  expect(fund.projectedToday).toBe(-9_999_999_989_899_99);
});
