import Copy from "lucide-react-native/icons/copy";

import { t } from "@/i18n/translate";
import { copyText } from "@/platform/share-by-copy";
import { IconButton } from "@/ui/icon-button";
import { Column, Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import { defineStyles } from "@/ui/theme";
import { RADIUS, SPACE } from "@/ui/tokens";

import { codeText } from "./links";

export function CopyBox({ kind, value }: { kind: "code" | "link"; value: string }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.box}>
      <Column grow>
        <Text variant="caption" ink="muted">
          {t(`sharing.${kind}.label`)}
        </Text>
        {kind === "code" ? (
          <Text variant="display" selectable style={styles.code}>
            {codeText(value)}
          </Text>
        ) : (
          <Text selectable numberOfLines={1}>
            {value}
          </Text>
        )}
      </Column>
      <IconButton
        glyph={Copy}
        label={t(`sharing.${kind}.copy`)}
        onPress={() => copyText(value, t(`sharing.${kind}.copied`))}
      />
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  box: {
    padding: SPACE.md,
    paddingEnd: SPACE.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.fill,
  },
  code: { fontWeight: "600", letterSpacing: 1 },
}));
