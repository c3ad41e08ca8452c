import type { TripFunding } from "@leeway/core";
import { useState } from "react";
import { View } from "react-native";

import { Cover } from "@/features/photos/cover";
import { spanText } from "@/i18n/dates";
import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { defineStyles, useColors } from "@/ui/theme";
import { RADIUS, TOUCH_TARGET } from "@/ui/tokens";

import { goToTrip } from "../go-to-trip";
import type { Marker } from "./marker-layout";
import { TripChooser } from "./trip-chooser";
import { faceOf, isShort, tripColour } from "./trip-colour";

export const RING_SIZE = 30;

/** Opens its trip, or lists the trips that share it. */
export function TripMarker({ marker }: { marker: Marker<TripFunding> }) {
  const styles = useStyles();
  const colors = useColors();
  const [choosing, setChoosing] = useState(false);
  const { items } = marker;
  const face = faceOf(marker);
  const shared = items.length > 1;
  const number = numberText(items.length);
  const starts = { start: items[0].judgedOn, end: items.at(-1)!.judgedOn };
  const label = shared
    ? t("fund.chart.cluster", { number, dates: spanText(starts) })
    : t(isShort(face) ? "fund.chart.openShort" : "fund.chart.open", { trip: face.trip.title });

  return (
    <>
      <Tappable
        aria-label={label}
        onPress={() => (shared ? setChoosing(true) : goToTrip(face.trip))}
        style={[styles.target, { left: marker.x - TOUCH_TARGET / 2 }]}
      >
        <View style={[styles.ring, { borderColor: tripColour(face, colors) }]}>
          <Cover trip={face.trip} style={styles.photo} />
        </View>
        {shared && (
          <View style={styles.count}>
            <Text variant="tag" ink="onPrimary" allowFontScaling={false} style={styles.number}>
              {number}
            </Text>
          </View>
        )}
      </Tappable>
      {choosing && <TripChooser title={label} trips={items} onClose={() => setChoosing(false)} />}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  target: {
    position: "absolute",
    top: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { width: RING_SIZE, height: RING_SIZE, borderWidth: 2, borderRadius: RADIUS.round },
  photo: { flex: 1, borderRadius: RADIUS.round },
  count: {
    position: "absolute",
    top: 0,
    right: 0,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
  number: { fontSize: 10 },
}));
