import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { Icon } from "./icon";
import { Tappable, type TappableProps } from "./tappable";
import { defineStyles } from "./theme";
import { RADIUS, TOUCH_TARGET } from "./tokens";

const RING = 20;

interface Props extends TappableProps {
  label: string;
  checked: boolean;
}

/** A round checkbox for the start of a row. Its ring lines up with the icons of other rows. */
export function Tick({ label, checked, ...props }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      {...props}
      style={styles.target}
    >
      <View style={[styles.ring, checked && styles.checked]}>
        {checked && <Icon glyph={Check} size={14} ink="onPrimary" />}
      </View>
    </Tappable>
  );
}

const useStyles = defineStyles((colors) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginStart: (RING - TOUCH_TARGET) / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: {
    width: RING,
    height: RING,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.muted,
    alignItems: "center",
    justifyContent: "center",
  },
  checked: { borderColor: colors.good, backgroundColor: colors.good },
}));
