import type { Trip } from "@leeway/core";

import { askIfSure } from "@/features/forms/ask-if-sure";
import { t } from "@/i18n/translate";

import { findNextOwner } from "./next-owner";
import { ownsTrip } from "./owns-trip";

/** Says what leaving will do. Resolves with true, or with null if the user stays. */
export function askToLeave(trip: Trip) {
  const nextOwner = ownsTrip(trip) && findNextOwner(trip);
  const message = t("sharing.leave.message");
  return askIfSure(
    t("sharing.leave.title", { title: trip.title }),
    nextOwner ? `${t("sharing.leave.nextOwner", { name: nextOwner.name })} ${message}` : message,
    t("sharing.leave.action"),
  );
}
