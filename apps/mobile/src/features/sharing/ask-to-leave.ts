import type { Trip } from "@leeway/core";

import { t } from "@/i18n/translate";
import { ask } from "@/platform/ask";

import { ownsTrip } from "./owns-trip";

/** Says what leaving will do. Resolves with true, or with null if the user stays. */
export function askToLeave(trip: Trip) {
  const heir = trip.members.find(({ seat }) => seat !== trip.seat);
  return ask({
    title: t("sharing.leave.title", { title: trip.title }),
    message: heir
      ? t("sharing.leave.message", { passesOn: String(ownsTrip(trip)), heir: heir.name })
      : t("sharing.leave.alone"),
    choices: [
      {
        label: t(heir ? "sharing.leave.action" : "sharing.leave.confirmAlone"),
        answer: true,
        destructive: true,
      },
    ],
  });
}
