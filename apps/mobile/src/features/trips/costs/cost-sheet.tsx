import type { TripOutlook } from "@leeway/core";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { ClosedSheet } from "@/features/forms/closed-sheet";
import { ownsTrip } from "@/features/sharing/owns-trip";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";

import { TripSheet } from "../trip-sheet";
import { useLastKnown } from "../use-route-trip";
import { newCost, typedCost } from "./cost-draft";
import { CostForm } from "./cost-form";
import { SharesSheet } from "./shares-sheet";

export function CostSheet() {
  const { costId, budgetOf } = useLocalSearchParams<{ costId?: string; budgetOf?: string }>();
  const { currency } = useOutlook();
  return costId ? (
    <TripSheet title={t("trips.costs.editTitle")}>
      {(figures) => <SavedCost figures={figures} costId={costId} />}
    </TripSheet>
  ) : (
    <TripSheet title={t("trips.costs.newTitle")} editedBy="owner">
      {(figures) => (
        <CostForm trip={figures.trip} defaults={newCost(figures, currency, budgetOf)} />
      )}
    </TripSheet>
  );
}

function SavedCost({ figures, costId }: { figures: TripOutlook; costId: string }) {
  const { trip, status } = figures;
  const cost = useLastKnown(trip.costs.find(({ id }) => id === costId));
  const offline = useOffline();
  // Judged once, so that a dropped connection keeps what was typed.
  const [editable] = useState(ownsTrip(trip) && status !== "past" && !offline);

  if (!cost)
    return <ClosedSheet title={t("trips.costs.editTitle")} reason={t("failures.cost_not_found")} />;
  if (!editable) return <SharesSheet figures={figures} cost={cost} />;
  return <CostForm trip={trip} cost={cost} defaults={typedCost(cost)} />;
}
