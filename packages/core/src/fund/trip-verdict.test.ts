import { expect, test } from "vitest";
import { aCost, aJulyTrip, aStay, aTrip, outlookOf } from "../../test/builders";

const verdictOf = (trip, parts) => outlookOf({ trips: [trip], ...parts }).trips[0].funding.verdict;

test.each([
  [2600_00, 200_00, "2027-09-01"],
  [2600_01, 200_00, "2027-10-01"],
  [25_000_00, 200_00, "2037-01-01"],
  [25_000_00, 1, null],
  [2600_00, 0, null],
])("after a cost of %d, saving %d is back above zero on %s", (cost, monthlySaving, day) => {
  const verdict = verdictOf(aJulyTrip(aCost(cost, "2027-07-10")), { fund: { monthlySaving } });
  expect(verdict).toMatchObject({ kind: "short", backAboveZero: day });
});

test("a gap is on the earliest of equally bad days, and names that day's largest cost", () => {
  const flights = aCost(1200_00, "2027-02-10");
  const trip = aJulyTrip(aCost(100_00, "2027-02-10"), flights, aCost(200_00, "2027-03-10"));
  expect(verdictOf(trip)).toMatchObject({
    kind: "gap",
    amount: 100_00,
    date: "2027-02-10",
    cause: { cost: flights },
  });
});

test("where the costs alone fit, the budget is the cause, with everyone's rest in its currency", () => {
  const stay = aStay("2027-07-10", "2027-07-17", 184_00, "EUR");
  const trip = aTrip([stay], [aCost(2200_00, stay.start)], { people: 2 });
  expect(verdictOf(trip)).toMatchObject({ amount: 79_00, cause: { stay, rest: 184_00 } });
});

test("a paid share takes no money, so it makes no gap", () => {
  const trip = aJulyTrip(aCost(100_00, "2027-01-20", { paid: 100_00 }));
  expect(verdictOf(trip, { fund: { openingBalance: -50_00 } }).kind).toBe("covered");
});

test("a missing rate holds back only the verdicts that need it", () => {
  const inMonth = (month, currency) => {
    const day = `2027-${month}-10`;
    return aTrip([aStay(day, day)], [aCost(5000, day, { currency })]);
  };
  const trips = [inMonth("03", "GBP"), inMonth("05", "JPY"), inMonth("07", "GBP")];
  const outlook = outlookOf({ trips, rates: null });
  expect(outlook.trips.map(({ total, funding }) => [total, funding.verdict.kind])).toEqual([
    [5000, "covered"],
    [null, "waiting"],
    [5000, "waiting"],
  ]);
  expect(outlook.fund).toMatchObject({ verdict: { kind: "waiting" }, fix: null });
});
