import { expect, test } from "vitest";
import { aCost, aStay, aTrip, outlookOf, RATES, TODAY } from "../../test/builders";

function figuresOf(budget, costs, { members = 1, rates = RATES } = {}) {
  const stay = aStay("2027-07-10", "2027-07-17", ...budget);
  const linked = costs.map(([amount, currency]) =>
    aCost(amount, TODAY, { currency, stayId: stay.id }),
  );
  const trips = [aTrip([stay], linked, { people: members })];
  return outlookOf({ trips, rates }).trips[0].stays[0];
}

test("costs count against the budget until they pass it", () => {
  const costing = (amount) => figuresOf([800_00, "GBP"], [[amount, "GBP"]]);
  expect(costing(300_00)).toMatchObject({ total: 800_00, rest: 500_00, overBudget: 0, nights: 7 });
  expect(costing(950_00)).toMatchObject({ total: 950_00, rest: 0, overBudget: 150_00 });
});

test("costs and budget are compared before rounding", () => {
  // A yen is 0.53 of a penny, and shows as a whole one.
  const threeYen = Array(3).fill([1, "JPY"]);
  expect(figuresOf([2, "GBP"], threeYen)).toMatchObject({ costed: 3, total: 2 });
  expect(figuresOf([3, "JPY"], threeYen)).toMatchObject({ budget: 2, total: 3 });
});

test("the user's part of the rest is rounded once", () => {
  // €1.01 is 86.73p, so half is 43p. Rounding either step first would give 44p.
  const figures = figuresOf([11_01, "EUR"], [[10_00, "EUR"]], { members: 2 });
  expect(figures).toMatchObject({ rest: 1_01, ownRest: 43 });
});

test("with no rates, only what needs one is withheld", () => {
  const withNoRates = (budget, ...costs) => figuresOf(budget, costs, { rates: null });
  expect(withNoRates([900, "JPY"], [400, "JPY"])).toMatchObject({ rest: 500, ownRest: null });
  expect(withNoRates([900, "JPY"], [900, "JPY"])).toMatchObject({ total: null, ownRest: 0 });
  expect(withNoRates([900, "GBP"], [400, "JPY"])).toMatchObject({ total: null, ownRest: null });
  expect(withNoRates([0, "JPY"], [400, "GBP"])).toMatchObject({ total: 400, ownRest: 0 });
});
