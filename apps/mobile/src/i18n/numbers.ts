import { type CurrencyCode, decimalsOf, type Minor, minorPerUnit, toDecimal } from "@leeway/core";

import { LOCALE } from "./locale";
import { t } from "./translate";

// Making a formatter costs far more than using one.
const moneyFormats = new Map<string, Intl.NumberFormat>();
const plainFormat = new Intl.NumberFormat(LOCALE.tag, { maximumFractionDigits: 3 });

function moneyFormat(currency: CurrencyCode, decimals: number) {
  const key = `${currency}${decimals}`;
  const format =
    moneyFormats.get(key) ??
    new Intl.NumberFormat(LOCALE.tag, {
      style: "currency",
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  moneyFormats.set(key, format);
  return format;
}

// Adding zero turns -0 into 0.
const write = (format: Intl.NumberFormat, value: number) =>
  format.format(value + 0).replace("-", "−");

const plusFor = (value: number) => (value > 0 ? "+" : "");

/** "£1,850" or "−£66.68". */
export function moneyText(amount: Minor, currency: CurrencyCode) {
  const unit = minorPerUnit(currency);
  return write(
    moneyFormat(currency, amount % unit === 0 ? 0 : decimalsOf(currency)),
    amount / unit,
  );
}

export const signedMoneyText = (amount: Minor, currency: CurrencyCode) =>
  plusFor(amount) + moneyText(amount, currency);

export const numberText = (value: number) => write(plainFormat, value);

export const signedNumberText = (value: number) => plusFor(value) + numberText(value);

export const currencySymbol = (currency: CurrencyCode) =>
  moneyText(0, currency).replace(numberText(0), "").trim();

/** "1 day" or "2.5 days". */
export const daysText = (count: number) => t("common.days", { count, number: numberText(count) });

/** An amount as a field holds it, with no symbol or grouping. */
export const typedAmount = (amount: Minor, currency: CurrencyCode) =>
  toDecimal(amount, currency).replace(/\.00$/, "").replace(".", LOCALE.decimal);

export const typedDays = (days: number) => String(days).replace(".", LOCALE.decimal);
