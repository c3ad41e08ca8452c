import type { FundForecast, Gap, Shortfall } from "@leeway/core";
import { router } from "expo-router";

import { CoverThumb } from "@/features/photos/cover";
import { ownsTrip } from "@/features/sharing/owns-trip";
import { gapText } from "@/features/trips/verdict";
import { dateText } from "@/i18n/dates";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";
import { ListRow } from "@/ui/list-row";
import { SectionHeading } from "@/ui/section-heading";
import { SPACE } from "@/ui/tokens";

import { goToTrip } from "../go-to-trip";
import { FirstFew } from "../first-few";

export function Troubles({ forecast: { shortfalls, gaps } }: { forecast: FundForecast }) {
  return (
    <>
      {shortfalls.length > 0 && <SectionHeading title={t("fund.troubles.shortfalls")} />}
      <FirstFew items={shortfalls} first={3}>
        {(shortfall) => <ShortfallRow key={shortfall.trip.id} {...shortfall} />}
      </FirstFew>
      {gaps.length > 0 && <SectionHeading title={t("fund.troubles.gaps")} />}
      <FirstFew items={gaps} first={3}>
        {(gap) => <GapRow key={gap.trip.id} gap={gap} />}
      </FirstFew>
    </>
  );
}

function ShortfallRow({ trip, amount, date, backAboveZero }: Shortfall) {
  const { currency, today, fund } = useOutlook();
  // There is no fix while a rate is missing, and then no telling whether it recovers.
  const neverRecovers = fund.fix ? t("fund.troubles.staysBelowZero") : undefined;
  return (
    <ListRow
      leading={<CoverThumb trip={trip} />}
      title={trip.title}
      detail={
        date === today
          ? t("fund.troubles.underWay")
          : t("fund.troubles.starts", { date: dateText(date, today) })
      }
      value={moneyText(-amount, currency)}
      valueInk="danger"
      valueDetail={
        backAboveZero
          ? t("fund.troubles.backAboveZero", { date: dateText(backAboveZero, today) })
          : neverRecovers
      }
      onPress={() => goToTrip(trip)}
    />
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
