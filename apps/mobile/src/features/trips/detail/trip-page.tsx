import type { TripOutlook } from "@leeway/core";
import { router, useIsFocused } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useDeferredValue, useState } from "react";

import { ownsTrip } from "@/features/sharing/owns-trip";
import { Page } from "@/features/shell/page";
import { PageList, PageScroll } from "@/features/shell/page-list";
import { t } from "@/i18n/translate";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Column } from "@/ui/layout";
import { TOUCH_TARGET } from "@/ui/tokens";

import { CostRow, CostsHeading } from "../costs/cost-list";
import { StayRow, StaysHeading } from "../stay-list";
import { useRouteTrip } from "../use-route-trip";
import { TripBar } from "./trip-bar";
import { TripFoot } from "./trip-foot";
import { COVER_HEIGHT, TripOverview } from "./trip-overview";

export function TripPage() {
  const { figures, gone } = useRouteTrip();
  const focused = useIsFocused();
  // The user's own delete closes this page a moment after the trip goes, and needs no notice.
  const stranded = useDeferredValue(gone) && focused;
  return figures && !stranded ? <TripContent figures={figures} /> : <TripGone />;
}

function TripContent({ figures }: { figures: TripOutlook }) {
  const { trip, stays, status } = figures;
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
  const past = status === "past";
  const editable = !past && ownsTrip(trip);
  const rows = ["stays" as const, ...stays, "costs" as const, ...trip.costs];

  function renderRow({ item }: { item: (typeof rows)[number] }) {
    if (item === "stays") return <StaysHeading tripId={trip.id} editable={editable} />;
    if (item === "costs") return <CostsHeading trip={trip} editable={editable} />;
    if ("stay" in item) return <StayRow tripId={trip.id} editable={editable} figures={item} />;
    return <CostRow trip={trip} cost={item} readOnly={past} />;
  }

  return (
    <Page fullBleed>
      <Column grow>
        <TripBar figures={figures} solid={isCoverHidden} showsTitle={isHeadingHidden} />
        <PageList
          data={rows}
          initialNumToRender={8}
          keyExtractor={(row) =>
            typeof row === "string" ? row : "stay" in row ? row.stay.id : row.id
          }
          renderItem={renderRow}
          ListHeaderComponent={<TripOverview figures={figures} />}
          ListFooterComponent={<TripFoot figures={figures} />}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            setIsCoverHidden(contentOffset.y > COVER_HEIGHT / 2);
            setIsHeadingHidden(contentOffset.y > COVER_HEIGHT - TOUCH_TARGET);
          }}
        />
      </Column>
    </Page>
  );
}

function TripGone() {
  return (
    <Page>
      <PageScroll>
        <EmptyState
          level={1}
          glyph={MapPinOff}
          title={t("trips.gone.title")}
          message={t("trips.gone.message")}
        >
          <Button label={t("shell.goToTrips")} onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </PageScroll>
    </Page>
  );
}
