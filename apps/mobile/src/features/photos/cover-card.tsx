import type { TripCover } from "@leeway/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Column } from "@/ui/layout";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { defineStyles } from "@/ui/theme";
import { ON_PHOTO, RADIUS, SPACE } from "@/ui/tokens";

import { Cover } from "./cover";

interface Props {
  trip: TripCover;
  /** A few words in the photo's corner, such as "In 37 days". */
  tag: string;
  /** For someone else's trip, which a tap can't open. */
  closed?: boolean;
  children: ReactNode;
}

/** A trip's photo over a few lines about it. A tap opens the trip. */
export function CoverCard({ trip, tag, closed, children }: Props) {
  const styles = useStyles();
  const face = (
    <>
      <Cover trip={trip} style={styles.cover} />
      <Column gap="xs" style={styles.words}>
        {children}
      </Column>
      {/* Last, so that a screen reader starts with the title. */}
      <View style={styles.tag}>
        <Text variant="tag" style={styles.tagText}>
          {tag}
        </Text>
      </View>
    </>
  );
  return closed ? (
    <View accessible role="article" style={styles.card}>
      {face}
    </View>
  ) : (
    <Tappable onPress={() => router.navigate(`/trip/${trip.id}`)} style={styles.card}>
      {face}
    </Tappable>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    marginBottom: SPACE.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    overflow: "hidden",
  },
  cover: { width: "100%", aspectRatio: 2.7 },
  words: { padding: SPACE.md },
  tag: {
    position: "absolute",
    top: 10,
    start: 10,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: ON_PHOTO.shade,
  },
  tagText: { color: ON_PHOTO.text },
}));
