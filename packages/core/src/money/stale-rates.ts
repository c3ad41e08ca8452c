import { daysBetween, type Day } from "../dates/day";
import type { Plan, Trip } from "../plan";

const FRESH_FOR_DAYS = 2;

/** The snapshot's date, when it is old and the plan converts something with it. */
export function staleRatesDate({ rates, trips, profile }: Plan, today: Day): Day | null {
  if (!rates || daysBetween(rates.date, today) <= FRESH_FOR_DAYS) return null;
  const converts = ({ stays, costs }: Trip) =>
    stays.some((stay) => stay.budget > 0 && stay.currency !== profile.currency) ||
    costs.some((cost) => cost.currency !== profile.currency);
  return trips.some(converts) ? rates.date : null;
}
