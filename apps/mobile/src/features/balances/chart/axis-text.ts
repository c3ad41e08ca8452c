import { type CurrencyCode, type Day, type Minor, minorPerUnit, monthNumber } from "@leeway/core";

import { shortMonthText } from "@/i18n/dates";
import { moneyText, numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

const MAGNITUDES = [
  { size: 1e9, name: "billions" },
  { size: 1e6, name: "millions" },
  { size: 1e3, name: "thousands" },
] as const;

/** "£1.5k" or "−2M ¥" in the locale's order, since iOS has no compact notation. */
export function axisAmountText(amount: Minor, currency: CurrencyCode) {
  const unit = minorPerUnit(currency);
  const units = Math.abs(amount) / unit;
  const magnitude = MAGNITUDES.find(({ size }) => units >= size);
  if (!magnitude) return moneyText(amount, currency);
  const short = t(`fund.chart.${magnitude.name}`, { number: numberText(units / magnitude.size) });
  return moneyText(Math.sign(amount) * unit, currency).replace(numberText(1), short);
}

export const axisDateText = (day: Day) =>
  monthNumber(day) % 12 === 0 ? day.slice(0, 4) : shortMonthText(day);
