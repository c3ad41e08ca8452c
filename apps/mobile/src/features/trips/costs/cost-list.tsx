import { type Cost, costFigures, type Trip } from "@leeway/core";
import { router } from "expo-router";

import { ShareTick } from "@/features/payments/share-tick";
import { ownsTrip } from "@/features/sharing/owns-trip";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { ListRow } from "@/ui/list-row";
import { SectionHeading } from "@/ui/section-heading";
import { Text } from "@/ui/text";

import { amountTexts, payersText, seatNames, standingText } from "./cost-text";
import { PaidMark } from "./paid-mark";
import { lateSeats } from "./split";

export function CostsHeading({ trip, editable }: { trip: Trip; editable: boolean }) {
  const add = {
    label: t("trips.costs.add"),
    disabled: useOffline(),
    onPress: () => router.navigate({ pathname: "/edit-cost", params: { tripId: trip.id } }),
  };
  return (
    <>
      <SectionHeading title={t("trips.costs.heading")} action={editable ? add : undefined} />
      {trip.costs.length === 0 && (
        <Text ink="muted">{t(editable ? "trips.costs.invitation" : "trips.costs.none")}</Text>
      )}
    </>
  );
}

export function CostRow({ trip, cost, readOnly }: { trip: Trip; cost: Cost; readOnly: boolean }) {
  const outlook = useOutlook();
  const { share, overdue } = costFigures(outlook, trip, cost);
  const late = ownsTrip(trip) ? lateSeats(trip, cost) : [];
  const footnoteLines = [
    payersText(trip, cost),
    late.length > 0 && t("trips.costs.leftOut", { names: seatNames(trip, late) }),
  ];
  return (
    <ListRow
      {...(share && !readOnly
        ? { control: <ShareTick trip={trip} cost={cost} /> }
        : { leading: <PaidMark share={share} /> })}
      title={cost.label}
      detail={standingText(outlook, trip, cost)}
      detailInk={overdue ? "danger" : "muted"}
      footnote={footnoteLines.filter(Boolean).join("\n")}
      {...amountTexts(outlook, trip, cost)}
      valueInk={share ? "text" : "muted"}
      onPress={() =>
        router.navigate({ pathname: "/edit-cost", params: { tripId: trip.id, costId: cost.id } })
      }
    />
  );
}
