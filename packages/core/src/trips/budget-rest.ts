import type { CurrencyCode, Minor } from "../money/currency";
import { ERROR_PER_STEP, surelyRounded } from "../money/estimate";
import type { Converted, Exchange } from "../money/exchange";
import { dividedBy, minus, rounded, wholeFraction } from "../money/fraction";
import type { Stay, Trip } from "../plan";
import type { CostTally } from "./tally-costs";

/** What is left of a stay's budget, compared with its costs before any rounding. */
export interface BudgetRest {
  usedUp: boolean;
  /** What no cost accounts for yet, in the stay's own currency. */
  rest: Minor | null;
  /** The user's part of `rest`, in the home currency. */
  ownRest: Converted;
}

const USED_UP: BudgetRest = { usedUp: true, rest: 0, ownRest: 0 };
const WAITING: BudgetRest = { usedUp: false, rest: null, ownRest: null };

/** Counts in the stay's currency, so that costs in that currency need no rate. */
export function exactRest(trip: Trip, stay: Stay, exchange: Exchange): BudgetRest {
  let sameCurrency = 0;
  const others = new Map<CurrencyCode, Minor>();
  for (const { stayId, amount, currency } of trip.costs) {
    if (stayId !== stay.id) continue;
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
  if (left.over <= 0n) return USED_UP;
  if (rateMissing) return WAITING;

  const members = wholeFraction(trip.members.length);
  const ownPart = exchange.unrounded(dividedBy(left, members), stay.currency);
  return { usedUp: false, rest: rounded(left), ownRest: ownPart && rounded(ownPart) };
}

/** The same in doubles, which are much quicker. Null where they can't be sure, or lack a rate. */
export function quickRest(
  trip: Trip,
  stay: Stay,
  linked: CostTally,
  { homeRate }: Exchange,
): BudgetRest | null {
  const rate = homeRate(stay.currency);
  if (!rate || linked.sum === null) return null;

  const budget = stay.budget * rate.roughly;
  const left = budget - linked.roughly;
  const error = (budget + linked.roughly) * (linked.count + 1) * ERROR_PER_STEP;
  if (left <= -error) return USED_UP;
  const rest = surelyRounded(left / rate.roughly, error / rate.roughly);
  const ownRest = surelyRounded(left / trip.members.length, error);
  return left > error && rest !== null && ownRest !== null
    ? { usedUp: false, rest, ownRest }
    : null;
}
