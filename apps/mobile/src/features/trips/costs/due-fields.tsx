import type { Trip } from "@leeway/core";
import { useFormContext, useWatch } from "react-hook-form";

import { ChoiceField, DateField } from "@/features/forms/fields";
import { spanText } from "@/i18n/dates";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useToday } from "@/store/hooks";
import { FieldRow } from "@/ui/field";
import { Column } from "@/ui/layout";
import { Text } from "@/ui/text";

import type { TypedCost } from "./cost-draft";

/** When a cost is due, and which stay's budget it counts against. */
export function DueFields({ trip: { stays } }: { trip: Trip }) {
  const { control } = useFormContext<TypedCost>();
  const stayId = useWatch({ control, name: "stayId" });
  const today = useToday();
  const linked = stays.find(({ id }) => id === stayId);
  const options = [
    { value: null, label: t("trips.costs.noStay") },
    ...stays.map((stay) => ({ value: stay.id, label: stay.place, detail: spanText(stay, today) })),
  ];
  const hasBudget = (linked ? [linked] : stays).some(({ budget }) => budget > 0);

  return (
    <Column gap="sm">
      <FieldRow>
        <DateField grow control={control} name="due" label={t("trips.costs.dueDate")} />
        <ChoiceField
          grow
          control={control}
          name="stayId"
          label={t("trips.costs.stay")}
          options={options}
        />
      </FieldRow>
      {hasBudget && (
        <Text variant="caption" ink="muted">
          {linked
            ? t("trips.costs.withinBudget", {
                budget: moneyText(linked.budget, linked.currency),
                place: linked.place,
              })
            : t("trips.costs.onTop")}
        </Text>
      )}
    </Column>
  );
}
