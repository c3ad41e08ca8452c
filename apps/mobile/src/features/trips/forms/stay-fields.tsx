import { type Day, daysBetween, earlierOf, LIMITS, shiftDays } from "@leeway/core";
import { useState } from "react";
import { useFormContext, useFormState } from "react-hook-form";

import { DateField, TextField } from "@/features/forms/fields";
import { t } from "@/i18n/translate";
import { FieldRow } from "@/ui/field";

import { MoneyFields } from "./money-fields";
import { isWholeDate, type TypedStay } from "./stay-rules";

interface Props {
  placeLabel: string;
  /** How long the stay is to begin with. */
  nights: number;
  isNew: boolean;
}

export function StayFields({ placeLabel, nights, isNew }: Props) {
  const { control, getValues, setValue, trigger } = useFormContext<TypedStay>();
  const { isSubmitted } = useFormState({ control });
  const [length, setLength] = useState({ nights, chosen: !isNew });
  const recheckDates = () => isSubmitted && trigger(["start", "end"]);

  // A last day that the user chose moves only when the first day passes it.
  function moveEndWith(start: Day) {
    if (isWholeDate(start) && (!length.chosen || getValues("end") < start)) {
      const end = earlierOf(shiftDays(start, length.nights), LIMITS.lastDay);
      setValue("end", end, { shouldDirty: true });
    }
    void recheckDates();
  }

  function keepLength(end: Day) {
    const start = getValues("start");
    const measurable = isWholeDate(start) && isWholeDate(end) && start <= end;
    setLength({ nights: measurable ? daysBetween(start, end) : length.nights, chosen: true });
    void recheckDates();
  }

  return (
    <>
      <TextField
        control={control}
        name="place"
        label={placeLabel}
        placeholder={t("trips.form.whereExample")}
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <FieldRow>
        <DateField
          grow
          control={control}
          name="start"
          label={t("trips.stays.start")}
          onEdit={moveEndWith}
        />
        <DateField
          grow
          control={control}
          name="end"
          label={t("trips.stays.end")}
          onEdit={keepLength}
        />
      </FieldRow>
      <MoneyFields label={t("trips.stays.budget")} hint={t("trips.stays.budgetHint")} />
    </>
  );
}
