import { leaveYearSpan, leaveYearStart } from "@leeway/core";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { saveLeavePlan } from "@/data/leave";
import { ChoiceField, DaysField } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { daysRule, typedRule } from "@/features/forms/rules";
import { useEditor } from "@/features/forms/use-editor";
import {
  AllowanceFields,
  allowanceRules,
  typedAllowance,
} from "@/features/onboarding/allowance-fields";
import { dateText, spanText } from "@/i18n/dates";
import { typedDays } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook, usePlan } from "@/store/hooks";

import { CARRY_CHOICES, carryChoiceOf } from "./carry-choice";

const CARRY_OPTIONS = CARRY_CHOICES.map((value) => ({
  value,
  label: t(`settings.leave.${value}`),
}));

/** Years of unused days can add up to more than one year holds. */
const carriedRule = (optional: boolean) => daysRule({ optional, allowNegative: true, max: 36_600 });

export function LeavePlanSheet() {
  const saved = usePlan().leave;
  const { today, leave } = useOutlook();
  const isMoved = (startMonth: number) => startMonth !== saved.yearStartMonth;

  const editor = useEditor({
    defaults: {
      ...typedAllowance(saved),
      // Saved as this year's own figure, so that a new allowance or limit can't rewrite it.
      carriedOver: typedDays(leave.thisYear.carriedIn),
      carriedIfMoved: "",
      carries: carryChoiceOf(saved.carryLimit),
      carryLimit: saved.carryLimit ? typedDays(saved.carryLimit) : "",
    },
    schema: (typed) =>
      z.object({
        ...allowanceRules(typed),
        carriedOver: isMoved(typed.yearStartMonth) ? typedRule(() => 0) : carriedRule(true),
        carriedIfMoved: isMoved(typed.yearStartMonth) ? carriedRule(false) : typedRule(() => null),
        carries: z.enum(CARRY_CHOICES),
        carryLimit:
          typed.carries === "some"
            ? daysRule()
            : typedRule(() => (typed.carries === "all" ? null : 0)),
      }),
    save: (values) =>
      saveLeavePlan({
        ...values,
        carriedOver: values.carriedIfMoved ?? values.carriedOver,
        carriedInto: leaveYearStart(today, values.yearStartMonth),
      }),
  });
  const { control } = editor;
  const [startMonth, carries] = useWatch({ control, name: ["yearStartMonth", "carries"] });
  const year = leaveYearSpan(today, startMonth);
  const carriedField = isMoved(startMonth) ? "carriedIfMoved" : "carriedOver";

  return (
    <FormSheet title={t("onboarding.leave")} editor={editor}>
      <AllowanceFields />
      <DaysField
        signed
        key={carriedField}
        control={control}
        name={carriedField}
        label={t("settings.leave.carriedInto", { date: dateText(year.start) })}
        {...(isMoved(startMonth) && {
          hint: t("settings.leave.newYear", { dates: spanText(year) }),
          placeholder: "",
        })}
      />
      <ChoiceField
        segmented
        control={control}
        name="carries"
        label={t("settings.leave.limit")}
        options={CARRY_OPTIONS}
      />
      {carries === "some" && (
        <DaysField
          control={control}
          name="carryLimit"
          label={t("settings.leave.limitDays")}
          placeholder=""
        />
      )}
    </FormSheet>
  );
}
