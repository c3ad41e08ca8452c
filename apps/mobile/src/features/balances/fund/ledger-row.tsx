import type { LedgerLine } from "@leeway/core";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import PiggyBank from "lucide-react-native/icons/piggy-bank";

import { ShareTick } from "@/features/payments/share-tick";
import { dateText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import type { Ink } from "@/ui/theme";

import { goToTrip } from "../go-to-trip";
import { OneOffRow } from "./one-off-row";
import { budgetDetail, runningText, shareWords, signedValue } from "./row-words";

/** Matches the chart below zero: red for the projection, amber for the full-budget line. */
function getRunningBalanceInk({ movement, balance, withBudgets }: LedgerLine): Ink {
  if (movement.kind === "budget") return (withBudgets ?? 0) < 0 ? "caution" : "muted";
  return (balance ?? 0) < 0 ? "danger" : "muted";
}

/** Something that will move the fund, with where it leaves each line of the chart. */
export function LedgerRow({ line }: { line: LedgerLine }) {
  const outlook = useOutlook();
  const { currency, today } = outlook;
  const { movement } = line;
  const date = dateText(movement.date, today);
  const running = {
    valueDetail: runningText(line, currency),
    valueDetailInk: getRunningBalanceInk(line),
  };

  switch (movement.kind) {
    case "saving":
      return (
        <ListRow
          leading={<Icon glyph={PiggyBank} ink="muted" />}
          title={t("fund.ledger.saving")}
          detail={date}
          {...signedValue(movement.amount, currency)}
          {...running}
        />
      );
    case "one-off":
      return <OneOffRow entry={movement.entry} {...running} />;
    case "share":
      return (
        <ListRow
          control={<ShareTick trip={movement.trip} cost={movement.cost} />}
          {...shareWords(movement, outlook)}
          detailInk={movement.overdue ? "danger" : "muted"}
          {...running}
          onPress={() => goToTrip(movement.trip)}
        />
      );
    case "budget":
      return (
        <ListRow
          leading={<Icon glyph={CircleDashed} ink="muted" />}
          title={t("fund.ledger.budget")}
          detail={budgetDetail(movement, outlook)}
          {...signedValue(movement.amount, currency)}
          valueInk="muted"
          {...running}
          onPress={() => goToTrip(movement.trip)}
        />
      );
  }
}
