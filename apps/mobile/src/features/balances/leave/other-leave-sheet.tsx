import { type Day, type LeaveEntry, LIMITS } from "@leeway/core";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { deleteOtherLeave, saveOtherLeave } from "@/data/leave";
import { ClosedSheet } from "@/features/forms/closed-sheet";
import { askIfSure } from "@/features/forms/ask-if-sure";
import { ChoiceField, DateField, DaysField, TextField } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { dateRule, daysRule, textRule } from "@/features/forms/rules";
import { useEditor } from "@/features/forms/use-editor";
import { dateText } from "@/i18n/dates";
import { daysText, typedDays } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook, usePlan } from "@/store/hooks";
import { FieldRow } from "@/ui/field";

const DIRECTIONS = [
  { value: false, label: t("leave.other.taken") },
  { value: true, label: t("leave.other.gained") },
];

const usualLabel = (gained: boolean) =>
  t(gained ? "leave.other.gainedLabel" : "leave.other.takenLabel");

export function OtherLeaveSheet() {
  const { entryId, date } = useLocalSearchParams<{ entryId?: string; date?: string }>();
  const { entries } = usePlan().leave;
  // Kept from when the sheet opened, so that the form outlasts its own delete.
  const [entry] = useState(() => entries.find(({ id }) => id === entryId));
  const defaultDate = dateRule().safeParse(date).data;
  if (entry || !entryId) return <OtherLeaveForm entry={entry} defaultDate={defaultDate} />;
  return <ClosedSheet title={t("leave.other.title")} reason={t("leave.other.gone")} />;
}

function OtherLeaveForm({ entry, defaultDate }: { entry?: LeaveEntry; defaultDate?: Day }) {
  const { today, leave } = useOutlook();
  const { start } = leave.thisYear;
  const [newId] = useState(randomUUID);
  const editor = useEditor({
    defaults: {
      gained: entry ? entry.days > 0 : false,
      days: typedDays(Math.abs(entry?.days ?? 1)),
      date: entry?.date ?? defaultDate ?? today,
      label: entry?.label ?? "",
    },
    schema: () =>
      z.object({
        gained: z.boolean(),
        days: daysRule().check(z.refine((days) => days > 0, t("leave.other.zero"))),
        // Earlier years are not shown, so an entry there could never be found again.
        date: dateRule(
          (day) => day < start && t("leave.other.tooEarly", { date: dateText(start) }),
        ),
        label: textRule(LIMITS.labelLength),
      }),
    save: ({ gained, days, date, label }) =>
      saveOtherLeave({
        id: entry?.id ?? newId,
        date,
        days: gained ? days : -days,
        label: label || usualLabel(gained),
      }),
  });
  const { control } = editor;
  const gained = useWatch({ control, name: "gained" });
  const remove = entry && {
    onPress: async () => {
      if (await askToDelete(entry)) await editor.finishWith(() => deleteOtherLeave(entry.id));
    },
  };

  return (
    <FormSheet
      title={t(entry ? "leave.other.title" : "leave.other.add")}
      editor={editor}
      remove={remove}
    >
      <ChoiceField
        segmented
        control={control}
        name="gained"
        label={t("leave.other.kind")}
        options={DIRECTIONS}
      />
      <FieldRow>
        <DaysField grow control={control} name="days" label={t("leave.other.days")} />
        <DateField grow control={control} name="date" label={t("leave.other.date")} />
      </FieldRow>
      <TextField
        control={control}
        name="label"
        label={t("leave.other.label")}
        placeholder={usualLabel(gained)}
        onSubmitEditing={editor.submit}
      />
    </FormSheet>
  );
}

const askToDelete = ({ label, days }: LeaveEntry) =>
  askIfSure(
    t("leave.other.removeTitle", { label }),
    t(days > 0 ? "leave.other.removeGained" : "leave.other.removeTaken", {
      days: daysText(Math.abs(days)),
    }),
    t("common.delete"),
  );
