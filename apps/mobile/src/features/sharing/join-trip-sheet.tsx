import { statusOn } from "@leeway/core";
import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Lock from "lucide-react-native/icons/lock";
import SearchX from "lucide-react-native/icons/search-x";
import Wallet from "lucide-react-native/icons/wallet";
import { useEffect } from "react";

import { type InvitedTrip, joinTrip, previewInvite } from "@/data/sharing";
import { Cover } from "@/features/photos/cover";
import { Sheet } from "@/features/shell/sheet";
import { spanText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { useToday } from "@/store/hooks";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Column } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { showSnack } from "@/ui/snackbar";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/tokens";

import { Consent } from "./consent";
import { Lookup, Waiting } from "./lookup";
import { useLinkParams } from "./use-link-params";

const TERMS = [
  { glyph: Wallet, title: t("sharing.join.costs.title"), text: t("sharing.join.costs.text") },
  { glyph: CalendarDays, title: t("sharing.join.leave.title"), text: t("sharing.join.leave.text") },
  { glyph: Lock, title: t("sharing.join.privacy.title"), text: t("sharing.join.privacy.text") },
];

const goToTrip = (tripId: string) => router.replace(`/trip/${tripId}`);

export function JoinTripSheet() {
  const { code, by } = useLinkParams();
  return (
    <Sheet title={t("sharing.enter.title")}>
      {code ? (
        <Lookup key={code} secret={code} preview={previewInvite} notFound={<CodeNotFound />}>
          {(trip) =>
            trip.alreadyMember ? (
              <OnToTrip tripId={trip.id} />
            ) : (
              <Offer trip={trip} accept={() => joinTrip(code, by)} />
            )
          }
        </Lookup>
      ) : (
        <CodeNotFound />
      )}
    </Sheet>
  );
}

function Offer({ trip, accept }: { trip: InvitedTrip; accept: () => Promise<unknown> }) {
  const over = statusOn(trip, useToday()) === "past";
  return (
    <>
      <Cover trip={trip} style={{ aspectRatio: 2.4, borderRadius: RADIUS.lg }} />
      <Column gap="xs">
        <Text variant="title" level={3}>
          {trip.title}
        </Text>
        <Text ink="muted">{spanText(trip)}</Text>
      </Column>
      {over && (
        <Notice tone="caution" title={t("sharing.join.over")} message={t("sharing.join.overWhy")} />
      )}
      <Consent
        terms={TERMS}
        label={t("sharing.join.confirm")}
        accept={accept}
        onAccepted={() => {
          goToTrip(trip.id);
          showSnack(t("sharing.join.done", { title: trip.title }));
        }}
      />
    </>
  );
}

function OnToTrip({ tripId }: { tripId: string }) {
  useEffect(() => goToTrip(tripId), [tripId]);
  return <Waiting />;
}

function CodeNotFound() {
  return (
    <EmptyState
      glyph={SearchX}
      title={t("failures.code_not_found")}
      message={t("sharing.join.notFound")}
    >
      <Button label={t("sharing.join.another")} onPress={() => router.replace("/enter-code")} />
    </EmptyState>
  );
}
