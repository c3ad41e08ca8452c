import type { Trip } from "@leeway/core";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";

import { t } from "@/i18n/translate";
import { useOffline } from "@/store/hooks";
import { Field, useInputStyles } from "@/ui/field";
import { Icon } from "@/ui/icon";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { RADIUS, SPACE } from "@/ui/tokens";

import { Cover } from "./cover";

/** A form's labelled way into the photo sheet, which saves by itself. For the trip's owner. */
export function PhotoRow({ trip }: { trip: Trip }) {
  const { box } = useInputStyles();
  const offline = useOffline();
  return (
    <Field label={t("photos.photo")}>
      <Tappable
        disabled={offline}
        onPress={() => router.navigate({ pathname: "/edit-photo", params: { tripId: trip.id } })}
        style={[box, styles.row]}
      >
        <Cover trip={trip} style={styles.cover} />
        <Text variant="label" style={styles.words}>
          {t("photos.change")}
        </Text>
        <Icon glyph={ChevronRight} size={18} ink="muted" />
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.md, paddingVertical: SPACE.sm, paddingLeft: SPACE.sm },
  cover: { width: 72, height: 48, borderRadius: RADIUS.sm },
  words: { flexGrow: 1 },
});
