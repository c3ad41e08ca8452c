import {
  convertFund,
  CURRENCY_CODES,
  type CurrencyCode,
  type Fund,
  fundToday,
  type Minor,
} from "@leeway/core";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { changeHomeCurrency } from "@/data/account";
import { ChoiceField, CURRENCY_OPTIONS } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { useEditor } from "@/features/forms/use-editor";
import { dateText } from "@/i18n/dates";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { usePlan, useToday } from "@/store/hooks";
import { Column } from "@/ui/layout";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";

export function HomeCurrencySheet() {
  const { profile, fund, rates } = usePlan();
  const today = useToday();
  const fundIn = (currency: CurrencyCode) => convertFund(fund, profile.currency, currency, rates);
  const editor = useEditor({
    defaults: { currency: profile.currency },
    schema: () =>
      z.object({
        currency: z.enum(CURRENCY_CODES).check(z.refine(fundIn, t("failures.no_rates"))),
      }),
    save: ({ currency }) => changeHomeCurrency(currency),
    fieldFor: { no_rates: "currency", amount_limit: "currency" },
  });
  const currency = useWatch({ control: editor.control, name: "currency" });
  const changed = currency !== profile.currency;
  const converted = fundIn(currency);

  const comparison = (title: string, amountIn: (fund: Fund) => Minor) =>
    converted && (
      <ListRow
        title={title}
        value={moneyText(amountIn(converted), currency)}
        valueDetail={
          changed
            ? t("settings.currency.was", { amount: moneyText(amountIn(fund), profile.currency) })
            : undefined
        }
      />
    );

  return (
    <FormSheet
      title={t("onboarding.homeCurrency")}
      editor={editor}
      saveLabel={changed ? t("settings.currency.convert", { currency }) : undefined}
    >
      <ChoiceField
        control={editor.control}
        name="currency"
        label={t("forms.currency")}
        hint={t("settings.currency.hint")}
        options={CURRENCY_OPTIONS}
      />
      {converted ? (
        <Column>
          {comparison(t("onboarding.openingBalance"), (each) => fundToday(each, today).inFundToday)}
          {comparison(t("onboarding.monthlySaving"), (each) => each.monthlySaving)}
        </Column>
      ) : (
        <Notice
          alert
          tone="caution"
          title={t("common.waitingForRates")}
          message={t("settings.currency.noRates")}
        />
      )}
      {changed && rates && (
        <Text variant="caption" ink="muted">
          {t("settings.currency.rate", { date: dateText(rates.date, today) })}
        </Text>
      )}
    </FormSheet>
  );
}
