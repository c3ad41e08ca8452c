import type {
  BudgetMovement,
  Converted,
  CurrencyCode,
  LedgerLine,
  Outlook,
  ShareMovement,
} from "@leeway/core";

import { dateText } from "@/i18n/dates";
import { moneyText, signedMoneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

import { UNKNOWN_FIGURE } from "../chart/day-reading";

export const getDefaultOneOffLabel = (signedAmount: number) =>
  t(signedAmount > 0 ? "fund.oneOff.paidIn" : "fund.oneOff.takenOut");

/** Money in is green. */
export const signedValue = (amount: Converted, currency: CurrencyCode) =>
  ({
    value: amount === null ? UNKNOWN_FIGURE : signedMoneyText(amount, currency),
    valueInk: amount !== null && amount > 0 ? "good" : "text",
  }) as const;

/** `ListRow` props for the balance after a line, and the full-budget balance where it differs. */
export function getRunningBalanceProps(
  { movement, balance, withBudgets }: LedgerLine,
  currency: CurrencyCode,
) {
  const showsBalance = balance !== null && movement.kind !== "budget";
  const showsBudgets = withBudgets !== null && withBudgets !== balance;
  return {
    valueDetail: showsBalance ? moneyText(balance, currency) : undefined,
    valueDetailInk: showsBalance && balance < 0 ? "danger" : "muted",
    footnote: showsBudgets
      ? t("fund.ledger.withBudgets", { amount: moneyText(withBudgets, currency) })
      : undefined,
  } as const;
}

/** With no rate, the share shows in its own currency. */
export function shareWords(share: ShareMovement, { currency, today }: Outlook) {
  const { trip, cost, amount, outstanding, overdue } = share;
  const date = dateText(cost.due, today);
  const details = [trip.title, overdue ? t("fund.ledger.wasDue", { date }) : date];
  if (amount !== null && cost.currency !== currency) {
    details.push(moneyText(outstanding, cost.currency));
  }
  return {
    title: cost.label,
    detail: details.join(" · "),
    value: amount === null ? moneyText(-outstanding, cost.currency) : moneyText(amount, currency),
  };
}

/** Gives the whole rest too, where it is shared or in another currency. */
export function budgetDetail({ trip, stay, date, rest }: BudgetMovement, outlook: Outlook) {
  const details = [stay.place, dateText(date, outlook.today)];
  if (rest !== null && (trip.members.length > 1 || stay.currency !== outlook.currency)) {
    details.push(t("fund.ledger.inAll", { amount: moneyText(rest, stay.currency) }));
  }
  return details.join(" · ");
}
