import type { Friend } from "@leeway/core";
import { View } from "react-native";

import { usePlan } from "@/store/hooks";
import { Avatar } from "@/ui/avatar";
import { Row } from "@/ui/layout";
import { defineStyles } from "@/ui/theme";
import { RADIUS } from "@/ui/tokens";

const MOST_FACES = 3;
const RING = 2;

/** Friends take the hues in turn, by name, which is all that a link tells of its sharer. */
export function Face({ name, size }: { name: string; size?: number }) {
  const place = usePlan().friends.findIndex((friend) => friend.name === name);
  return <Avatar name={name} hue={place + 1} size={size} />;
}

/** The first few people, overlapping. */
export function Faces({ people, size }: { people: Friend[]; size: number }) {
  const styles = useStyles();
  return (
    <Row style={styles.faces}>
      {people.slice(0, MOST_FACES).map(({ id, name }, index) => (
        <View key={id} style={[styles.ring, index > 0 && { marginStart: -size / 3 }]}>
          <Face name={name} size={size} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  faces: { margin: -RING },
  ring: { padding: RING, borderRadius: RADIUS.round, backgroundColor: colors.background },
}));
