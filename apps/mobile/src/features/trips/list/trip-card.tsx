import type { TripOutlook } from "@leeway/core";
import { StyleSheet } from "react-native";

import { CoverCard } from "@/features/photos/cover-card";
import { useOutlook } from "@/store/hooks";
import { Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { countdownText, priceText, unearnedText, whenText } from "../trip-text";
import { gapText, VerdictBadge } from "../verdict";

export function TripCard({ figures }: { figures: TripOutlook }) {
  const outlook = useOutlook();
  const { trip, funding } = figures;
  const cautions = [
    funding?.verdict.kind === "gap" && gapText(funding.verdict, outlook),
    unearnedText(figures, outlook.leave),
  ].filter(Boolean);

  return (
    <CoverCard trip={trip} tag={countdownText(figures)}>
      <Row spread wrap style={styles.line}>
        <Text variant="heading" numberOfLines={2} style={styles.title}>
          {trip.title}
        </Text>
        {funding && <VerdictBadge verdict={funding.verdict} />}
      </Row>
      <Row spread wrap style={styles.line}>
        <Text variant="caption" ink="muted">
          {whenText(figures, outlook.today)}
        </Text>
        <Text variant="caption" ink="muted">
          {priceText(figures, outlook.currency)}
        </Text>
      </Row>
      {cautions.length > 0 && (
        <Text variant="caption" ink="caution">
          {cautions.join("\n")}
        </Text>
      )}
    </CoverCard>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: SPACE.md, rowGap: SPACE.xs },
  title: { flexGrow: 1, flexBasis: "50%" },
});
