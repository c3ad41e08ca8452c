import { AccessibilityInfo, View } from "react-native";

import { Appear } from "./appear";
import { createSlot, useSlot } from "./single-slot";
import { Tappable } from "./tappable";
import { Text } from "./text";
import { defineStyles } from "./theme";
import { RADIUS, SPACE, TOUCH_TARGET } from "./tokens";

interface SnackAction {
  label: string;
  onPress: () => void;
}

const slot = createSlot<{ message: string; actions: SnackAction[] }>();
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideSnack() {
  clearTimeout(timer);
  slot.put(null);
}

/** Says briefly what just happened, with any second thoughts that it offers, such as Undo. */
export function showSnack(message: string, ...actions: SnackAction[]) {
  clearTimeout(timer);
  timer = setTimeout(hideSnack, actions.length > 0 ? 10_000 : 5_000);
  slot.put({ message, actions });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Drawn by whichever page or sheet is in front, since native sheets cover the root view. */
export function Snackbar({ bottom }: { bottom: number }) {
  const styles = useStyles();
  const snack = useSlot(slot);
  return (
    <View role="status" style={[styles.anchor, { bottom: bottom + SPACE.md }]}>
      {snack && (
        <Appear style={styles.bar}>
          <Text ink="onPrimary" style={styles.message}>
            {snack.message}
          </Text>
          <View style={styles.actions}>
            {snack.actions.map(({ label, onPress }) => (
              <Tappable
                key={label}
                onPress={() => {
                  hideSnack();
                  onPress();
                }}
                style={styles.action}
              >
                <Text variant="strong" ink="onPrimary" style={styles.actionLabel}>
                  {label}
                </Text>
              </Tappable>
            ))}
          </View>
        </Appear>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  anchor: { position: "absolute", left: SPACE.lg, right: SPACE.lg },
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primary,
  },
  message: { flexGrow: 1, fontSize: 14, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
  actions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, justifyContent: "flex-end" },
  action: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: SPACE.sm },
  actionLabel: { fontSize: 14, textDecorationLine: "underline" },
}));
