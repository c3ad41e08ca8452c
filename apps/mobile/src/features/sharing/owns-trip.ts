import type { Trip } from "@leeway/core";

export const ownsTrip = (trip: Trip) =>
  trip.members.some(({ seat, role }) => seat === trip.seat && role === "owner");
