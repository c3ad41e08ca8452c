import type { CurrencyCode } from "@leeway/core";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AmountField, ChoiceField, CURRENCY_OPTIONS, TextField } from "@/features/forms/fields";
import { amountRule } from "@/features/forms/rules";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { FieldRow } from "@/ui/field";

interface Props {
  label: string;
  /** Shown until there is an amount to convert. */
  hint?: string;
  currencyFixed?: boolean;
}

/** A form's `amount` and `currency`, with what they come to at home. */
export function MoneyFields({ label, hint, currencyFixed }: Props) {
  const { control, trigger } = useFormContext<{ amount: string; currency: CurrencyCode }>();
  const { isSubmitted } = useFormState({ control });
  const [typed, currency] = useWatch({ control, name: ["amount", "currency"] });
  const { currency: home, toHome } = useOutlook();

  function amountHint() {
    const amount = amountRule(currency).safeParse(typed).data;
    if (!amount || currency === home) return hint;
    const converted = toHome(amount, currency);
    return converted === null
      ? t("common.waitingForRates")
      : t("trips.costs.converted", { amount: moneyText(converted, home) });
  }

  const currencyField = { control, name: "currency", label: t("forms.currency") } as const;
  return (
    <FieldRow>
      <AmountField
        grow
        control={control}
        name="amount"
        label={label}
        currency={currency}
        hint={amountHint()}
      />
      <View style={styles.currency}>
        {currencyFixed ? (
          <TextField {...currencyField} readOnly hint={t("trips.costs.currencyFixed")} />
        ) : (
          <ChoiceField
            {...currencyField}
            options={CURRENCY_OPTIONS}
            onEdit={() => isSubmitted && trigger("amount")}
          />
        )}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({ currency: { width: 116 } });
