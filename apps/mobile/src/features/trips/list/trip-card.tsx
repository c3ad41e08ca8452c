import type { TripOutlook } from "@leeway/core";
import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { useOutlook } from "@/store/hooks";
import { Row } from "@/ui/layout";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { countdownText, priceText, unearnedText, whenText } from "../trip-text";
import { gapText, VerdictBadge } from "../verdict";
import { PhotoCard } from "./photo-card";

export function TripCard({ figures }: { figures: TripOutlook }) {
  const outlook = useOutlook();
  const { trip, funding } = figures;
  const cautions = [
    funding?.verdict.kind === "gap" && gapText(funding.verdict, outlook),
    unearnedText(figures, outlook.leave),
  ].filter(Boolean);

  return (
    <Tappable onPress={() => router.navigate(`/trip/${trip.id}`)} style={styles.card}>
      <PhotoCard trip={trip} tag={countdownText(figures)}>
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
      </PhotoCard>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.lg },
  line: { columnGap: SPACE.md, rowGap: SPACE.xs },
  title: { flexGrow: 1, flexBasis: 120 },
});
