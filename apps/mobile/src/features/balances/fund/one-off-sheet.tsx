import { type FundEntry, LIMITS } from "@leeway/core";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { deleteOneOff, saveOneOff } from "@/data/fund";
import { ClosedSheet } from "@/features/forms/closed-sheet";
import { askIfSure } from "@/features/forms/ask-if-sure";
import { AmountField, ChoiceField, DateField, TextField } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { amountRule, dateRule, textRule } from "@/features/forms/rules";
import { useEditor } from "@/features/forms/use-editor";
import { typedAmount } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook, usePlan } from "@/store/hooks";
import { FieldRow } from "@/ui/field";

import { getDefaultOneOffLabel } from "./row-words";

const SIGNS = [
  { value: 1, label: t("fund.oneOff.in") },
  { value: -1, label: t("fund.oneOff.out") },
];

/** Edits `entryId`, or adds a one-off: with `fix`, the one that the plan needs. */
export function OneOffSheet() {
  const { entryId, fix: forFix } = useLocalSearchParams<{ entryId?: string; fix?: string }>();
  const { entries } = usePlan().fund;
  const { fix } = useOutlook().fund;
  // Kept, so that the form stands while its entry is being deleted.
  const [entry] = useState(entries.find(({ id, kind }) => id === entryId && kind === "one-off"));

  if (entryId && !entry) {
    return <ClosedSheet title={t("fund.oneOff.edit")} reason={t("fund.oneOff.gone")} />;
  }
  const needed =
    forFix && fix?.oneOffBy
      ? { amount: fix.oneOff, date: fix.oneOffBy, label: t("fund.oneOff.paidIn") }
      : {};
  return <OneOffForm start={entry ?? needed} />;
}

function OneOffForm({ start }: { start: Partial<FundEntry> }) {
  const { currency, today } = useOutlook();
  const [id] = useState(start.id ?? randomUUID);
  const editor = useEditor({
    defaults: {
      sign: Math.sign(start.amount || 1),
      label: start.label ?? "",
      amount: start.amount ? typedAmount(Math.abs(start.amount), currency) : "",
      date: start.date ?? today,
    },
    schema: () =>
      z.object({
        sign: z.number(),
        label: textRule(LIMITS.labelLength),
        amount: amountRule(currency, { aboveZero: true }),
        date: dateRule(),
      }),
    save: ({ sign, label, amount, date }) =>
      saveOneOff({ id, label: label || getDefaultOneOffLabel(sign), date, amount: sign * amount }),
    fieldFor: { before_balance_update: "date" },
  });
  const { control } = editor;
  const sign = useWatch({ control, name: "sign" });

  async function remove() {
    const confirmed = await askIfSure(
      t("fund.oneOff.confirmDelete"),
      t("fund.oneOff.deleteMessage"),
      t("common.delete"),
    );
    if (confirmed) await editor.finishWith(() => deleteOneOff(id));
  }

  return (
    <FormSheet
      title={t(start.id ? "fund.oneOff.edit" : "fund.oneOff.add")}
      editor={editor}
      remove={start.id ? { onPress: remove } : undefined}
    >
      <ChoiceField
        segmented
        control={control}
        name="sign"
        label={t("fund.oneOff.direction")}
        options={SIGNS}
      />
      <FieldRow>
        <AmountField
          grow
          control={control}
          name="amount"
          label={t("fund.oneOff.amount")}
          currency={currency}
          autoFocus={!start.amount}
          onSubmitEditing={editor.submit}
        />
        <DateField grow control={control} name="date" label={t("fund.oneOff.date")} />
      </FieldRow>
      <TextField
        control={control}
        name="label"
        label={t("fund.oneOff.label")}
        placeholder={getDefaultOneOffLabel(sign)}
        onSubmitEditing={editor.submit}
      />
    </FormSheet>
  );
}
