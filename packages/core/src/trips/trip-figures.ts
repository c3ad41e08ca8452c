import { daysBetween, type Day, type DaySpan } from "../dates/day";
import { groupedBy } from "../group-by";
import { plus, type Converted, type Exchange } from "../money/exchange";
import type { Trip } from "../plan";
import { ownShareOf } from "./cost-figures";
import { stayFigures, sumOfCosts, type StayFigures } from "./stay-figures";
import { spanOf, statusOn, type TripPhase } from "./trip-dates";

/** What can be said of a trip without looking at the fund or at other trips. */
export interface TripFigures extends DaySpan {
  trip: Trip;
  status: TripPhase;
  /** From today to the start. Zero or less once the trip has begun. */
  daysAway: number;
  total: Converted;
  /** The sum of the user's shares, paid or not. */
  share: Converted;
  stays: StayFigures[];
}

export function tripFigures(trip: Trip, today: Day, exchange: Exchange): TripFigures {
  const costsByStay = groupedBy(trip.costs, (cost) => cost.stayId);
  const stays = trip.stays.map((stay) =>
    stayFigures(stay, costsByStay.get(stay.id) ?? [], trip.members.length, exchange),
  );
  const unlinked = sumOfCosts(costsByStay.get(null) ?? [], exchange);
  const total = stays.reduce((sum, stay) => plus(sum, stay.total), unlinked);
  const share = trip.costs.reduce<Converted>(
    (sum, cost) => plus(sum, exchange.toHome(ownShareOf(trip, cost)?.amount ?? 0, cost.currency)),
    0,
  );

  const { start, end } = spanOf(trip.stays);
  const status = statusOn({ start, end }, today);
  const daysAway = daysBetween(today, start);
  return { trip, start, end, status, daysAway, total, share, stays };
}
