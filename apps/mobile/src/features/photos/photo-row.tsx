import type { Trip } from "@leeway/core";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { t } from "@/i18n/translate";
import { useOffline } from "@/store/hooks";
import { Field } from "@/ui/field";

import { CoverButton } from "./cover-button";

/** A form's labelled way into the photo sheet, which saves by itself. For the trip's owner. */
export function PhotoRow({ trip, disabled }: { trip: Trip; disabled: boolean }) {
  const offline = useOffline();
  return (
    <Field label={t("photos.photo")}>
      <CoverButton
        trip={trip}
        label={t("photos.change")}
        glyph={ChevronRight}
        disabled={offline || disabled}
        onPress={() => router.navigate({ pathname: "/edit-photo", params: { tripId: trip.id } })}
      />
    </Field>
  );
}
