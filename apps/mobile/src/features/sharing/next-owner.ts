import type { Trip } from "@leeway/core";

/** Returns the earliest-joined member other than the user. `trip.members` is in joining order. */
export const findNextOwner = (trip: Trip) => trip.members.find(({ seat }) => seat !== trip.seat);
