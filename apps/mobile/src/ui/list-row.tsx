import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";
import { defineStyles, type Ink } from "./theme";
import { RADIUS, SPACE } from "./tokens";

export interface ListRowProps {
  title: string;
  detail?: string;
  detailInk?: Ink;
  /** A muted line below `detail`. */
  footnote?: string;
  /** The colour of a dot before the title. */
  dot?: string;
  value?: string;
  valueInk?: Ink;
  valueDetail?: string;
  valueDetailInk?: Ink;
  /** A control of its own, such as a tick. It stays outside the row's press area. */
  control?: ReactNode;
  /** An icon or a photo. */
  leading?: ReactNode;
  /** A control of its own at the far end. */
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  /** The row stays readable, but can't be pressed. */
  disabled?: boolean;
}

export function ListRow({ title, detail, value, valueDetail, onPress, ...props }: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {props.leading}
      <View style={styles.columns}>
        <View style={styles.words}>
          <View style={styles.titleLine}>
            {props.dot ? <View style={[styles.dot, { backgroundColor: props.dot }]} /> : null}
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
          </View>
          {detail ? (
            <Text variant="caption" ink={props.detailInk ?? "muted"}>
              {detail}
            </Text>
          ) : null}
          {props.footnote ? (
            <Text variant="caption" ink="muted">
              {props.footnote}
            </Text>
          ) : null}
        </View>
        {value ? (
          <View style={styles.figures}>
            <Text variant="label" ink={props.valueInk} align="right" tabular>
              {value}
            </Text>
            {valueDetail ? (
              <Text variant="caption" ink={props.valueDetailInk ?? "muted"} align="right" tabular>
                {valueDetail}
              </Text>
            ) : null}
          </View>
        ) : null}
      </View>
      {props.chevron && !props.disabled && <Icon glyph={ChevronRight} size={18} ink="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {props.control}
      {onPress ? (
        <Tappable onPress={onPress} disabled={props.disabled} style={styles.content}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {props.trailing}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 56,
    paddingVertical: SPACE.sm,
    opacity: 1,
  },
  // `figures` wraps to its own line when it would leave `words` less than its `flexBasis`.
  columns: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: "36%" },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
  figures: { maxWidth: "100%" },
}));
