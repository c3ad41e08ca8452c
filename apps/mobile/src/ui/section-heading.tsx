import { StyleSheet } from "react-native";

import { Button } from "./button";
import { Row } from "./layout";
import { Text } from "./text";
import { SPACE, TOUCH_TARGET } from "./tokens";

interface Props {
  title: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
}

export function SectionHeading({ title, action }: Props) {
  return (
    <Row spread gap="md" style={styles.section}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {action && <Button kind="link" {...action} />}
    </Row>
  );
}

/** A quiet heading inside a section, such as a month. */
export function GroupHeading({ title }: { title: string }) {
  return (
    <Text variant="tag" ink="muted" level={3} style={styles.group}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { minHeight: TOUCH_TARGET, marginTop: SPACE.sm },
  group: { paddingTop: SPACE.md },
});
