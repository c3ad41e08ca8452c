import fc from "fast-check";
import { expect, test } from "vitest";
import { aCost, aStay, aTrip, TODAY } from "../../test/builders";
import { exchangeInto } from "../money/exchange";
import { exactRest, quickRest } from "./budget-rest";
import { tallyCosts } from "./tally-costs";

// Short rates and repeated amounts often land on a half or cancel out, where doubles go wrong.
const anyRate = fc.constantFrom("1", "2", "0.4", "0.3", "1.005", "1.15", "157.47729333");
const anyRates = fc.record({ GBP: anyRate, EUR: anyRate, JPY: anyRate });
const anyMoney = fc.tuple(
  fc.oneof(
    fc.nat(12),
    fc.integer({ min: 0, max: 999_999_999_00 }),
    fc.constantFrom(1_00, 3_00, 999_999_999_00),
  ),
  fc.constantFrom("GBP", "EUR", "JPY"),
);

test("doubles give just the rest that exact arithmetic does, or give way to it", () => {
  const outcomes = new Set();
  function agrees(perDollar, budget, linked, people) {
    const exchange = exchangeInto("GBP", { date: TODAY, perDollar });
    const stay = aStay(TODAY, TODAY, ...budget);
    const costs = linked.map(([amount, currency]) =>
      aCost(amount, TODAY, { currency, stayId: stay.id }),
    );
    const trip = aTrip([stay], costs, { people });

    const quick = quickRest(trip, stay, tallyCosts(trip, exchange, () => {}).linked[0], exchange);
    if (quick) expect(quick).toEqual(exactRest(trip, stay, exchange));
    outcomes.add(quick ? quick.usedUp : "unsure");
  }
  const anyCosts = fc.array(anyMoney, { maxLength: 4 });
  fc.assert(fc.property(anyRates, anyMoney, anyCosts, fc.constantFrom(1, 2, 3, 50), agrees), {
    seed: 7,
    numRuns: 10_000,
  });
  expect(outcomes).toEqual(new Set([true, false, "unsure"]));
});
