import type { ReactNode } from "react";
import { View } from "react-native";

import { type Glyph, Icon } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";
import { defineStyles } from "./theme";
import { RADIUS, SPACE } from "./tokens";

interface Props {
  glyph?: Glyph;
  /** Shown in place of an icon. */
  picture?: ReactNode;
  title: string;
  /** 1 when nothing else on the screen is a heading. */
  level?: 1 | 2;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ glyph, picture, title, level = 2, message, children }: Props) {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.frame}>
      {picture}
      {glyph && (
        <View style={styles.disc}>
          <Icon glyph={glyph} size={28} ink="muted" />
        </View>
      )}
      <Column gap="sm" style={styles.narrow}>
        <Text variant="title" align="center" level={level}>
          {title}
        </Text>
        <Text ink="muted" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={styles.narrow}>
        {children}
      </Column>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACE.xxl,
  },
  disc: { padding: 18, borderRadius: RADIUS.round, backgroundColor: colors.fill },
  narrow: { width: "100%", maxWidth: 300 },
}));
