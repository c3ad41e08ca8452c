import type { Day } from "../dates/day";
import type { Minor } from "../money/currency";
import type { Converted, Exchange } from "../money/exchange";
import type { Cost, Fund, Seat, Share, Trip } from "../plan";

/** One cost as the user sees it, in the home currency. */
export interface CostFigures {
  /** The user's share in the cost's currency, unless they are not in the split. */
  share: Share | undefined;
  ownShare: Converted;
  outstanding: Converted;
  paid: boolean;
  overdue: boolean;
  allYours: boolean;
}

const shareOfSeat = (shares: Share[], seat: Seat) => shares.find((share) => share.seat === seat);

export function ownShareOf({ seat }: Trip, { shares }: Cost) {
  // Shares are in seat order, so where nobody is left out, the seat gives the place.
  const likely = shares[Math.max(0, seat - (shares[0]?.seat ?? 0))];
  return likely?.seat === seat ? likely : shareOfSeat(shares, seat);
}

export const outstandingOf = (share: Share): Minor => Math.max(0, share.amount - share.paid);

export const overpaidOf = (share: Share): Minor => Math.max(0, share.paid - share.amount);

/** A share due before the last balance update may be out of that balance already. */
export const tickMustAsk = (cost: Pick<Cost, "due">, fund: Pick<Fund, "openingDate">) =>
  cost.due < fund.openingDate;

export function costFigures(
  { today, toHome }: { today: Day; toHome: Exchange["toHome"] },
  trip: Trip,
  cost: Cost,
): CostFigures {
  const share = ownShareOf(trip, cost);
  const outstanding = share ? outstandingOf(share) : 0;
  return {
    share,
    ownShare: toHome(share?.amount ?? 0, cost.currency),
    outstanding: toHome(outstanding, cost.currency),
    paid: share !== undefined && outstanding === 0,
    overdue: outstanding > 0 && cost.due < today,
    allYours: share?.amount === cost.amount,
  };
}
