import type { Trip } from "@leeway/core";
import { useLocalSearchParams } from "expo-router";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { StyleSheet } from "react-native";

import { ownsTrip } from "@/features/sharing/owns-trip";
import { Sheet } from "@/features/shell/sheet";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Field } from "@/ui/field";
import { Column, Row } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/tokens";

import { Cover } from "./cover";
import { STOCK_PHOTO_KEYS, stockKeyOf } from "./covers";
import { PhotoNotice } from "./photo-notice";
import { StockTile } from "./stock-tile";
import { usePhotoChange } from "./use-photo-change";

export function PhotoSheet() {
  const { tripId = "" } = useLocalSearchParams<{ tripId?: string }>();
  const trip = useOutlook().tripById.get(tripId)?.trip;
  return (
    <Sheet title={t("photos.title")}>
      {trip && ownsTrip(trip) ? (
        <PhotoChoices trip={trip} />
      ) : (
        <Notice tone="neutral" title={t(trip ? "failures.not_owner" : "failures.trip_not_found")} />
      )}
    </Sheet>
  );
}

function PhotoChoices({ trip }: { trip: Trip }) {
  const { pending, problem, chooseFromLibrary, chooseStock } = usePhotoChange(trip.id);
  const blocked = useOffline() || pending !== null;
  const current = trip.photoUrl ? null : stockKeyOf(trip);
  return (
    <>
      <Cover trip={trip} style={styles.cover} />
      <Column gap="sm">
        <Button
          label={t("photos.library")}
          glyph={ImagePlus}
          busy={pending === "library"}
          disabled={blocked}
          onPress={chooseFromLibrary}
        />
        <Text variant="caption" ink="muted">
          {t("photos.privacy")}
        </Text>
      </Column>
      <PhotoNotice problem={problem} />
      <Field label={t("photos.builtIn")}>
        <Row role="radiogroup" aria-label={t("photos.builtIn")} gap="sm" wrap>
          {STOCK_PHOTO_KEYS.map((photo) => (
            <StockTile
              key={photo}
              photo={photo}
              chosen={photo === current}
              busy={photo === pending}
              disabled={blocked}
              onPress={() => chooseStock(photo)}
              style={[styles.tile, photo === pending && styles.pending]}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 2.4, borderRadius: RADIUS.lg },
  tile: { flexGrow: 1, flexBasis: "30%", height: 72 },
  pending: { opacity: 1 },
});
