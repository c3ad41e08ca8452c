import type { ReactNode } from "react";
import { View } from "react-native";

import { Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import type { Ink } from "@/ui/theme";

const LONG_FIGURE = 11;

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
  return (
    <View>
      <Text variant="caption" ink="muted">
        {label}
      </Text>
      <Row spread wrap style={{ columnGap: 8 }}>
        <Text
          variant="figure"
          ink={ink}
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[{ lineHeight: 44 }, figure.length > LONG_FIGURE && { fontSize: 26 }]}
        >
          {figure}
        </Text>
        {children}
      </Row>
      <Text
        variant="caption"
        ink="muted"
        numberOfLines={steady ? 1 : undefined}
        ellipsizeMode="middle"
      >
        {detail}
      </Text>
    </View>
  );
}
