import { daysBetween } from "../dates/day";
import type { CurrencyCode, Minor } from "../money/currency";
import { less, plus, type Converted, type Exchange } from "../money/exchange";
import { dividedBy, minus, rounded, wholeFraction } from "../money/fraction";
import type { Cost, Stay } from "../plan";

/** One stay's budget against the costs linked to it. */
export interface StayFigures {
  stay: Stay;
  nights: number;
  budget: Converted;
  /** The sum of the linked costs. */
  costed: Converted;
  /** What the stay adds to the trip total: its budget, or its costs once they reach it. */
  total: Converted;
  overBudget: Converted;
  /** What no cost accounts for yet, in the stay's own currency. */
  rest: Minor | null;
  /** The user's part of `rest`, in the home currency. */
  ownRest: Converted;
}

export const sumOfCosts = (costs: readonly Cost[], { toHome }: Exchange) =>
  costs.reduce<Converted>((sum, cost) => plus(sum, toHome(cost.amount, cost.currency)), 0);

/** Unrounded and in the stay's currency, so that costs in that currency need no rate. */
function budgetLeft(stay: Stay, linked: readonly Cost[], exchange: Exchange) {
  let sameCurrency = 0;
  const others = new Map<CurrencyCode, Minor>();
  for (const { amount, currency } of linked) {
    if (currency === stay.currency) sameCurrency += amount;
    else others.set(currency, amount + (others.get(currency) ?? 0));
  }

  let left = wholeFraction(stay.budget - sameCurrency);
  let rateMissing = false;
  for (const [currency, amount] of others) {
    const worth = exchange.unrounded(wholeFraction(amount), currency, stay.currency);
    if (worth) left = minus(left, worth);
    else rateMissing = true;
  }
  if (left.over <= 0n) return "used-up";
  return rateMissing ? null : left;
}

export function stayFigures(
  stay: Stay,
  linked: readonly Cost[],
  members: number,
  exchange: Exchange,
): StayFigures {
  const nights = daysBetween(stay.start, stay.end);
  const budget = exchange.toHome(stay.budget, stay.currency);
  const costed = sumOfCosts(linked, exchange);
  const left = budgetLeft(stay, linked, exchange);

  if (left === "used-up") {
    const excess = less(costed, budget);
    const overBudget = excess && Math.max(0, excess);
    return { stay, nights, budget, costed, total: costed, overBudget, rest: 0, ownRest: 0 };
  }

  const leftAtHome = left && exchange.unrounded(left, stay.currency);
  return {
    stay,
    nights,
    budget,
    costed,
    total: left && budget,
    overBudget: left && 0,
    rest: left && rounded(left),
    ownRest: leftAtHome && rounded(dividedBy(leftAtHome, wholeFraction(members))),
  };
}
