import type { TripOutlook } from "@leeway/core";
import { type ReactNode, useState } from "react";

import { ClosedSheet } from "@/features/forms/closed-sheet";
import { ownsTrip } from "@/features/sharing/owns-trip";
import { t } from "@/i18n/translate";

import { useRouteTrip } from "./use-route-trip";

interface Props {
  title: string;
  /** Who may edit here, until the trip is over. Without it, the sheet is open to all members. */
  editedBy?: "owner" | "member";
  children: (figures: TripOutlook) => ReactNode;
}

/** Gives a sheet the trip that its route names, or says why a link can't open it. */
export function TripSheet({ title, editedBy, children }: Props) {
  const { figures } = useRouteTrip();
  // Judged once, so that a form is never taken away from under the user.
  const [refusal] = useState(() => {
    if (!figures || !editedBy) return null;
    if (figures.status === "past") return t("trips.detail.isOver");
    return editedBy === "owner" && !ownsTrip(figures.trip) ? t("failures.not_owner") : null;
  });
  if (figures && !refusal) return children(figures);
  return <ClosedSheet title={title} reason={refusal ?? t("failures.trip_not_found")} />;
}
