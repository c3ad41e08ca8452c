import { type Cost, type Fund, ownShareOf, type Trip } from "@leeway/core";

import { askIfCameBack, askIfFromFund } from "@/features/payments/questions";

import type { TypedCost } from "./cost-draft";
import { sharingSeats, type TickChange } from "./split";

/**
 * The toggles to save, after the questions that the user's own one raises. They wait for Save
 * because they depend on the due date. Null if the user cancels.
 */
export async function answeredTicks(
  draft: Omit<TypedCost, "amount">,
  trip: Trip,
  cost: Cost | undefined,
  fund: Fund,
): Promise<TickChange[] | null> {
  const sharing = sharingSeats(trip, cost, draft);
  const ticks = draft.ticks.filter(({ seat, paid }) => !paid || sharing.includes(seat));
  const own = ticks.find(({ seat }) => seat === trip.seat);
  if (!own) return ticks;

  const answer = own.paid
    ? await askIfFromFund(draft, fund)
    : await askIfCameBack(draft, cost && ownShareOf(trip, cost));
  if (answer === null) return null;
  const answered = own.paid ? { ...own, from_fund: answer } : { ...own, came_back: answer };
  return ticks.map((tick) => (tick === own ? answered : tick));
}
