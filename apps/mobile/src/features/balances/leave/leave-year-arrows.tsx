import { type DaySpan, LIMITS } from "@leeway/core";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";

import { spanText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { IconButton } from "@/ui/icon-button";
import { Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

interface Props {
  year: DaySpan;
  yearsAhead: number;
  onChange: (yearsAhead: number) => void;
}

export function LeaveYearArrows({ year, yearsAhead, onChange }: Props) {
  return (
    <Row spread style={styles.row}>
      <IconButton
        glyph={ChevronLeft}
        label={t("leave.earlierYear")}
        disabled={yearsAhead === 0}
        onPress={() => onChange(yearsAhead - 1)}
      />
      <Text variant="strong" level={2} align="center" aria-live="polite" style={styles.dates}>
        {spanText(year)}
      </Text>
      <IconButton
        glyph={ChevronRight}
        label={t("leave.laterYear")}
        disabled={year.end >= LIMITS.lastDay}
        onPress={() => onChange(yearsAhead + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACE.md },
  dates: { letterSpacing: -0.3 },
});
