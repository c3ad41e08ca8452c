import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { t } from "@/i18n/translate";
import { Field } from "@/ui/field";
import { Row } from "@/ui/layout";
import { SPACE } from "@/ui/tokens";

import { STOCK_PHOTO_KEYS, type StockPhotoKey } from "./covers";
import { StockTile } from "./stock-tile";

interface Props {
  value: StockPhotoKey;
  onChange: (photo: StockPhotoKey) => void;
}

/** The built-in photos on one labelled line, which scrolls out to the edges of its sheet. */
export function StockStrip({ value, onChange }: Props) {
  // The photo that it opens with comes first, so that it is in view.
  const [photos] = useState(() => [...new Set([value, ...STOCK_PHOTO_KEYS])]);
  return (
    <Field label={t("photos.photo")}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
      >
        <Row role="radiogroup" aria-label={t("photos.photo")} gap="sm" style={styles.photos}>
          {photos.map((photo) => (
            <StockTile
              key={photo}
              photo={photo}
              chosen={photo === value}
              onPress={() => onChange(photo)}
              style={styles.tile}
            />
          ))}
        </Row>
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.lg },
  photos: { paddingHorizontal: SPACE.lg },
  tile: { width: 76, height: 56 },
});
