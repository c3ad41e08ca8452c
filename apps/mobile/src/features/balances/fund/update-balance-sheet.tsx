import { dayOfMonth } from "@leeway/core";
import { Controller } from "react-hook-form";
import * as z from "zod/mini";

import { updateBalance } from "@/data/fund";
import { AmountField, ChoiceField } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { amountRule } from "@/features/forms/rules";
import { useEditor } from "@/features/forms/use-editor";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook, usePlan } from "@/store/hooks";

import { OverdueCheck } from "./overdue-check";

const SAVING_ANSWERS = [
  { value: true, label: t("fund.update.savingIn") },
  { value: false, label: t("fund.update.savingNotIn") },
];

export function UpdateBalanceSheet() {
  const { fund, currency, today } = useOutlook();
  const { savingDay, monthlySaving } = usePlan().fund;
  const editor = useEditor({
    defaults: { amount: "", paidCostIds: [] as string[], savingIsIn: true as boolean },
    schema: () =>
      z.object({
        amount: amountRule(currency, { allowNegative: true }),
        paidCostIds: z.array(z.string()),
        savingIsIn: z.boolean(),
      }),
    save: updateBalance,
  });
  const { control } = editor;
  return (
    <FormSheet title={t("fund.update.title")} editor={editor}>
      {fund.overdue.length > 0 && (
        <Controller
          control={control}
          name="paidCostIds"
          render={({ field }) => <OverdueCheck paid={field.value} onChange={field.onChange} />}
        />
      )}
      <AmountField
        signed
        control={control}
        name="amount"
        currency={currency}
        label={t("fund.update.amount")}
        hint={t("fund.update.hint", { amount: moneyText(fund.inFundToday, currency) })}
        placeholder=""
        autoFocus={fund.overdue.length === 0}
        onSubmitEditing={editor.submit}
      />
      {monthlySaving > 0 && dayOfMonth(today) === savingDay && (
        <ChoiceField
          segmented
          control={control}
          name="savingIsIn"
          label={t("fund.update.savingQuestion", { amount: moneyText(monthlySaving, currency) })}
          options={SAVING_ANSWERS}
        />
      )}
    </FormSheet>
  );
}
