import { type Cost, type Fund, type Share, tickMustAsk } from "@leeway/core";

import { dateText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { ask } from "@/platform/ask";

/** Whether ticking the user's own share takes it from their fund. Null if they cancel. */
export async function askIfFromFund(cost: Pick<Cost, "label" | "due">, fund: Fund) {
  if (!tickMustAsk(cost, fund)) return true;
  return ask({
    title: t("payments.source.title"),
    message: t("payments.source.message", {
      label: cost.label,
      due: dateText(cost.due),
      updated: dateText(fund.openingDate),
    }),
    choices: [
      { label: t("payments.takeFromFund"), answer: true },
      { label: t("payments.alreadyOut"), answer: false },
    ],
  });
}

/** Whether unticking returns money that a balance update has settled. Null if they cancel. */
export async function askIfCameBack({ label }: Pick<Cost, "label">, share?: Share) {
  if (!share?.settled) return false;
  return ask({
    title: t("payments.refund.title"),
    message: t("payments.refund.message", { label }),
    choices: [
      { label: t("payments.refund.yes"), answer: true },
      { label: t("payments.refund.no"), answer: false },
    ],
  });
}
