import type { FundEntry } from "@leeway/core";
import { router } from "expo-router";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpFromLine from "lucide-react-native/icons/arrow-up-from-line";

import { dateText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { Icon } from "@/ui/icon";
import { ListRow, type ListRowProps } from "@/ui/list-row";

import { signedValue } from "./row-words";

export function OneOffRow({ entry, ...row }: { entry: FundEntry } & Partial<ListRowProps>) {
  const { currency, today } = useOutlook();
  const offline = useOffline();
  return (
    <ListRow
      leading={<Icon glyph={entry.amount > 0 ? ArrowDownToLine : ArrowUpFromLine} ink="muted" />}
      title={entry.label}
      detail={`${t("fund.oneOff.name")} · ${dateText(entry.date, today)}`}
      {...signedValue(entry.amount, currency)}
      disabled={offline}
      onPress={() => router.push({ pathname: "/edit-one-off", params: { entryId: entry.id } })}
      {...row}
    />
  );
}
