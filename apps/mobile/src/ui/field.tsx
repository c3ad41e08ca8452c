import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { Text } from "./text";
import { defineStyles, useColors } from "./theme";
import { FONT_FAMILY, RADIUS, SPACE, TOUCH_TARGET } from "./tokens";
import { useAnnouncement } from "./use-announcement";

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shares a `FieldRow` equally with its neighbours. */
  grow?: boolean;
}

/** A visible label above a control, and its error or hint below. */
export function Field(props: FieldProps & { error?: string; children: ReactNode }) {
  const styles = useInputStyles();
  const note = props.error ?? props.hint;
  useAnnouncement(props.error && `${props.label}: ${props.error}`);
  return (
    <View style={[styles.field, props.grow && styles.grow]}>
      <Text variant="caption" style={styles.label}>
        {props.label}
      </Text>
      {props.children}
      {note ? (
        <Text
          variant="caption"
          ink={props.error ? "danger" : "muted"}
          role={props.error ? "alert" : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** Fields side by side, which stack where they don't fit. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <View style={useInputStyles().row}>{children}</View>;
}

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  prefix?: string;
  suffix?: string;
}

export function Input({ invalid, prefix, suffix, onFocus, onBlur, style, ...props }: InputProps) {
  const styles = useInputStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const affix = (text?: string) =>
    text ? (
      <Text ink="muted" style={styles.affix}>
        {text}
      </Text>
    ) : null;
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {affix(prefix)}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        {...props}
        // Left on, Android selects everything at its next layout, and a digit replaces the rest.
        selectTextOnFocus={props.selectTextOnFocus && !focused}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.value, styles.input, style]}
      />
      {affix(suffix)}
    </View>
  );
}

/** Shared by every control that looks like a text box. */
export const useInputStyles = defineStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: SPACE.md },
  field: { gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
  label: { fontWeight: "500" },
  box: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.lg,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  affix: { flexShrink: 0 },
  // Below 16 points, Safari zooms the page when the field takes focus.
  value: { flex: 1, fontSize: 16, fontFamily: FONT_FAMILY, color: colors.text },
  input: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
