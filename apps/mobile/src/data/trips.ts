import type { Day } from "@leeway/core";

import { removeTripPhotos } from "./photos";
import { type ArgumentsOf, callRpc } from "./request";

export const planTrip = (args: ArgumentsOf<"plan_trip">) => callRpc("plan_trip", args);

export const editTrip = (tripId: string, title: string, leaveDays: number | null) =>
  callRpc("edit_trip", { trip_id: tripId, title, leave_days: leaveDays ?? undefined });

/** The photos go first, since nobody may remove them once the trip has no owner. */
export async function discardTrip(tripId: string, today: Day) {
  await removeTripPhotos(tripId);
  await callRpc("discard_trip", { trip_id: tripId, today });
}

export const saveStay = (args: ArgumentsOf<"save_stay">) => callRpc("save_stay", args);

export const deleteStay = (stayId: string) => callRpc("delete_stay", { stay_id: stayId });

export const saveCost = (args: ArgumentsOf<"save_cost">) => callRpc("save_cost", args);

export const deleteCost = (costId: string) => callRpc("delete_cost", { cost_id: costId });
