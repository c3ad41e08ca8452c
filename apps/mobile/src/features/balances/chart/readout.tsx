import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import type { Ink } from "@/ui/theme";
import { SPACE, TOUCH_TARGET } from "@/ui/tokens";

/** Past this many characters a figure is set smaller, to fit a narrow phone. */
const LONGEST = { besideButton: 9, alone: 13 };
/** Where a fixed line is a rounding error too tall for its frame, iOS shrinks its text to nothing. */
const LINE_HEIGHT = Platform.OS === "ios" ? undefined : TOUCH_TARGET;

export interface ReadoutProps {
  label: string;
  figure: string;
  ink?: Ink;
  detail: string;
  /** Keeps to three lines, so that what is under it never moves. */
  steady?: boolean;
  /** A button beside the figure. */
  children?: ReactNode;
}

/** The large figure above the chart. */
export function Readout({ label, figure, ink, detail, steady, children }: ReadoutProps) {
  const long = figure.length > (children ? LONGEST.besideButton : LONGEST.alone);
  return (
    <View>
      <Text variant="caption" ink="muted">
        {label}
      </Text>
      <Row spread wrap style={{ minHeight: TOUCH_TARGET, columnGap: SPACE.sm, marginBottom: 2 }}>
        <Text
          variant="figure"
          ink={ink}
          tabular={!children}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[{ lineHeight: LINE_HEIGHT }, long && { fontSize: 26 }]}
        >
          {figure}
        </Text>
        {children}
      </Row>
      <Text variant="caption" ink="muted" numberOfLines={steady ? 1 : undefined}>
        {detail}
      </Text>
    </View>
  );
}
