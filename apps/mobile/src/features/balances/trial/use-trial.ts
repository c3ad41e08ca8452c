import { type Plan, projectPlan, tryAmounts } from "@leeway/core";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { changeSaving, deleteOneOff, saveOneOff } from "@/data/fund";
import { amountRule, dateRule } from "@/features/forms/rules";
import { useEditor } from "@/features/forms/use-editor";
import { useWrite } from "@/features/forms/use-write";
import { typedAmount } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook, usePlan } from "@/store/hooks";
import { showSnack } from "@/ui/snackbar";

import { getDefaultOneOffLabel } from "../fund/row-words";

/** The outlook without one entry, which may have been saved though its reply was lost. */
function useOutlookWithout(plan: Plan, entryId: string) {
  const outlook = useOutlook();
  const entries = plan.fund.entries.filter((entry) => entry.id !== entryId);
  const landed = entries.length < plan.fund.entries.length;
  const fund = { ...plan.fund, entries };
  return { landed, base: landed ? projectPlan({ ...plan, fund }, outlook.today) : outlook };
}

/** The amounts on trial, the forecast that they give, and the form that applies them. */
export function useTrial(onApplied: () => void) {
  const plan = usePlan();
  const [id] = useState(randomUUID);
  // An attempt that fails halfway has already changed the plan's saving.
  const [savingAtFirstAttempt, setSavingAtFirstAttempt] = useState<number>();
  const savingBefore = savingAtFirstAttempt ?? plan.fund.monthlySaving;
  const { base, landed } = useOutlookWithout(plan, id);
  const { currency, today } = base;
  const { run } = useWrite();

  const rules = {
    monthlySaving: amountRule(currency, { optional: true }),
    oneOff: amountRule(currency, { optional: true, allowNegative: true }),
    date: dateRule((day) => day < today && t("fund.trial.past")),
  };
  const saveMonthly = (monthlySaving: number) => changeSaving({ ...plan.fund, monthlySaving });

  const editor = useEditor({
    defaults: { monthlySaving: typedAmount(savingBefore, currency), oneOff: "", date: today },
    // The date is asked for only while there is a one-off.
    schema: ({ oneOff }) =>
      z.object({ ...rules, date: rules.oneOff.safeParse(oneOff).data ? rules.date : z.string() }),
    // Each write sets a value outright, so sending both again doubles nothing.
    async save({ monthlySaving, oneOff: amount, date }) {
      setSavingAtFirstAttempt(savingBefore);
      if (monthlySaving !== plan.fund.monthlySaving) await saveMonthly(monthlySaving);
      const label = getDefaultOneOffLabel(amount);
      if (amount !== 0) await saveOneOff({ id, date, amount, label });
      else if (landed) await deleteOneOff(id);
    },
    onSaved() {
      const undo = () => run(() => Promise.all([saveMonthly(savingBefore), deleteOneOff(id)]));
      onApplied();
      showSnack(t("fund.trial.applied"), { label: t("common.undo"), onPress: undo });
    },
  });

  // Until a field can be read, it changes nothing.
  const typed = useWatch({ control: editor.control });
  const monthlySaving = rules.monthlySaving.safeParse(typed.monthlySaving).data ?? savingBefore;
  const amount = rules.oneOff.safeParse(typed.oneOff).data ?? 0;
  const date = rules.date.safeParse(typed.date).data;
  const forecast = tryAmounts(base, { monthlySaving, oneOff: date ? { date, amount } : undefined });
  return { editor, forecast, monthlySaving, oneOff: amount };
}

export type TrialEditor = ReturnType<typeof useTrial>["editor"];
