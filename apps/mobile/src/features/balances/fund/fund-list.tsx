import { router } from "expo-router";
import type { ReactElement } from "react";

import { PageList } from "@/features/shell/page-list";
import { RatesNote } from "@/features/trips/rates-note";
import { monthText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { Column } from "@/ui/layout";
import { GroupHeading, SectionHeading } from "@/ui/section-heading";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { FundChart } from "../chart/fund-chart";
import { FirstFew } from "../first-few";
import { LedgerRow } from "./ledger-row";
import { SinceUpdate } from "./since-update";
import { TodaySummary, UpdateInvitation } from "./today-summary";
import { Troubles } from "./troubles";
import { VerdictNotice } from "./verdict-notice";

export function FundList({ header, tryButton }: { header: ReactElement; tryButton: ReactElement }) {
  const { fund, today } = useOutlook();
  const offline = useOffline();
  const addOneOff = {
    label: t("fund.oneOff.add"),
    disabled: offline,
    onPress: () => router.push("/edit-one-off"),
  };
  return (
    <PageList
      data={fund.comingUp.flatMap((month) => [month, ...month.lines])}
      initialNumToRender={4}
      keyExtractor={(item) => ("month" in item ? `month ${item.month}` : item.movement.id)}
      renderItem={({ item }) =>
        "month" in item ? (
          <GroupHeading title={monthText(item.month, today)} />
        ) : (
          <LedgerRow line={item} />
        )
      }
      ListEmptyComponent={<Text ink="muted">{t("fund.ledger.empty")}</Text>}
      ListHeaderComponent={
        <>
          {header}
          <Column gap="md" style={{ marginTop: SPACE.md }}>
            <UpdateInvitation />
            <FundChart forecast={fund} summary={<TodaySummary />} />
            <VerdictNotice tryButton={tryButton} />
            <RatesNote />
          </Column>
          <Troubles forecast={fund} />
          <SinceUpdate />
          {fund.overdue.length > 0 && <SectionHeading title={t("fund.ledger.overdue")} />}
          <FirstFew items={fund.overdue} first={5}>
            {(line) => <LedgerRow key={line.movement.id} line={line} />}
          </FirstFew>
          <SectionHeading title={t("fund.ledger.comingUp")} action={addOneOff} />
        </>
      }
    />
  );
}
