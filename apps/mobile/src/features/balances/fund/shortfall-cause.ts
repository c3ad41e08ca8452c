import { costFigures, type Outlook, type Shortfall } from "@leeway/core";

/**
 * Returns the trip's largest unpaid share that is due by the shortfall's `date`, or null when the
 * fund would be below zero on that date even without the trip's shares.
 */
export function findShortfallCause({ trip, amount, date }: Shortfall, outlook: Outlook) {
  const dueShares = trip.costs
    .filter((cost) => cost.due <= date)
    .map((cost) => ({ cost, amount: costFigures(outlook, trip, cost).outstanding ?? 0 }));
  const totalDue = dueShares.reduce((sum, share) => sum + share.amount, 0);
  if (totalDue < amount) return null;
  return dueShares.reduce((largest, share) => (share.amount > largest.amount ? share : largest));
}
