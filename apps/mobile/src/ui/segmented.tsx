import type { Ref } from "react";
import { View } from "react-native";

import { Tappable } from "./tappable";
import { Text } from "./text";
import { defineStyles } from "./theme";
import { RADIUS, SPACE, TOUCH_TARGET } from "./tokens";

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface Props<Value> extends ChoiceProps<Value> {
  /** It switches between views, rather than answering a question. */
  tabs?: boolean;
  /** Gets the chosen segment. */
  chosenRef?: Ref<View>;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  tabs,
  chosenRef,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role={tabs ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            ref={chosen ? chosenRef : undefined}
            role={tabs ? "tab" : "radio"}
            {...(tabs ? { "aria-selected": chosen } : { "aria-checked": chosen })}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <Text
                variant={chosen ? "strong" : "label"}
                ink={chosen ? "text" : "muted"}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { flexDirection: "row", backgroundColor: colors.fill, borderRadius: RADIUS.lg },
  segment: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  face: { flexGrow: 1, justifyContent: "center", padding: SPACE.xs, borderRadius: RADIUS.md },
  chosen: { backgroundColor: colors.thumb, boxShadow: "0 1px 3px rgba(0,0,0,0.14)" },
}));
