import { useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import * as z from "zod/mini";

import { DaysField } from "@/features/forms/fields";
import { daysRule, typedRule } from "@/features/forms/rules";
import { daysText, typedDays } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { Button } from "@/ui/button";
import { Row } from "@/ui/layout";

export const typedLeave = (leaveDays: number | null) => ({
  followsDates: leaveDays === null,
  leaveDays: leaveDays === null ? "" : typedDays(leaveDays),
});

/** `leaveDays` comes out as null while it follows the dates. */
export const leaveRules = ({ followsDates }: { followsDates: boolean }) => ({
  followsDates: z.boolean(),
  leaveDays: followsDates ? typedRule(() => null) : daysRule(),
});

/** Shows the trip's weekdays until the user types a number, and offers the way back. */
export function LeaveField({ weekdays, autoFocus }: { weekdays: number; autoFocus?: boolean }) {
  const { control, setValue, clearErrors } = useFormContext<ReturnType<typeof typedLeave>>();
  const followsDates = useWatch({ control, name: "followsDates" });
  const follow = (follows: boolean) => setValue("followsDates", follows, { shouldDirty: true });

  return (
    <View>
      <DaysField
        control={control}
        name="leaveDays"
        label={t("trips.form.leaveDays")}
        hint={t(followsDates ? "trips.form.leaveFollows" : "trips.form.leaveIsOwn")}
        autoFocus={autoFocus}
        onEdit={() => follow(false)}
        {...(followsDates && { value: typedDays(weekdays) })}
      />
      {!followsDates && (
        <Row>
          <Button
            kind="link"
            label={t("trips.form.followDates", { days: daysText(weekdays) })}
            onPress={() => {
              follow(true);
              clearErrors("leaveDays");
            }}
          />
        </Row>
      )}
    </View>
  );
}
