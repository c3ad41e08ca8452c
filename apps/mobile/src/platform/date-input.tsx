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

const BOUNDS = { minimumDate: dateOf(LIMITS.firstDay), maximumDate: dateOf(LIMITS.lastDay) };

export function DateInput({ label, value, onChange, invalid }: DateInputProps) {
  const styles = useInputStyles();
  const [open, setOpen] = useState(false);
  const shown = value ? dateText(value) : t("forms.chooseDate");
  const current = value || deviceToday();
  const picker = {
    ...BOUNDS,
    value: dateOf(current),
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === "android") DateTimePickerAndroid.open({ ...picker, mode: "date" });
    else setOpen(true);
  }

  // iOS reports no change when the day that it opened on is the one wanted.
  function confirm() {
    onChange(current);
    setOpen(false);
  }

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
      {open && (
        <Overlay label={label} onClose={() => setOpen(false)}>
          <SheetHeading title={label} onClose={() => setOpen(false)} />
          <DateTimePicker
            {...picker}
            mode="date"
            display="inline"
            style={{ alignSelf: "center" }}
          />
          <Button label={t("common.done")} onPress={confirm} style={{ margin: SPACE.lg }} />
        </Overlay>
      )}
    </>
  );
}
