import type { TripOutlook } from "@leeway/core";
import Trash from "lucide-react-native/icons/trash";

import { discardTrip } from "@/data/trips";
import { MembersSection } from "@/features/sharing/members-section";
import { ownsTrip } from "@/features/sharing/owns-trip";
import { WriteButton } from "@/features/sharing/write-button";
import { goBack } from "@/features/shell/go-back";
import { t } from "@/i18n/translate";
import { useToday } from "@/store/hooks";
import { Column } from "@/ui/layout";

import { askToDeleteTrip } from "../ask-to-delete";

export function TripFoot({ figures: { trip, status } }: { figures: TripOutlook }) {
  const today = useToday();
  const past = status === "past";

  return (
    <Column gap="xl">
      <Column>
        <MembersSection trip={trip} readOnly={past} />
      </Column>
      {/* A past trip has no Edit trip to be deleted from. */}
      {past && ownsTrip(trip) && (
        <WriteButton
          kind="danger"
          glyph={Trash}
          label={t("trips.delete.button")}
          askFirst={() => askToDeleteTrip(trip)}
          request={() => discardTrip(trip.id, today)}
          onDone={goBack}
        />
      )}
    </Column>
  );
}
