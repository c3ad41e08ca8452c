import { LIMITS } from "@leeway/core";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { planTrip } from "@/data/trips";
import { FormSheet } from "@/features/forms/form-sheet";
import { textRule } from "@/features/forms/rules";
import { useEditor } from "@/features/forms/use-editor";
import { STOCK_PHOTO_KEYS, type StockPhotoKey } from "@/features/photos/covers";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";

import { confirmDates } from "./confirm-dates";
import { leaveRules, typedLeave } from "./leave-field";
import { OptionalTripFields } from "./optional-trip-fields";
import { StayFields } from "./stay-fields";
import { stayArguments, stayRules } from "./stay-rules";

const USUAL_NIGHTS = 7;

/** A place may be longer than a title. */
const titleFrom = (place: string) => [...place].slice(0, LIMITS.titleLength).join("");

export function NewTripSheet() {
  const { currency, today } = useOutlook();
  const [tripId] = useState(randomUUID);
  const [stayId] = useState(randomUUID);

  const editor = useEditor({
    defaults: {
      place: "",
      start: "",
      end: "",
      amount: "",
      currency,
      title: "",
      stockPhotoKey: null as StockPhotoKey | null,
      ...typedLeave(null),
    },
    schema: (typed) =>
      z.object({
        ...stayRules(typed),
        ...leaveRules(typed),
        title: textRule(LIMITS.titleLength),
        stockPhotoKey: z.nullable(z.enum(STOCK_PHOTO_KEYS)),
      }),
    askFirst: async (values) => ((await confirmDates([values], today)) ? values : null),
    save: (values) =>
      planTrip({
        ...stayArguments(values),
        trip_id: tripId,
        stay_id: stayId,
        title: values.title || titleFrom(values.place),
        leave_days: values.leaveDays ?? undefined,
        stock_photo_key: values.stockPhotoKey ?? undefined,
        today,
      }),
    onSaved: () => router.replace(`/trip/${tripId}`),
  });
  const place = useWatch({ control: editor.control, name: "place" });

  return (
    <FormSheet title={t("trips.form.newTitle")} editor={editor}>
      <StayFields isNew placeLabel={t("trips.form.where")} nights={USUAL_NIGHTS} />
      <OptionalTripFields tripId={tripId} defaultTitle={titleFrom(place)} />
    </FormSheet>
  );
}
