import { daysBetween } from "../dates/day";
import { less, type Converted, type Exchange } from "../money/exchange";
import type { Stay, Trip } from "../plan";
import { exactRest, quickRest, type BudgetRest } from "./budget-rest";
import type { CostTally } from "./tally-costs";

/** One stay's budget against the costs linked to it. */
export interface StayFigures extends Omit<BudgetRest, "usedUp"> {
  stay: Stay;
  nights: number;
  budget: Converted;
  /** The sum of the linked costs. */
  costed: Converted;
  /** What the stay adds to the trip total: its budget, or its costs once they reach it. */
  total: Converted;
  overBudget: Converted;
}

export function stayFigures(
  trip: Trip,
  stay: Stay,
  linked: CostTally,
  exchange: Exchange,
): StayFigures {
  const nights = daysBetween(stay.start, stay.end);
  const budget = exchange.toHome(stay.budget, stay.currency);
  const costed = linked.sum;
  const { usedUp, rest, ownRest } =
    quickRest(trip, stay, linked, exchange) ?? exactRest(trip, stay, exchange);

  const total = rest === null ? null : usedUp ? costed : budget;
  const excess = rest === null ? null : usedUp ? less(costed, budget) : 0;
  const overBudget = excess && Math.max(0, excess);
  return { stay, nights, budget, costed, total, overBudget, rest, ownRest };
}
