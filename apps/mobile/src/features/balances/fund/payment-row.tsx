import type { Cost, FundEntry, Trip } from "@leeway/core";
import CircleCheck from "lucide-react-native/icons/circle-check";

import { markAlreadyOut, untickShare } from "@/data/payments";
import { useWrite } from "@/features/forms/use-write";
import { dateText } from "@/i18n/dates";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { ask } from "@/platform/ask";
import { useOffline, useOutlook } from "@/store/hooks";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { showSnack } from "@/ui/snackbar";

export interface Payment {
  entry: FundEntry;
  /** Missing once the cost is deleted, or the user has left its trip. */
  paidFor?: { trip: Trip; cost: Cost };
}

/** What a tick took from the fund. A press offers the ways to put it back. */
export function PaymentRow({ entry, paidFor }: Payment) {
  const { currency, today } = useOutlook();
  const offline = useOffline();
  const { run } = useWrite();
  const facts = { amount: moneyText(-entry.amount, currency), date: dateText(entry.date, today) };
  const when = t(entry.byOwner ? "fund.since.byOwner" : "fund.since.paid", facts);

  async function offerChoices() {
    const choice = await ask({
      title: entry.label,
      message: t("fund.since.question", facts),
      choices: paidFor
        ? [
            { label: t("fund.since.unpaid"), answer: "untick" },
            { label: t("payments.alreadyOut"), answer: "put back" },
          ]
        : [{ label: t("fund.since.putBack"), answer: "put back" }],
    });
    if (choice === "untick" && paidFor) {
      const { trip, cost } = paidFor;
      // `back_to` keeps the share's earlier payments, which may already be settled.
      await run(
        () => untickShare({ cost_id: cost.id, seat: trip.seat, today, back_to: entry.paidBefore }),
        () => showSnack(t("payments.unticked", { label: cost.label })),
      );
    }
    if (choice === "put back") {
      await run(
        () => markAlreadyOut({ entry_id: entry.id }),
        () => showSnack(t("fund.since.back", facts)),
      );
    }
  }

  return (
    <ListRow
      leading={<Icon glyph={CircleCheck} ink="good" />}
      title={entry.label}
      detail={paidFor ? `${paidFor.trip.title} · ${when}` : when}
      value={moneyText(entry.amount, currency)}
      valueDetail={offline ? undefined : t("fund.since.change")}
      valueDetailInk="link"
      disabled={offline}
      onPress={offerChoices}
    />
  );
}
