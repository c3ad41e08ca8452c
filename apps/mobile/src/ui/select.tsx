import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Keyboard, ScrollView, View } from "react-native";

import { useInputStyles } from "./field";
import { Icon } from "./icon";
import { Row } from "./layout";
import { Overlay } from "./overlay";
import type { ChoiceProps, Option } from "./segmented";
import { SheetHeading } from "./sheet-heading";
import { Tappable } from "./tappable";
import { Text } from "./text";
import { defineStyles } from "./theme";
import { SPACE } from "./tokens";

export interface SelectProps<Value> extends ChoiceProps<Value> {
  /** A `detail` shows in the list, but not in the closed box. */
  options: readonly (Option<Value> & { detail?: string })[];
}

/** One choice out of many, made in a list that rises over the form. */
export function Select<Value>({ label, options, value, onChange }: SelectProps<Value>) {
  const input = useInputStyles();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Tappable
        aria-label={`${label}: ${shown}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={input.box}
      >
        <Text numberOfLines={1} style={styles.shown}>
          {shown}
        </Text>
        <Icon glyph={ChevronDown} size={16} ink="muted" />
      </Tappable>
      {open && (
        <Overlay label={label} onClose={close}>
          <SheetHeading title={label} onClose={close} />
          <ScrollView>
            <View role="radiogroup" aria-label={label} style={styles.list}>
              {options.map((option) => (
                <Tappable
                  key={String(option.value)}
                  role="radio"
                  aria-checked={option.value === value}
                  onPress={() => {
                    onChange(option.value);
                    close();
                  }}
                  style={styles.option}
                >
                  <Row grow wrap style={styles.optionText}>
                    <Text variant="label" style={styles.name}>
                      {option.label}
                    </Text>
                    {option.detail ? <Text ink="muted">{option.detail}</Text> : null}
                  </Row>
                  {option.value === value && <Icon glyph={Check} size={18} />}
                </Tappable>
              ))}
            </View>
          </ScrollView>
        </Overlay>
      )}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  shown: { flexGrow: 1, fontSize: 16 },
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  option: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  name: { minWidth: 44 },
  optionText: { columnGap: SPACE.sm, paddingVertical: SPACE.sm },
}));
