import { CURRENCY_CODES, LIMITS } from "@leeway/core";
import { FormProvider, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import * as z from "zod/mini";

import { startPlan } from "@/data/plan";
import {
  AmountField,
  ChoiceField,
  CURRENCY_OPTIONS,
  DaysField,
  TextField,
} from "@/features/forms/fields";
import { amountRule, daysRule, textRule } from "@/features/forms/rules";
import { SaveFailure } from "@/features/forms/save-failure";
import { useEditor } from "@/features/forms/use-editor";
import { LonePage } from "@/features/shell/lone-page";
import { LOCALE } from "@/i18n/locale";
import { t } from "@/i18n/translate";
import { useAppDispatch, useOffline } from "@/store/hooks";
import { signOut } from "@/store/session";
import { Button } from "@/ui/button";
import { FieldRow } from "@/ui/field";
import { Column } from "@/ui/layout";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { AllowanceFields, allowanceRules, typedAllowance } from "./allowance-fields";
import { regionalDefaults } from "./regional-defaults";
import { SavingFields, savingRules } from "./saving-fields";

const regional = regionalDefaults(LOCALE.region);

const DEFAULTS = {
  name: "",
  currency: regional.currency,
  openingBalance: "",
  monthlySaving: "",
  savingDay: 1,
  ...typedAllowance({ ...regional, earnedPerMonth: 0 }),
  carriedOver: "",
  alreadyTaken: "",
};

const schema = (typed: typeof DEFAULTS) =>
  z.object({
    name: textRule(LIMITS.nameLength, t("onboarding.nameMissing")),
    currency: z.enum(CURRENCY_CODES),
    openingBalance: amountRule(typed.currency, { optional: true, allowNegative: true }),
    ...savingRules(typed.currency),
    ...allowanceRules(typed),
    carriedOver: daysRule({ optional: true, allowNegative: true }),
    alreadyTaken: daysRule({ optional: true }),
  });

export function OnboardingPage() {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  // The plan's arrival is what leads on to Trips.
  const editor = useEditor({ defaults: DEFAULTS, schema, save: startPlan, onSaved: () => {} });
  const { control } = editor;
  const currency = useWatch({ control, name: "currency" });

  return (
    <FormProvider {...editor.form}>
      <LonePage>
        <Column gap="xs" style={styles.section}>
          <Text variant="display" level={1}>
            {t("onboarding.title")}
          </Text>
          <Text ink="muted">{t("onboarding.intro")}</Text>
        </Column>
        <TextField
          control={control}
          name="name"
          label={t("onboarding.name")}
          hint={t("onboarding.nameHint")}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => editor.form.setFocus("openingBalance")}
        />

        <Text variant="heading" level={2} style={styles.section}>
          {t("onboarding.fund")}
        </Text>
        <FieldRow>
          <AmountField
            grow
            signed
            control={control}
            name="openingBalance"
            label={t("onboarding.openingBalance")}
            currency={currency}
          />
          <ChoiceField
            grow
            control={control}
            name="currency"
            label={t("onboarding.homeCurrency")}
            options={CURRENCY_OPTIONS}
          />
        </FieldRow>
        <SavingFields currency={currency} />

        <Text variant="heading" level={2}>
          {t("onboarding.leave")}
        </Text>
        <AllowanceFields />
        <FieldRow>
          <Column grow style={styles.wideField}>
            <DaysField
              signed
              control={control}
              name="carriedOver"
              label={t("onboarding.carriedOver")}
            />
          </Column>
          <Column grow style={styles.wideField}>
            <DaysField control={control} name="alreadyTaken" label={t("onboarding.alreadyTaken")} />
          </Column>
        </FieldRow>

        <SaveFailure failure={editor.failure} />
        <Column gap="xs">
          <Button
            label={t("onboarding.start")}
            busy={editor.busy}
            disabled={editor.busy || offline}
            onPress={editor.submit}
          />
          <Button kind="link" label={t("common.signOut")} onPress={() => dispatch(signOut())} />
        </Column>
      </LonePage>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.sm },
  // Fits the `alreadyTaken` label on one line. Narrower screens stack the fields.
  wideField: { minWidth: 152 },
});
