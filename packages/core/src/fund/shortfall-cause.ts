import type { Outlook } from "../project-plan";
import { largestOutgoing, tripMovements } from "./movements";
import type { Shortfall } from "./trip-verdict";

/**
 * Returns the trip's largest unpaid share that is due by `shortfall.date`, or null when the fund
 * would be below zero on that date even without the trip's shares.
 */
export function findShortfallCause(shortfall: Shortfall, { tripById, fund }: Outlook) {
  const dueShares = tripMovements(tripById.get(shortfall.trip.id)!, fund.schedule)
    .filter((movement) => movement.kind === "share")
    .filter((share) => share.date <= shortfall.date);
  const totalDue = dueShares.reduce((sum, share) => sum - (share.amount ?? 0), 0);
  return totalDue < shortfall.amount ? null : largestOutgoing(dueShares);
}
