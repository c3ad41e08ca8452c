import type { Friend, FriendOuting } from "@leeway/core";

import { CoverCard } from "@/features/photos/cover-card";
import { countdownText, dotted } from "@/features/trips/trip-text";
import { spanText } from "@/i18n/dates";
import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { Faces } from "./faces";

function goingText(going: Friend[], withUser: boolean) {
  const names = [...(withUser ? [t("friends.you")] : []), ...going.map(({ name }) => name)];
  const [first = "", second = "", third = ""] = names;
  const count = names.length;
  return t("friends.going", { count, first, second, third, more: numberText(count - 2) });
}

/** It opens only if the user is on the trip too. */
export function OutingCard({ outing }: { outing: FriendOuting }) {
  const { trip, places, going } = outing;
  const { today, tripById } = useOutlook();
  const joined = tripById.has(trip.id);
  const route = places.join(", ");
  return (
    <CoverCard trip={trip} tag={countdownText(outing)} closed={!joined}>
      <Text variant="heading" numberOfLines={2}>
        {trip.title}
      </Text>
      <Text variant="caption" ink="muted" numberOfLines={3}>
        {dotted(spanText(outing, today), route !== trip.title && route)}
      </Text>
      <Row gap="sm" style={{ marginTop: SPACE.xs }}>
        <Faces people={going} size={24} />
        <Text variant="caption">{goingText(going, joined)}</Text>
      </Row>
    </CoverCard>
  );
}
