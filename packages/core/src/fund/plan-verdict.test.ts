import { expect, test } from "vitest";
import { aCost, aJulyTrip, anEntry, aStay, aTrip, outlookOf, TODAY } from "../../test/builders";

const verdictOf = (parts) => outlookOf(parts).fund.verdict;

test("a covered plan says what is free to spend, and needs no rates in one currency", () => {
  const trips = [aJulyTrip(aCost(1900_00, "2027-07-10"))];
  expect(verdictOf({ trips, rates: null })).toEqual({ kind: "covered", freeToSpend: 300_00 });
});

test("a shortfall speaks before an earlier gap", () => {
  const autumn = aTrip([aStay("2027-10-10", "2027-10-12")], [aCost(1500_00, "2027-10-10")]);
  const { fund } = outlookOf({ trips: [autumn, aJulyTrip(aCost(1500_00, "2027-02-10"))] });
  expect(fund.verdict).toMatchObject({ kind: "short", trip: autumn, amount: 200_00 });
  expect(fund).toMatchObject({ shortfalls: [fund.verdict], gaps: [{ amount: 300_00 }] });
});

test("a one-off that overdraws the fund is not green, even beyond the chart", () => {
  const entry = anEntry(-9000_00, "2030-01-15");
  const verdict = verdictOf({ fund: { entries: [entry] } });
  expect(verdict).toMatchObject({ kind: "dip", amount: 800_00, cause: { entry } });
});

test("nor is a past trip's overdue share", () => {
  const cost = aCost(1100_00, "2026-12-01");
  const verdict = verdictOf({ trips: [aTrip([aStay(cost.due, cost.due)], [cost]), aJulyTrip()] });
  expect(verdict).toMatchObject({ kind: "dip", amount: 100_00, date: TODAY, cause: { cost } });
});

test("nor is a fund that is overdrawn already", () => {
  const verdict = verdictOf({ fund: { openingBalance: -1 } });
  expect(verdict).toEqual({ kind: "dip", amount: 1, date: TODAY, cause: null });
});
