import { dateOf, type Day, dayOf, LIMITS } from "@leeway/core";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import CalendarGlyph from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";

import { dateText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { Button } from "@/ui/button";
import { useInputStyles } from "@/ui/field";
import { Icon } from "@/ui/icon";
import { Column } from "@/ui/layout";
import { Overlay } from "@/ui/overlay";
import { SheetHeading } from "@/ui/sheet-heading";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { deviceToday } from "./clock";

export interface DateInputProps {
  label: string;
  /** Empty until a date is chosen. */
  value: Day;
  onChange: (day: Day) => void;
  invalid?: boolean;
}

const pickerOn = (day: Day, onPick: (day: Day) => void) => ({
  mode: "date" as const,
  minimumDate: dateOf(LIMITS.firstDay),
  maximumDate: dateOf(LIMITS.lastDay),
  value: dateOf(day),
  onValueChange: (_event: unknown, date: Date) => onPick(dayOf(date)),
});

export function DateInput({ label, value, onChange, invalid }: DateInputProps) {
  const styles = useInputStyles();
  // iOS reports every day that its wheels pass, and fields that follow this one would move with each.
  const [draft, setDraft] = useState<Day | null>(null);
  const shown = value ? dateText(value) : t("forms.chooseDate");
  const current = value || deviceToday();

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === "android") DateTimePickerAndroid.open(pickerOn(current, onChange));
    else setDraft(current);
  }

  function confirm() {
    if (draft) onChange(draft);
    setDraft(null);
  }

  // A tapped day is kept however the panel closes. The day that it opened on takes Done.
  const close = () => (draft === current ? setDraft(null) : confirm());

  return (
    <>
      <Tappable
        aria-label={`${label}: ${shown}`}
        onPress={openPicker}
        style={[styles.box, invalid && styles.invalid]}
      >
        <Column grow>
          <Text ink={value ? "text" : "muted"}>{shown}</Text>
        </Column>
        <Icon glyph={CalendarGlyph} size={16} ink="muted" />
      </Tappable>
      {draft && (
        <Overlay label={label} onClose={close}>
          <SheetHeading title={label} onClose={close} />
          <DateTimePicker
            {...pickerOn(draft, setDraft)}
            display="inline"
            style={{ alignSelf: "center" }}
          />
          <Button label={t("common.done")} onPress={confirm} style={{ margin: SPACE.lg }} />
        </Overlay>
      )}
    </>
  );
}
