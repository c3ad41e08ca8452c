import type { TripCover } from "@leeway/core";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "@/features/photos/cover";
import { Column } from "@/ui/layout";
import { Text } from "@/ui/text";
import { defineStyles } from "@/ui/theme";
import { ON_PHOTO, RADIUS, SPACE } from "@/ui/tokens";

interface Props {
  trip: TripCover;
  /** A few words on the photo, such as "In 37 days". */
  tag: string;
  children: ReactNode;
}

export function PhotoCard({ trip, tag, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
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
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.border, borderRadius: RADIUS.lg, overflow: "hidden" },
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
