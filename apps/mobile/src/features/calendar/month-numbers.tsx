import { type Day, dayOfMonth, groupedBy } from "@leeway/core";
import { StyleSheet, Text as Span, View } from "react-native";

import { shortMonthText } from "@/i18n/dates";
import { Text } from "@/ui/text";
import { useColors } from "@/ui/theme";
import { ON_PHOTO } from "@/ui/tokens";

import type { TripsByDay } from "./bars";
import { type DayCell, type MonthBox, NAME_HEIGHT, WEEK_HEIGHT } from "./year-layout";

interface Props {
  month: MonthBox;
  cellWidth: number;
  byDay: TripsByDay;
  today: Day;
}

/** A month's name and days. Each weekday is one text of several lines, to keep native views few. */
export function MonthNumbers({ month, cellWidth, byDay, today }: Props) {
  const { muted, onPrimary } = useColors();
  const fontSize = Math.max(8, Math.floor(cellWidth * 0.6));

  const inks = {
    free: { color: muted, fontWeight: "400" },
    away: { color: ON_PHOTO.text, fontWeight: "500" },
    today: { color: onPrimary, fontWeight: "500" },
  } as const;
  const inkOn = (day = "") => inks[day === today ? "today" : byDay.has(day) ? "away" : "free"];

  // Only a day that differs from the top one needs a span, so a full year costs no more to draw.
  function line({ day }: DayCell, index: number, [top]: DayCell[]) {
    const text = `${index > 0 ? "\n" : ""}${dayOfMonth(day)}`;
    if (inkOn(day) === inkOn(top?.day)) return text;
    return (
      <Span key={day} style={inkOn(day)}>
        {text}
      </Span>
    );
  }

  return (
    <View style={[styles.month, { left: month.x, top: month.y, width: cellWidth * 7 }]}>
      <Text variant="strong" numberOfLines={1} allowFontScaling={false} style={styles.name}>
        {shortMonthText(month.first)}
      </Text>
      {[...groupedBy(month.cells, (cell) => cell.column)].map(([column, cells]) => (
        <Text
          key={column}
          align="center"
          allowFontScaling={false}
          style={[
            styles.weekday,
            inkOn(cells[0]?.day),
            {
              fontSize,
              // Twice the cell's width, so that no font can wrap a number.
              width: cellWidth * 2,
              left: cellWidth * (column - 0.5),
              top: (cells[0]?.y ?? 0) - month.y,
            },
          ]}
        >
          {cells.map(line)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { position: "absolute" },
  name: { fontSize: 14, lineHeight: NAME_HEIGHT },
  weekday: {
    position: "absolute",
    lineHeight: WEEK_HEIGHT,
    // Tight digits leave a gap between one day and the next.
    letterSpacing: -0.3,
    includeFontPadding: false,
  },
});
