import { type Cost, outstandingOf, type Seat, type Share, type Trip } from "@leeway/core";

/** A paid toggle that the form has changed, as `save_cost` takes it. */
export type TickChange = { seat: Seat; paid: boolean; from_fund?: boolean; came_back?: boolean };

export const isPaidUp = (share?: Share) =>
  share !== undefined && share.paid > 0 && outstandingOf(share) === 0;

/** Whether anything stays paid once the form's unticks are saved. */
export const keepsPayment = (cost: Cost | undefined, ticks: readonly TickChange[] = []) =>
  (cost?.shares ?? []).some(
    ({ seat, paid }) => paid > 0 && !ticks.some((tick) => tick.seat === seat && !tick.paid),
  );

/** The seats that "Everyone" leaves out, because they joined after a share was paid. */
export function lateSeats(trip: Trip, cost: Cost | undefined, ticks?: readonly TickChange[]) {
  if (!cost || cost.split !== null || !keepsPayment(cost, ticks)) return [];
  return trip.members
    .map(({ seat }) => seat)
    .filter((seat) => !cost.shares.some((share) => share.seat === seat));
}

/** The seats that will share the cost once the form is saved. */
export function sharingSeats(
  trip: Trip,
  cost: Cost | undefined,
  { split, ticks }: { split: Seat[] | null; ticks: readonly TickChange[] },
) {
  const late = lateSeats(trip, cost, ticks);
  return trip.members
    .map(({ seat }) => seat)
    .filter((seat) => (split ? split.includes(seat) : !late.includes(seat)));
}
