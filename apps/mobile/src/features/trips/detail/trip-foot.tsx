import type { TripOutlook } from "@leeway/core";
import Trash from "lucide-react-native/icons/trash";

import { discardTrip } from "@/data/trips";
import { useWrite } from "@/features/forms/use-write";
import { MembersSection } from "@/features/sharing/members-section";
import { ownsTrip } from "@/features/sharing/owns-trip";
import { goBack } from "@/features/shell/go-back";
import { t } from "@/i18n/translate";
import { useOffline, useToday } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";

import { askToDeleteTrip } from "../ask-to-delete";

export function TripFoot({ figures: { trip, status } }: { figures: TripOutlook }) {
  const today = useToday();
  const offline = useOffline();
  const { run, busy } = useWrite();
  const past = status === "past";

  async function discard() {
    if (await askToDeleteTrip(trip)) await run(() => discardTrip(trip.id, today), goBack);
  }

  return (
    <Column gap="xl">
      <Column>
        <MembersSection trip={trip} readOnly={past} />
      </Column>
      {/* A past trip has no Edit trip to be deleted from. */}
      {past && ownsTrip(trip) && (
        <Button
          kind="danger"
          glyph={Trash}
          label={t("trips.delete.button")}
          busy={busy}
          disabled={offline || busy}
          onPress={discard}
        />
      )}
    </Column>
  );
}
