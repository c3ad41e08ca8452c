import type { LeaveYear } from "@leeway/core";
import { View } from "react-native";

import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useToday } from "@/store/hooks";
import { Column, Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import { defineStyles, hueOf, useColors } from "@/ui/theme";
import { RADIUS } from "@/ui/tokens";

/** With more parts than this, the gaps would take up the bar. */
const MOST_PARTS_WITH_GAPS = 30;

/** The year's days from left to right: taken (paler), booked, then free. */
export function LeaveBar({ year }: { year: LeaveYear }) {
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const { taken, booked, free, overbooked } = year;
  const parts = year.lines.filter((line) => line.days < 0);
  return (
    <Column gap="xs">
      <View aria-hidden style={[styles.bar, parts.length <= MOST_PARTS_WITH_GAPS && styles.gaps]}>
        {parts.map((line) => (
          <View
            key={line.id}
            style={{
              flexGrow: weightOf(-line.days),
              opacity: line.date <= today ? 0.5 : 1,
              backgroundColor:
                line.kind === "trip" ? hueOf(colors.hues, line.trip.hue) : colors.muted,
            }}
          />
        ))}
        {(free > 0 || parts.length === 0) && (
          <View style={[styles.free, { flexGrow: weightOf(free) || 1 }]} />
        )}
      </View>
      <Row spread gap="md" align="flex-start">
        <Text variant="caption" ink="muted">
          {t("leave.used", { taken: numberText(taken), booked: numberText(booked) })}
        </Text>
        <Text variant="caption" ink={overbooked > 0 ? "caution" : "muted"}>
          {overbooked > 0
            ? t("leave.over", { number: numberText(overbooked) })
            : t("leave.free", { number: numberText(free) })}
        </Text>
      </Row>
    </Column>
  );
}

/** Flex factors that sum to less than one would leave part of the bar empty. */
const weightOf = (days: number) => days * 1000;

const useStyles = defineStyles((colors) => ({
  bar: { height: 14, flexDirection: "row", borderRadius: RADIUS.round, overflow: "hidden" },
  gaps: { gap: 2 },
  free: { backgroundColor: colors.border },
}));
