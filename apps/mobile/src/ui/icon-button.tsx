import { type Glyph, Icon } from "./icon";
import { Tappable, type TappableProps } from "./tappable";
import { defineStyles } from "./theme";
import { RADIUS, TOUCH_TARGET } from "./tokens";

export const FLOATING_BUTTON_SIZE = 56;

interface Props extends TappableProps {
  glyph: Glyph;
  /** Read out in place of the icon. */
  label: string;
  kind?: "plain" | "onPhoto" | "floating";
}

export function IconButton({ glyph, label, kind = "plain", style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[
        styles.plain,
        styles[kind],
        kind === "floating" && props.disabled && styles.floatingDisabled,
        style,
      ]}
    >
      <Icon glyph={glyph} size={22} ink={kind === "floating" ? "onPrimary" : "text"} />
    </Tappable>
  );
}

const useStyles = defineStyles((colors) => ({
  plain: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
  onPhoto: { backgroundColor: `${colors.background}eb` },
  floating: {
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    backgroundColor: colors.primary,
    boxShadow: "0 4px 12px rgba(0,0,0,0.25)",
  },
  // Opaque, so that the content underneath does not show through.
  floatingDisabled: { opacity: 1, backgroundColor: colors.outline },
}));
