import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";

import { t } from "@/i18n/translate";

import { IconButton } from "./icon-button";
import { Row } from "./layout";
import { Text } from "./text";
import { SPACE } from "./tokens";

export function SheetHeading({ title, onClose }: { title: string; onClose: () => void }) {
  return (
    <Row spread gap="sm" collapsable={false} style={styles.heading}>
      <Text variant="heading" level={2} numberOfLines={2}>
        {title}
      </Text>
      <IconButton glyph={X} label={t("common.close")} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingStart: SPACE.lg,
    paddingEnd: SPACE.xs,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
});
