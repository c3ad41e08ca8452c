import type { Day } from "../dates/day";
import { plus, type Converted, type Exchange } from "../money/exchange";
import { atRate } from "../money/rate";
import type { Trip } from "../plan";
import { outstandingOf, ownShareOf } from "./cost-figures";

/** Some costs added up in the home currency. */
export interface CostTally {
  /** The sum of the rounded amounts. */
  sum: Converted;
  /** The sum before any rounding, as nearly as doubles hold it. */
  roughly: number;
  count: number;
}

/** Hears of each share that the user has still to pay. */
export type OnOwed = (due: Day, amount: Converted) => void;

const emptyTally = (): CostTally => ({ sum: 0, roughly: 0, count: 0 });

/** The one pass over a trip's costs. A plan has thousands, so it makes no object for each. */
export function tallyCosts(trip: Trip, { homeRate }: Exchange, onOwed: OnOwed) {
  const stayIds = trip.stays.map((stay) => stay.id);
  const linked = trip.stays.map(emptyTally);
  const unlinked = emptyTally();
  let share: Converted = 0;

  for (const cost of trip.costs) {
    const rate = homeRate(cost.currency);
    const tally = (cost.stayId !== null && linked[stayIds.indexOf(cost.stayId)]) || unlinked;
    tally.sum = plus(tally.sum, atRate(cost.amount, rate));
    tally.count += 1;
    if (rate) tally.roughly += cost.amount * rate.roughly;

    const own = ownShareOf(trip, cost);
    if (!own) continue;
    const amount = atRate(own.amount, rate);
    share = plus(share, amount);
    const outstanding = outstandingOf(own);
    if (outstanding === 0) continue;
    onOwed(cost.due, outstanding === own.amount ? amount : atRate(outstanding, rate));
  }
  return { linked, unlinked, share };
}
