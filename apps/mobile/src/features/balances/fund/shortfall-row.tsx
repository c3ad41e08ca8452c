import { findShortfallCause, type Outlook, type Shortfall } from "@leeway/core";

import { CoverThumb } from "@/features/photos/cover";
import { dateText } from "@/i18n/dates";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { Column, Row } from "@/ui/layout";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { defineStyles } from "@/ui/theme";
import { SPACE } from "@/ui/tokens";

import { goToTrip } from "../go-to-trip";

/** Unlike a `ListRow`, its captions run under the amount, because they are too long for a column. */
export function ShortfallRow({ shortfall }: { shortfall: Shortfall }) {
  const styles = useStyles();
  const outlook = useOutlook();
  const { currency, today, fund } = outlook;
  const { trip, amount, date, backAboveZero } = shortfall;
  // `fund.fix` is null while a rate is missing, and the recovery date is then unknown.
  const recovery = backAboveZero
    ? t("fund.troubles.backAboveZero", { date: dateText(backAboveZero, today) })
    : fund.fix && t("fund.troubles.staysBelowZero");

  return (
    <Tappable onPress={() => goToTrip(trip)} style={styles.row}>
      <CoverThumb trip={trip} />
      <Column grow>
        <Row spread wrap style={styles.line}>
          <Text variant="label" numberOfLines={2}>
            {trip.title}
          </Text>
          <Text variant="label" ink="danger" tabular>
            {moneyText(-amount, currency)}
          </Text>
        </Row>
        <Row spread wrap style={styles.line}>
          <Text variant="caption" ink="muted">
            {date === today
              ? t("fund.troubles.underWay")
              : t("fund.troubles.starts", { date: dateText(date, today) })}
          </Text>
          {recovery ? (
            <Text variant="caption" ink="muted">
              {recovery}
            </Text>
          ) : null}
        </Row>
        <Text variant="caption" ink="muted">
          {formatCause(shortfall, outlook)}
        </Text>
      </Column>
    </Tappable>
  );
}

function formatCause(shortfall: Shortfall, outlook: Outlook) {
  const cause = findShortfallCause(shortfall, outlook);
  if (!cause) return t("fund.troubles.alreadyBelowZero");
  return t("fund.troubles.largestCost", {
    label: cause.cost.label,
    amount: moneyText(-(cause.amount ?? 0), outlook.currency),
  });
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  line: { columnGap: SPACE.sm },
}));
