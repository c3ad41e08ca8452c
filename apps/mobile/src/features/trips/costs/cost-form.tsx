import { type Cost, ownShareOf, type Trip } from "@leeway/core";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { deleteCost, saveCost } from "@/data/trips";
import { TextField } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { useEditor } from "@/features/forms/use-editor";
import { useTicks } from "@/features/payments/use-ticks";
import { goBack } from "@/features/shell/go-back";
import { t } from "@/i18n/translate";
import { usePlan, useToday } from "@/store/hooks";

import { askToDelete } from "../ask-to-delete";
import { MoneyFields } from "../forms/money-fields";
import { answeredTicks } from "./answered-ticks";
import { costRules, type TypedCost } from "./cost-draft";
import { DueFields } from "./due-fields";
import { PaidField } from "./paid-field";
import { keepsPayment, sharingSeats } from "./split";
import { SplitField } from "./split-field";

interface Props {
  trip: Trip;
  /** Missing for a new cost. */
  cost?: Cost;
  defaults: TypedCost;
}

export function CostForm({ trip, cost, defaults }: Props) {
  const today = useToday();
  const { fund } = usePlan();
  const { announceTick } = useTicks();
  const [id] = useState(() => cost?.id ?? randomUUID());
  // A new cost whose reply was lost is stored too, and so are its ticks.
  const stored = cost ?? trip.costs.find((each) => each.id === id);

  const editor = useEditor({
    defaults,
    schema: costRules,
    async askFirst(values) {
      const ticks = await answeredTicks(values, trip, cost, fund);
      return ticks && { ...values, ticks };
    },
    save: ({ due, stayId, split, ...values }) =>
      saveCost({
        ...values,
        cost_id: id,
        trip_id: trip.id,
        due_date: due,
        stay_id: stayId ?? undefined,
        // `split` may still hold the seat of a member who left while the form was open.
        split: split ? sharingSeats(trip, cost, { split, ticks: values.ticks }) : undefined,
        today,
      }),
    onSaved(_, { ticks }) {
      goBack();
      const own = ticks.find(({ seat, paid }) => seat === trip.seat && paid);
      const paidBefore = cost && ownShareOf(trip, cost)?.paid;
      if (own) announceTick(trip, id, { fromFund: Boolean(own.from_fund), paidBefore });
    },
    fieldFor: { currency_fixed: "currency", stay_not_found: "stayId", member_not_found: "split" },
  });
  const [ticks, currency] = useWatch({ control: editor.control, name: ["ticks", "currency"] });

  async function remove(saved: Cost) {
    const message = t(keepsPayment(saved) ? "trips.costs.deletePaid" : "trips.costs.deleteUnpaid");
    if (await askToDelete(saved.label, message)) await editor.finishWith(() => deleteCost(id));
  }

  return (
    <FormSheet
      title={t(cost ? "trips.costs.editTitle" : "trips.costs.newTitle")}
      editor={editor}
      remove={cost && { onPress: () => remove(cost) }}
    >
      <TextField
        control={editor.control}
        name="label"
        label={t("trips.costs.label")}
        placeholder={t("trips.costs.labelExample")}
        autoFocus={!defaults.label}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => editor.form.setFocus("amount")}
      />
      <MoneyFields
        label={t("trips.costs.amount")}
        currencyFixed={keepsPayment(cost, ticks) && currency === cost?.currency}
      />
      <DueFields trip={trip} />
      <SplitField trip={trip} cost={cost} />
      <PaidField trip={trip} cost={stored} />
    </FormSheet>
  );
}
