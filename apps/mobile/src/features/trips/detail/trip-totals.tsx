import { type Converted, type TripOutlook, uncostedPart } from "@leeway/core";
import { StyleSheet, View } from "react-native";

import { dateText } from "@/i18n/dates";
import { daysText, moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { Panel, Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import type { Ink } from "@/ui/theme";

import { RatesNote } from "../rates-note";
import { ownShareText } from "../trip-text";

export function TripTotals({ figures }: { figures: TripOutlook }) {
  const { currency, today } = useOutlook();
  const { total, funding, stays, leaveDays } = figures;
  const uncosted = funding && uncostedPart(stays);

  const shown = (amount: Converted): { value: string; ink?: Ink } =>
    amount === null
      ? { value: t("trips.detail.noRate"), ink: "muted" }
      : { value: moneyText(amount, currency), ink: amount < 0 ? "danger" : "text" };

  return (
    <Panel gap="sm">
      <Row gap="sm" wrap align="flex-start">
        <Figure label={t("trips.detail.total")} {...shown(total)} />
        <Figure label={t("trips.detail.share")} value={ownShareText(figures, currency)} />
        {funding ? (
          <Figure
            label={
              funding.judgedOn === today
                ? t("trips.detail.fundToday")
                : t("trips.detail.fundOn", { date: dateText(funding.judgedOn, today) })
            }
            {...shown(funding.balance)}
          />
        ) : (
          <Figure label={t("trips.detail.leaveUsed")} value={daysText(leaveDays)} />
        )}
      </Row>
      {uncosted ? (
        <Text variant="caption" ink="muted">
          {t("trips.detail.uncosted", { amount: moneyText(uncosted, currency) })}
        </Text>
      ) : null}
      <RatesNote />
    </Panel>
  );
}

function Figure({ label, value, ink }: { label: string; value: string; ink?: Ink }) {
  return (
    <View accessible role="group" style={styles.figure}>
      <Text variant="caption" ink="muted">
        {label}
      </Text>
      <Text variant="heading" ink={ink}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, maxWidth: "100%" } });
