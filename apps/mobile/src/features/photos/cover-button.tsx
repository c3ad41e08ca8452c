import type { TripCover } from "@leeway/core";
import { StyleSheet } from "react-native";

import { useInputStyles } from "@/ui/field";
import { type Glyph, Icon } from "@/ui/icon";
import { Column } from "@/ui/layout";
import { Tappable, type TappableProps } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { RADIUS, SPACE } from "@/ui/tokens";

import { Cover } from "./cover";

interface Props extends TappableProps {
  trip: TripCover;
  label: string;
  detail?: string;
  /** The trailing icon. */
  glyph: Glyph;
}

/** A form button with a thumbnail of the trip's photo. */
export function CoverButton({ trip, label, detail, glyph, ...props }: Props) {
  const { box } = useInputStyles();
  return (
    <Tappable {...props} style={[box, styles.button]}>
      <Cover trip={trip} style={styles.thumbnail} />
      <Column grow>
        <Text variant="label">{label}</Text>
        {detail ? (
          <Text variant="caption" ink="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Icon glyph={glyph} size={18} ink="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { gap: SPACE.md, paddingVertical: SPACE.sm, paddingLeft: SPACE.sm },
  thumbnail: { width: 64, height: 48, borderRadius: RADIUS.sm },
});
