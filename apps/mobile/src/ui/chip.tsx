import type { ReactNode } from "react";

import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";
import { defineStyles } from "./theme";
import { RADIUS, SPACE, TOUCH_TARGET } from "./tokens";

interface Props extends TappableProps {
  label: string;
  checked: boolean;
  /** An avatar or an icon. */
  leading?: ReactNode;
}

export function Chip({ label, checked, leading, role = "checkbox", ...props }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      {...props}
      style={[styles.chip, checked && styles.checked, leading ? styles.withLeading : null]}
    >
      {leading}
      <Text variant="label" ink={checked ? "onPrimary" : "text"} numberOfLines={1}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = defineStyles((colors) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  withLeading: { paddingStart: SPACE.sm },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
