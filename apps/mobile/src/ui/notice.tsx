import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "./button";
import { type Glyph, Icon } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { type Tone, useTone } from "./theme";
import { RADIUS, SPACE } from "./tokens";
import { useAnnouncement } from "./use-announcement";

/** Colour never speaks alone. */
const GLYPHS = { danger: CircleAlert, caution: TriangleAlert, good: Check, neutral: Info };

interface BadgeProps {
  tone: Tone;
  title: string;
  glyph?: Glyph;
}

export function Badge({ tone, title, glyph }: BadgeProps) {
  const { ink, fill } = useTone(tone);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      <Icon glyph={glyph ?? GLYPHS[tone]} size={14} ink={ink} />
      <Text variant="tag" ink={ink}>
        {title}
      </Text>
    </Row>
  );
}

interface NoticeProps extends BadgeProps {
  message?: string;
  /** Screen readers announce it as it appears. */
  alert?: boolean;
  /** A text button at the end of the title row. */
  action?: { label: string; onPress: () => void };
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ tone, title, glyph, message, alert, action, children }: NoticeProps) {
  const { ink, fill } = useTone(tone);
  useAnnouncement(alert && title);
  return (
    <Column
      gap="xs"
      role={alert ? "alert" : undefined}
      style={[styles.notice, action && styles.withAction, { backgroundColor: fill }]}
    >
      <Row wrap style={styles.header}>
        <Row grow gap="sm" align="flex-start" style={styles.title}>
          <View style={styles.glyph}>
            <Icon glyph={glyph ?? GLYPHS[tone]} size={18} ink={ink} />
          </View>
          <Text variant={message ? "strong" : "label"} ink={tone === "neutral" ? "text" : ink}>
            {title}
          </Text>
        </Row>
        {action && <Button kind="link" {...action} />}
      </Row>
      {message ? <Text style={styles.message}>{message}</Text> : null}
      {children ? (
        <Row gap="sm" wrap style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
  notice: { padding: SPACE.md, borderRadius: RADIUS.lg },
  withAction: { paddingVertical: SPACE.sm },
  header: { columnGap: SPACE.md },
  // At large font scales, `action` wraps below the title.
  title: { minWidth: "50%" },
  glyph: { paddingTop: 1 },
  message: { fontSize: 14, lineHeight: 20 },
  actions: { marginTop: SPACE.sm },
});
