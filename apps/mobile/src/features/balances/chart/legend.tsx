import Svg, { Line, type LineProps } from "react-native-svg";

import { t } from "@/i18n/translate";
import { Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import { useColors } from "@/ui/theme";

import { DASHED, SOLID } from "./lines";

export function Legend() {
  const colors = useColors();
  return (
    <Row gap="lg">
      <Key label={t("fund.chart.costsLine")} stroke={colors.text} {...SOLID} />
      <Key label={t("fund.chart.budgetsLine")} stroke={colors.muted} {...DASHED} />
    </Row>
  );
}

function Key({ label, ...stroke }: LineProps & { label: string }) {
  return (
    <Row gap="sm" style={{ flexShrink: 1 }}>
      <Svg aria-hidden width={15} height={2}>
        <Line x1={0} x2={15} y1={1} y2={1} {...stroke} />
      </Svg>
      <Text variant="caption" ink="muted">
        {label}
      </Text>
    </Row>
  );
}
