import type { DaySpan, Seat, Trip, TripCover } from "@leeway/core";

import { deviceToday } from "@/platform/clock";

import { supabase } from "./client";
import { removeTripPhotos } from "./photos";
import { callFunction, callRpc, send } from "./request";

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

async function fetchMemberCount(tripId: string) {
  const members = await send((signal) =>
    supabase()
      .from("trip_members")
      .select("seat")
      .eq("trip_id", tripId)
      .abortSignal(signal)
      .retry(false),
  );
  return (members as unknown[]).length;
}

export async function leaveTrip(trip: Trip) {
  // `leave_trip` deletes the trip with its last member, after which nobody can remove its photos.
  // `trip.members` may be stale, so the count comes from the server.
  if (trip.photoUrl && (await fetchMemberCount(trip.id)) === 1) await removeTripPhotos(trip.id);
  await callRpc("leave_trip", { trip_id: trip.id, today: deviceToday() });
}
