import { daysBetween, type DaySpan, shiftDays, type Stay, type TripOutlook } from "@leeway/core";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import * as z from "zod/mini";

import { deleteStay, saveStay } from "@/data/trips";
import { ClosedSheet } from "@/features/forms/closed-sheet";
import { FormSheet } from "@/features/forms/form-sheet";
import { useEditor } from "@/features/forms/use-editor";
import { goBack } from "@/features/shell/go-back";
import { typedAmount } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";

import { askToDelete } from "../ask-to-delete";
import { TripSheet } from "../trip-sheet";
import { useLastKnown } from "../use-route-trip";
import { confirmDates } from "./confirm-dates";
import { StayFields } from "./stay-fields";
import { stayArguments, stayRules } from "./stay-rules";
import { useNewCountOffer } from "./use-new-count-offer";

const NEXT_STAY_NIGHTS = 3;

export function StaySheet() {
  return (
    <TripSheet title={t("trips.stays.editTitle")} editedBy="owner">
      {(figures) => <RouteStay figures={figures} />}
    </TripSheet>
  );
}

function RouteStay({ figures }: { figures: TripOutlook }) {
  const { stayId } = useLocalSearchParams<{ stayId?: string }>();
  const stay = useLastKnown(figures.trip.stays.find(({ id }) => id === stayId));
  if (stayId && !stay)
    return <ClosedSheet title={t("trips.stays.editTitle")} reason={t("failures.stay_not_found")} />;
  return <StayForm figures={figures} stay={stay} />;
}

function StayForm({ figures, stay }: { figures: TripOutlook; stay?: Stay }) {
  const { trip } = figures;
  const { currency, today } = useOutlook();
  const [id] = useState(() => stay?.id ?? randomUUID());
  const others = trip.stays.filter((other) => other.id !== id);
  const offerNewCount = useNewCountOffer(figures);

  function close(newStays: DaySpan[]) {
    goBack();
    offerNewCount(newStays);
  }

  const defaults = {
    place: stay?.place ?? "",
    start: stay?.start ?? figures.end,
    end: stay?.end ?? shiftDays(figures.end, NEXT_STAY_NIGHTS),
    amount: stay?.budget ? typedAmount(stay.budget, stay.currency) : "",
    currency: (stay ?? others.at(-1))?.currency ?? currency,
  };
  const editor = useEditor({
    defaults,
    schema: (typed) => z.object(stayRules(typed, others)),
    askFirst: async (values) => ((await confirmDates([values, ...others], today)) ? values : null),
    save: (values) => saveStay({ ...stayArguments(values), stay_id: id, trip_id: trip.id }),
    onSaved: (_, values) => close([values, ...others]),
    fieldFor: { stay_overlap: "start", trip_length_limit: "end" },
  });

  async function remove({ place }: Stay) {
    if (!(await askToDelete(place, t("trips.stays.deleteMessage")))) return;
    if (!(await confirmDates(others, today))) return;
    await editor.finishWith(
      () => deleteStay(id),
      () => close(others),
    );
  }

  return (
    <FormSheet
      title={t(stay ? "trips.stays.editTitle" : "trips.stays.newTitle")}
      editor={editor}
      remove={stay && others.length > 0 ? { onPress: () => remove(stay) } : undefined}
    >
      <StayFields
        isNew={!stay}
        placeLabel={t("trips.stays.place")}
        nights={daysBetween(defaults.start, defaults.end)}
      />
    </FormSheet>
  );
}
