import type { FundForecast, Gap } from "@leeway/core";
import { router } from "expo-router";

import { CoverThumb } from "@/features/photos/cover";
import { ownsTrip } from "@/features/sharing/owns-trip";
import { gapText } from "@/features/trips/verdict";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";
import { ListRow } from "@/ui/list-row";
import { SectionHeading } from "@/ui/section-heading";
import { SPACE } from "@/ui/tokens";

import { FirstFew } from "../first-few";
import { goToTrip } from "../go-to-trip";
import { ShortfallRow } from "./shortfall-row";

export function Troubles({ forecast: { shortfalls, gaps } }: { forecast: FundForecast }) {
  return (
    <>
      {shortfalls.length > 0 && <SectionHeading title={t("fund.troubles.shortfalls")} />}
      <FirstFew items={shortfalls} first={3}>
        {(shortfall) => <ShortfallRow key={shortfall.trip.id} shortfall={shortfall} />}
      </FirstFew>
      {gaps.length > 0 && <SectionHeading title={t("fund.troubles.gaps")} />}
      <FirstFew items={gaps} first={3}>
        {(gap) => <GapRow key={gap.trip.id} gap={gap} />}
      </FirstFew>
    </>
  );
}

function GapRow({ gap }: { gap: Gap }) {
  const outlook = useOutlook();
  const offline = useOffline();
  const { trip, cause } = gap;
  return (
    <ListRow
      leading={<CoverThumb trip={trip} />}
      title={trip.title}
      detail={gapText(gap, outlook)}
      detailInk="caution"
      onPress={() => goToTrip(trip)}
      trailing={
        ownsTrip(trip) &&
        cause.kind === "budget" && (
          <Button
            kind="link"
            label={t("fund.troubles.addAsCost")}
            disabled={offline}
            onPress={() =>
              router.push({
                pathname: "/edit-cost",
                params: { tripId: trip.id, budgetOf: cause.stay.id },
              })
            }
            style={{ marginStart: SPACE.md, maxWidth: "27%" }}
          />
        )
      }
    />
  );
}
