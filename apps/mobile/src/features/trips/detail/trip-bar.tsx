import type { TripOutlook } from "@leeway/core";
import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ImageGlyph from "lucide-react-native/icons/image";
import Pencil from "lucide-react-native/icons/pencil";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ownsTrip } from "@/features/sharing/owns-trip";
import { goBack } from "@/features/shell/go-back";
import { t } from "@/i18n/translate";
import { useOffline } from "@/store/hooks";
import { IconButton } from "@/ui/icon-button";
import { Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import { defineStyles } from "@/ui/theme";
import { SPACE } from "@/ui/tokens";

interface Props {
  figures: TripOutlook;
  /** Once the photo has scrolled away, the bar has an opaque background. */
  solid: boolean;
  /** True once the page heading has scrolled under the bar. */
  showsTitle: boolean;
}

export function TripBar({ figures: { trip, status }, solid, showsTitle }: Props) {
  const styles = useStyles();
  const offline = useOffline();
  const { top } = useSafeAreaInsets();
  const past = status === "past";
  const edit = () =>
    router.navigate({ pathname: past ? "/edit-photo" : "/edit-trip", params: { tripId: trip.id } });
  // The offline banner has cleared the status bar already.
  const paddingTop = SPACE.sm + (offline ? 0 : top);

  return (
    <Row gap="sm" style={[styles.bar, solid && styles.solid, { paddingTop }]}>
      <IconButton kind="onPhoto" glyph={ChevronLeft} label={t("common.back")} onPress={goBack} />
      <Text aria-hidden variant="heading" numberOfLines={1} style={styles.title}>
        {showsTitle ? trip.title : null}
      </Text>
      {(!past || ownsTrip(trip)) && (
        <IconButton
          kind="onPhoto"
          glyph={past ? ImageGlyph : Pencil}
          label={t(past ? "trips.detail.changePhoto" : "trips.detail.edit")}
          disabled={offline}
          onPress={edit}
        />
      )}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    position: "absolute",
    zIndex: 1,
    pointerEvents: "box-none",
    top: 0,
    width: "100%",
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  solid: {
    pointerEvents: "auto",
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1 },
}));
