import type { Trip } from "@leeway/core";

import { t } from "@/i18n/translate";

import { ownsTrip } from "./owns-trip";
import { askIfSure } from "./write-button";

/** Says what leaving will do. Resolves with true, or with null if the user stays. */
export function askToLeave(trip: Trip) {
  const question = t("sharing.leave.title", { title: trip.title });
  const heir = trip.members.find(({ seat }) => seat !== trip.seat);
  if (!heir) return askIfSure(question, t("sharing.leave.alone"), t("sharing.leave.confirmAlone"));
  return askIfSure(
    question,
    t("sharing.leave.message", { passesOn: String(ownsTrip(trip)), heir: heir.name }),
    t("sharing.leave.action"),
  );
}
