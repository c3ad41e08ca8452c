import {
  type CurrencyCode,
  decimalsOf,
  memoizeByKey,
  type Minor,
  minorPerUnit,
  toDecimal,
} from "@leeway/core";

import { LOCALE } from "./locale";
import { t } from "./translate";

const plainFormat = new Intl.NumberFormat(LOCALE.tag, { maximumFractionDigits: 3 });

const createMoneyFormat = (currency: CurrencyCode, fractionDigits: number) =>
  new Intl.NumberFormat(LOCALE.tag, {
    style: "currency",
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });

// Constructing an `Intl.NumberFormat` is far slower than calling `format`.
const getMoneyFormats = memoizeByKey((currency: CurrencyCode) => ({
  whole: createMoneyFormat(currency, 0),
  fractional: createMoneyFormat(currency, decimalsOf(currency)),
}));

// Adding zero turns -0 into 0.
const write = (format: Intl.NumberFormat, value: number) =>
  format.format(value + 0).replace("-", "−");

const plusFor = (value: number) => (value > 0 ? "+" : "");

/** "£1,850" or "−£66.68". */
export function moneyText(amount: Minor, currency: CurrencyCode) {
  const unit = minorPerUnit(currency);
  const formats = getMoneyFormats(currency);
  return write(amount % unit === 0 ? formats.whole : formats.fractional, amount / unit);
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
