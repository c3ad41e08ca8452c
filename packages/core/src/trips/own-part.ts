import type { CurrencyCode, Minor } from "../money/currency";
import { plus, type Converted } from "../money/exchange";
import type { Trip } from "../plan";
import { ownShareOf } from "./cost-figures";
import type { StayFigures } from "./stay-figures";

/** The user's part of the budgets that no cost accounts for yet. */
export const uncostedPart = (stays: readonly StayFigures[]) =>
  stays.reduce<Converted>((sum, { ownRest }) => plus(sum, ownRest), 0);

function sumByCurrency(amounts: [CurrencyCode, Minor][]) {
  const sums = new Map<CurrencyCode, Minor>();
  for (const [currency, amount] of amounts) {
    if (amount > 0) sums.set(currency, amount + (sums.get(currency) ?? 0));
  }
  return [...sums];
}

/** Unconverted, for when a rate is missing. */
export const sharesByCurrency = (trip: Trip) =>
  sumByCurrency(trip.costs.map((cost) => [cost.currency, ownShareOf(trip, cost)?.amount ?? 0]));

export const budgetsByCurrency = (trip: Trip) =>
  sumByCurrency(trip.stays.map((stay) => [stay.currency, stay.budget]));
