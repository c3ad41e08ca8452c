import { Image } from "expo-image";
import Check from "lucide-react-native/icons/check";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { t } from "@/i18n/translate";
import { Icon } from "@/ui/icon";
import { Tappable, type TappableProps } from "@/ui/tappable";
import { defineStyles } from "@/ui/theme";
import { ON_PHOTO, RADIUS, SPACE } from "@/ui/tokens";

import { STOCK_PHOTOS, type StockPhotoKey } from "./covers";

interface Props extends TappableProps {
  photo: StockPhotoKey;
  chosen: boolean;
  busy?: boolean;
}

/** One built-in photo to choose. Its `style` gives it a size. */
export function StockTile({ photo, chosen, busy, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={t(`photos.stock.${photo}`)}
      aria-checked={chosen}
      aria-busy={busy}
      {...props}
      style={[styles.tile, style]}
    >
      <Image
        accessibilityLabel=""
        accessible={false}
        source={STOCK_PHOTOS[photo]}
        style={StyleSheet.absoluteFill}
      />
      {busy ? (
        <ActivityIndicator aria-hidden color={ON_PHOTO.text} style={styles.spinner} />
      ) : (
        chosen && (
          <View style={styles.ring}>
            <View style={styles.check}>
              <Icon glyph={Check} size={12} ink="onPrimary" />
            </View>
          </View>
        )
      )}
    </Tappable>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: { overflow: "hidden", borderRadius: RADIUS.lg, backgroundColor: colors.fill },
  spinner: { flex: 1, backgroundColor: ON_PHOTO.shade },
  ring: {
    flex: 1,
    alignItems: "flex-end",
    padding: 2,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADIUS.lg,
  },
  check: { padding: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
