import { LIMITS, weekdaysIn } from "@leeway/core";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { planTrip } from "@/data/trips";
import { TextField } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { textRule } from "@/features/forms/rules";
import { useEditor } from "@/features/forms/use-editor";
import { stockKeyOf, type StockPhotoKey } from "@/features/photos/covers";
import { StockStrip } from "@/features/photos/stock-strip";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";

import { confirmDates } from "./confirm-dates";
import { LeaveField, leaveRules, typedLeave } from "./leave-field";
import { StayFields } from "./stay-fields";
import { isWholeDate, stayArguments, stayRules } from "./stay-rules";

const USUAL_NIGHTS = 7;

/** A place may be longer than a title. */
const titleFrom = (place: string) => [...place].slice(0, LIMITS.titleLength).join("");

export function NewTripSheet() {
  const { currency, today } = useOutlook();
  const [tripId] = useState(randomUUID);
  const [stayId] = useState(randomUUID);
  const [chosenCover, setChosenCover] = useState<StockPhotoKey>();

  const editor = useEditor({
    defaults: {
      place: "",
      start: "",
      end: "",
      amount: "",
      currency,
      title: "",
      ...typedLeave(null),
    },
    schema: (typed) =>
      z.object({ ...stayRules(typed), ...leaveRules(typed), title: textRule(LIMITS.titleLength) }),
    askFirst: async (values) => ((await confirmDates([values], today)) ? values : null),
    save: (values) =>
      planTrip({
        ...stayArguments(values),
        trip_id: tripId,
        stay_id: stayId,
        title: values.title || titleFrom(values.place),
        leave_days: values.leaveDays ?? undefined,
        stock_photo_key: chosenCover,
        today,
      }),
    onSaved: () => router.replace(`/trip/${tripId}`),
  });
  const { control } = editor;
  const [place, start, end] = useWatch({ control, name: ["place", "start", "end"] });

  return (
    <FormSheet title={t("trips.form.newTitle")} editor={editor}>
      <StayFields isNew placeLabel={t("trips.form.where")} nights={USUAL_NIGHTS} />
      <LeaveField weekdays={isWholeDate(start) && isWholeDate(end) ? weekdaysIn(start, end) : 0} />
      <TextField
        control={control}
        name="title"
        label={t("trips.form.title")}
        placeholder={titleFrom(place) || t("trips.form.titleFollows")}
        onSubmitEditing={editor.submit}
      />
      <StockStrip
        value={chosenCover ?? stockKeyOf({ id: tripId, photoUrl: null, stockPhotoKey: null })}
        onChange={setChosenCover}
      />
    </FormSheet>
  );
}
