import type { CurrencyCode } from "@leeway/core";
import { G, Line, Text } from "react-native-svg";

import { t } from "@/i18n/translate";
import { useColors } from "@/ui/theme";
import { FONT_FAMILY } from "@/ui/tokens";

import { axisAmountText, axisDateText } from "./axis-text";
import { CHART_HEIGHT, type Scales } from "./scales";

const DATES_BASELINE = CHART_HEIGHT - 8;

interface Props {
  scales: Scales;
  /** Of the plot and the amounts beside it. */
  width: number;
  currency: CurrencyCode;
}

export function Axes({ scales, width, currency }: Props) {
  const colors = useColors();
  return (
    <G fill={colors.muted} fontFamily={FONT_FAMILY} fontSize={11}>
      {scales.amounts.map((amount) => {
        const y = scales.y(amount);
        const stroke = amount === 0 ? colors.outline : colors.divider;
        return (
          <G key={amount}>
            <Line x1={0} x2={scales.width} y1={y} y2={y} stroke={stroke} />
            <Text x={width} y={y + 4} textAnchor="end">
              {axisAmountText(amount, currency)}
            </Text>
          </G>
        );
      })}
      <Text x={0} y={DATES_BASELINE}>
        {t("fund.chart.today")}
      </Text>
      {scales.halfYears.map((day) => (
        <Text key={day} x={scales.x(day)} y={DATES_BASELINE} textAnchor="middle">
          {axisDateText(day)}
        </Text>
      ))}
    </G>
  );
}
