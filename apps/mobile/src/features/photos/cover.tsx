import type { TripCover } from "@leeway/core";
import { Image, type ImageStyle } from "expo-image";
import { useState } from "react";
import type { StyleProp } from "react-native";

import { photoAddress } from "@/data/photos";
import { useOffline } from "@/store/hooks";
import { useColors } from "@/ui/theme";
import { RADIUS } from "@/ui/tokens";

import { STOCK_PHOTOS, stockKeyOf } from "./covers";

/** A trip's photo. Its built-in cover stands in for one that can't be fetched. */
export function Cover({ trip, style }: { trip: TripCover; style: StyleProp<ImageStyle> }) {
  const { fill } = useColors();
  // The connection is part of an attempt, so the photo is tried again when it returns.
  const attempt = `${trip.photoUrl} ${useOffline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const uri = failedAttempt !== attempt && trip.photoUrl && photoAddress(trip.id, trip.photoUrl);
  return (
    <Image
      accessibilityLabel=""
      accessible={false}
      source={uri ? { uri } : STOCK_PHOTOS[stockKeyOf(trip)]}
      onError={() => setFailedAttempt(attempt)}
      style={[{ backgroundColor: fill }, style]}
    />
  );
}

/** For the `leading` of a list row. */
export function CoverThumb({ trip }: { trip: TripCover }) {
  return <Cover trip={trip} style={{ width: 40, height: 40, borderRadius: RADIUS.md }} />;
}
