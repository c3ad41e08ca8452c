import { coverIndex } from "@leeway/core";
import { View } from "react-native";

import { Avatar } from "@/ui/avatar";
import { Row } from "@/ui/layout";
import { defineStyles } from "@/ui/theme";
import { DEEP_HUES, RADIUS } from "@/ui/tokens";

const MOST_FACES = 3;
const RING = 2;

/** The name picks the colour, since it is all that a link tells of its sharer. */
export function Face({ name, size }: { name: string; size?: number }) {
  return <Avatar name={name} hue={coverIndex(name, DEEP_HUES.length)} size={size} />;
}

/** The first few people, overlapping. */
export function Faces({ people, size }: { people: { id: string; name: string }[]; size: number }) {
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
