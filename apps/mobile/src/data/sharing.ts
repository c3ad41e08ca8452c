import type { DaySpan, Seat, Trip, TripCover } from "@leeway/core";

import { deviceToday } from "@/platform/clock";

import { removeTripPhotos } from "./photos";
import { callFunction, callRpc } from "./request";

/** All that a valid code shows of its trip. */
export interface InvitedTrip extends TripCover, DaySpan {
  title: string;
  alreadyMember: boolean;
}

export const previewInvite = (code: string) =>
  callRpc("preview_invite", { code }) as Promise<InvitedTrip>;

/** Without the token of a member's link, the owner counts as the inviter. */
export const joinTrip = (code: string, token?: string) =>
  callFunction("join-trip", { code, token }) as Promise<{ tripId: string }>;

export const replaceCode = (trip: Trip) =>
  callFunction("regenerate-code", { trip_id: trip.id, code: trip.inviteCode });

export const switchInvite = (trip: Trip, active: boolean) =>
  callRpc("switch_invite", { trip_id: trip.id, active });

export const removeMember = (trip: Trip, seat: Seat) =>
  callRpc("remove_member", { trip_id: trip.id, seat, today: deviceToday() });

export async function leaveTrip(trip: Trip) {
  // The trip goes with its last member, and after that nobody may remove its photos.
  if (trip.members.length === 1) await removeTripPhotos(trip.id);
  await callRpc("leave_trip", { trip_id: trip.id, today: deviceToday() });
}
