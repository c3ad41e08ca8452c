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

/** The most characters that fit half of a small phone at full size. */
const SHORT_FIGURE = 6;

export function LeaveFigures({ year }: { year: LeaveYear }) {
  const { leave, today } = useOutlook();
  const { nextAccrual: next } = leave;
  const current = year === leave.thisYear;
  return (
    <Column>
      <Row gap="md" align="flex-start">
        {current ? (
          <DaysFigure label={t("leave.availableToday")} days={leave.availableToday} />
        ) : (
          <DaysFigure label={t("leave.carriedOver")} days={year.carriedIn} />
        )}
        <DaysFigure label={leftAtEndText(year)} days={year.leftAtEnd} />
      </Row>
      {current && next && (
        <Text variant="caption" ink="muted">
          {t("leave.nextAccrual", { days: daysText(next.days), date: dateText(next.date, today) })}
        </Text>
      )}
      {!current && (
        <Text variant="caption" ink="muted">
          {t("leave.yearAllowance", { days: daysText(year.allowance) })}
        </Text>
      )}
    </Column>
  );
}

function DaysFigure({ label, days }: { label: string; days: number }) {
  const figure = numberText(days);
  return (
    <Column grow accessible role="group" aria-label={`${label}: ${daysText(days)}`}>
      <Text variant="caption" ink="muted">
        {label}
      </Text>
      <Row wrap align="baseline" style={styles.figure}>
        <Text
          variant="figure"
          ink={days < 0 ? "caution" : "text"}
          style={figure.length > SHORT_FIGURE && styles.long}
        >
          {figure}
        </Text>
        <Text variant="label" ink="muted">
          {t("leave.unit", { count: days })}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { columnGap: SPACE.sm }, long: { fontSize: 26 } });
