import * as z from "zod/mini";

import { changeSaving } from "@/data/fund";
import { FormSheet } from "@/features/forms/form-sheet";
import { useEditor } from "@/features/forms/use-editor";
import { SavingFields, savingRules } from "@/features/onboarding/saving-fields";
import { typedAmount } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { usePlan } from "@/store/hooks";
import { Text } from "@/ui/text";

export function SavingSheet() {
  const { fund, profile } = usePlan();
  const { currency } = profile;
  const editor = useEditor({
    defaults: {
      monthlySaving: typedAmount(fund.monthlySaving, currency),
      savingDay: fund.savingDay,
    },
    schema: () => z.object(savingRules(currency)),
    save: changeSaving,
  });
  return (
    <FormSheet title={t("settings.saving.title")} editor={editor}>
      <Text ink="muted">{t("settings.saving.fromToday")}</Text>
      <SavingFields autoFocus currency={currency} />
    </FormSheet>
  );
}
