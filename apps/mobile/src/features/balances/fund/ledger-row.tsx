import type { LedgerLine } from "@leeway/core";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import PiggyBank from "lucide-react-native/icons/piggy-bank";

import { ShareTick } from "@/features/payments/share-tick";
import { dateText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";

import { goToTrip } from "../go-to-trip";
import { OneOffRow } from "./one-off-row";
import { budgetDetail, getRunningBalanceProps, shareWords, signedValue } from "./row-words";

/** Something that will move the fund, with where it leaves each line of the chart. */
export function LedgerRow({ line }: { line: LedgerLine }) {
  const outlook = useOutlook();
  const { currency, today } = outlook;
  const { movement } = line;
  const date = dateText(movement.date, today);
  const running = getRunningBalanceProps(line, currency);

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
          valueInk={(line.withBudgets ?? 0) < 0 ? "caution" : "muted"}
          {...running}
          onPress={() => goToTrip(movement.trip)}
        />
      );
  }
}
