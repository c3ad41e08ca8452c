import { type CurrencyCode, LIMITS, nextSavingDay } from "@leeway/core";
import { useFormContext, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { AmountField, ChoiceField } from "@/features/forms/fields";
import { amountRule } from "@/features/forms/rules";
import { dateText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { useToday } from "@/store/hooks";
import { FieldRow } from "@/ui/field";

const SAVING_DAYS = Array.from({ length: LIMITS.lastSavingDay }, (_, index) => ({
  value: index + 1,
  label: t("onboarding.dayOfMonth", { day: index + 1 }),
}));

export const savingRules = (currency: CurrencyCode) => ({
  monthlySaving: amountRule(currency, { optional: true }),
  savingDay: z.number(),
});

export function SavingFields({
  currency,
  autoFocus,
}: {
  currency: CurrencyCode;
  autoFocus?: boolean;
}) {
  const { control } = useFormContext<{ monthlySaving: string; savingDay: number }>();
  const savingDay = useWatch({ control, name: "savingDay" });
  const today = useToday();
  return (
    <FieldRow>
      <AmountField
        grow
        control={control}
        name="monthlySaving"
        label={t("onboarding.monthlySaving")}
        currency={currency}
        autoFocus={autoFocus}
      />
      <ChoiceField
        grow
        control={control}
        name="savingDay"
        label={t("onboarding.savingDay")}
        hint={t("onboarding.nextSaving", {
          date: dateText(nextSavingDay(today, savingDay), today),
        })}
        options={SAVING_DAYS}
      />
    </FieldRow>
  );
}
