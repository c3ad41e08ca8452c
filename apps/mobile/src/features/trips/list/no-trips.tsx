import { Image } from "expo-image";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";

import { STOCK_PHOTOS } from "@/features/photos/covers";
import { t } from "@/i18n/translate";
import { useOffline } from "@/store/hooks";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Row } from "@/ui/layout";
import { defineStyles } from "@/ui/theme";
import { SPACE } from "@/ui/tokens";

export function NoTrips({ hasTravelled }: { hasTravelled: boolean }) {
  const styles = useStyles();
  const offline = useOffline();
  return (
    <EmptyState
      title={t(hasTravelled ? "trips.empty.next" : "trips.empty.title")}
      message={t("trips.empty.message")}
      picture={
        <Row aria-hidden style={styles.fan}>
          <Image
            accessibilityLabel=""
            source={STOCK_PHOTOS["ski-slope"]}
            style={[styles.print, styles.left]}
          />
          <Image
            accessibilityLabel=""
            source={STOCK_PHOTOS["tropical-beach"]}
            style={[styles.print, styles.middle]}
          />
          <Image
            accessibilityLabel=""
            source={STOCK_PHOTOS["roman-colosseum"]}
            style={[styles.print, styles.right]}
          />
        </Row>
      }
    >
      <Button
        glyph={Plus}
        label={t("trips.plan")}
        disabled={offline}
        onPress={() => router.navigate("/new-trip")}
      />
    </EmptyState>
  );
}

const useStyles = defineStyles((colors) => ({
  fan: { marginBottom: SPACE.sm },
  print: {
    width: 104,
    height: 136,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: colors.background,
  },
  left: { transform: [{ rotate: "-9deg" }, { translateY: 8 }] },
  middle: { zIndex: 1, width: 128, height: 168, marginHorizontal: -SPACE.xxl },
  right: { transform: [{ rotate: "9deg" }, { translateY: 8 }] },
}));
