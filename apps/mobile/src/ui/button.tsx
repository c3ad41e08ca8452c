import { ActivityIndicator } from "react-native";

import { type Glyph, Icon } from "./icon";
import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";
import { defineStyles, type Ink, useColors } from "./theme";
import { RADIUS, SPACE, TOUCH_TARGET } from "./tokens";

const INKS = {
  primary: "onPrimary",
  outline: "text",
  dashed: "text",
  danger: "danger",
  link: "link",
} as const satisfies Record<string, Ink>;

interface Props extends TappableProps {
  label: string;
  /** One primary a screen. Dashed means "add here". */
  kind?: keyof typeof INKS;
  glyph?: Glyph;
  /** Shows a spinner. It stays pressable unless also disabled. */
  busy?: boolean;
  grow?: boolean;
}

export function Button({ label, kind = "primary", glyph, busy, grow, style, ...props }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[kind];
  return (
    <Tappable
      aria-busy={busy}
      {...props}
      style={[styles.button, styles[kind], grow && styles.grow, busy && styles.busy, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} size={18} ink={ink} />
      )}
      <Text variant="label" ink={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  label: { fontSize: 14 },
  grow: { flexGrow: 1 },
  busy: { opacity: 1 },
  primary: { backgroundColor: colors.primary, paddingHorizontal: SPACE.lg },
  outline: { borderWidth: 1, borderColor: colors.outline },
  dashed: { borderWidth: 1, borderColor: colors.outline, borderStyle: "dashed" },
  danger: { borderWidth: 1, borderColor: `${colors.danger}66` },
  link: { paddingHorizontal: 0 },
}));
