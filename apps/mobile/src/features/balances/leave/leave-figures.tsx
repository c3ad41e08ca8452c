import type { LeaveYear } from "@leeway/core";
import { StyleSheet } from "react-native";

import { dateText } from "@/i18n/dates";
import { daysText, numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { Column, Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { leftAtEndText } from "./leave-words";

export function LeaveFigures({ year }: { year: LeaveYear }) {
  const { leave, today } = useOutlook();
  const { nextAccrual: next } = leave;
  return (
    <Row gap="md" align="flex-start">
      {year === leave.thisYear ? (
        <DaysFigure
          label={t("leave.availableToday")}
          days={leave.availableToday}
          note={
            next &&
            t("leave.nextAccrual", { days: daysText(next.days), date: dateText(next.date, today) })
          }
        />
      ) : (
        <DaysFigure label={t("leave.carriedOver")} days={year.carriedIn} />
      )}
      <DaysFigure label={leftAtEndText(year)} days={year.leftAtEnd} />
    </Row>
  );
}

function DaysFigure({ label, days, note }: { label: string; days: number; note?: string | null }) {
  const spoken = `${label}: ${daysText(days)}`;
  return (
    <Column grow accessible role="group" aria-label={note ? `${spoken}, ${note}` : spoken}>
      <Text variant="caption" ink="muted">
        {label}
      </Text>
      <Row wrap align="baseline" style={styles.figure}>
        <Text variant="figure" ink={days < 0 ? "caution" : "text"}>
          {numberText(days)}
        </Text>
        <Text variant="label" ink="muted">
          {t("leave.unit", { count: days })}
        </Text>
      </Row>
      {note ? (
        <Text variant="caption" ink="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { columnGap: SPACE.sm } });
