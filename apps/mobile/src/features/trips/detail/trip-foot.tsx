import type { Trip, TripOutlook } from "@leeway/core";
import Trash from "lucide-react-native/icons/trash";

import { switchInvite } from "@/data/sharing";
import { discardTrip } from "@/data/trips";
import { useCloseScreen } from "@/features/forms/use-close-screen";
import { LeaveTripButton } from "@/features/sharing/leave-trip-button";
import { MembersSection } from "@/features/sharing/members-section";
import { ownsTrip } from "@/features/sharing/owns-trip";
import { WriteButton } from "@/features/sharing/write-button";
import { t } from "@/i18n/translate";
import { useToday } from "@/store/hooks";
import { Column, Row } from "@/ui/layout";
import { showSnack } from "@/ui/snackbar";

import { askToDeleteTrip } from "../ask-to-delete";

export function TripFoot({ figures: { trip, status } }: { figures: TripOutlook }) {
  const past = status === "past";
  return (
    <Column gap="lg">
      <MembersSection trip={trip} readOnly={past} />
      {past && (
        <Row spread wrap gap="sm">
          {ownsTrip(trip) ? <PastTripOwnerActions trip={trip} /> : <LeaveTripButton trip={trip} />}
        </Row>
      )}
    </Column>
  );
}

/** A past trip has no Edit trip or Invite sheet to hold these actions. */
function PastTripOwnerActions({ trip }: { trip: Trip }) {
  const today = useToday();
  const closeScreen = useCloseScreen();
  return (
    <>
      <WriteButton
        kind="danger"
        glyph={Trash}
        label={t("trips.delete.button")}
        askFirst={() => askToDeleteTrip(trip)}
        request={() => discardTrip(trip.id, today)}
        onDone={closeScreen}
      />
      {trip.inviteActive && (
        <WriteButton
          kind="link"
          label={t("sharing.invite.switchOffInvite")}
          request={() => switchInvite(trip, false)}
          onDone={() => showSnack(t("sharing.invite.off"))}
        />
      )}
    </>
  );
}
