import type { Friend, FriendOuting } from "@leeway/core";
import { StyleSheet } from "react-native";

import { Cover } from "@/features/photos/cover";
import { spanText } from "@/i18n/dates";
import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { Column, Panel, Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { Faces } from "./faces";

function goingText(going: Friend[], withUser: boolean) {
  const names = [...(withUser ? [t("friends.you")] : []), ...going.map(({ name }) => name)];
  const [first = "", second = "", third = ""] = names;
  const count = names.length;
  return t("friends.going", { count, first, second, third, more: numberText(count - 2) });
}

export function OutingCard({ outing }: { outing: FriendOuting }) {
  const { trip, places, going } = outing;
  const { today, tripById } = useOutlook();
  const route = places.join(", ");
  return (
    <Panel role="article" aria-label={trip.title} style={styles.card}>
      <Cover trip={trip} style={styles.photo} />
      <Column gap="sm" style={styles.words}>
        <Column>
          <Text variant="heading" numberOfLines={2}>
            {trip.title}
          </Text>
          <Text variant="caption" ink="muted" numberOfLines={3}>
            {spanText(outing, today)}
            {route === trip.title ? "" : ` · ${route}`}
          </Text>
        </Column>
        <Row gap="sm">
          <Faces people={going} size={22} />
          <Text variant="caption">{goingText(going, tripById.has(trip.id))}</Text>
        </Row>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: SPACE.md, overflow: "hidden" },
  photo: { height: 126 },
  words: { padding: SPACE.md },
});
