import { accrualMismatch, type Leave, LIMITS, monthlyRateFor } from "@leeway/core";
import { useFormContext, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { ChoiceField, DaysField } from "@/features/forms/fields";
import { daysRule, typedRule } from "@/features/forms/rules";
import { monthName } from "@/i18n/dates";
import { daysText, numberText, typedDays } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { Button } from "@/ui/button";
import { FieldRow } from "@/ui/field";
import { Notice } from "@/ui/notice";

const MONTHS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: monthName(index + 1),
}));

const ACCRUALS = [
  { value: false, label: t("onboarding.allAtOnce") },
  { value: true, label: t("onboarding.monthly") },
];

const annualRule = daysRule({ max: LIMITS.annualDays });
const rateRule = daysRule({ max: LIMITS.earnedPerMonth });

export const typedAllowance = (
  leave: Pick<Leave, "annualDays" | "earnedPerMonth" | "yearStartMonth">,
) => ({
  annualDays: typedDays(leave.annualDays),
  yearStartMonth: leave.yearStartMonth,
  monthly: leave.earnedPerMonth > 0,
  earnedPerMonth: typedDays(leave.earnedPerMonth),
});

export const allowanceRules = ({ monthly }: { monthly: boolean }) => ({
  annualDays: annualRule,
  yearStartMonth: z.number(),
  monthly: z.boolean(),
  earnedPerMonth: monthly ? rateRule : typedRule(() => 0),
});

export function AllowanceFields() {
  const { control, setValue } = useFormContext<ReturnType<typeof typedAllowance>>();
  const [monthly, typedAnnual, typedRate] = useWatch({
    control,
    name: ["monthly", "annualDays", "earnedPerMonth"],
  });
  const annual = annualRule.safeParse(typedAnnual).data;
  const rate = rateRule.safeParse(typedRate).data;
  const mismatch = monthly && annual !== undefined && accrualMismatch(annual, rate ?? 0);
  const matchRate = () =>
    setValue("earnedPerMonth", typedDays(monthlyRateFor(annual ?? 0)), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <>
      <FieldRow>
        <DaysField grow control={control} name="annualDays" label={t("onboarding.annualDays")} />
        <ChoiceField
          grow
          control={control}
          name="yearStartMonth"
          label={t("onboarding.yearStartMonth")}
          options={MONTHS}
        />
      </FieldRow>
      <ChoiceField
        segmented
        control={control}
        name="monthly"
        label={t("onboarding.accrual")}
        options={ACCRUALS}
        onEdit={() => !monthly && matchRate()}
      />
      {monthly && (
        <DaysField control={control} name="earnedPerMonth" label={t("onboarding.earnedPerMonth")} />
      )}
      {mismatch && (
        <Notice
          tone="caution"
          title={t("onboarding.mismatch", {
            earned: daysText(mismatch.twelveMonths),
            annual: numberText(annual),
          })}
        >
          <Button
            kind="outline"
            label={t("onboarding.useMatchingRate", { rate: numberText(mismatch.matchingRate) })}
            onPress={matchRate}
          />
        </Notice>
      )}
    </>
  );
}
