import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { type Ink, useColors } from "./theme";

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  ink?: Ink;
}

/** Decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ glyph: Drawing, size = 20, ink = "text" }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[ink]} />
    </View>
  );
}
