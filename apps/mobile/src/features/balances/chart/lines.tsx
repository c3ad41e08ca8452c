import type { FundStep } from "@leeway/core";
import { useId } from "react";
import { Defs, G, LinearGradient, Path, Stop } from "react-native-svg";

import { useColors } from "@/ui/theme";

import { chartPaths } from "./paths";
import type { Scales } from "./scales";

export const SOLID = { strokeWidth: 2 };
export const DASHED = { strokeWidth: 1.5, strokeDasharray: "3 3" };

export function Lines({ steps, scales }: { steps: FundStep[]; scales: Scales }) {
  const colors = useColors();
  const wash = useId();
  const { above, below } = chartPaths(steps, scales);
  return (
    <G fill="none" strokeLinejoin="round">
      <Defs>
        <LinearGradient id={wash} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.text} stopOpacity={0.13} />
          <Stop offset="1" stopColor={colors.text} stopOpacity={0.01} />
        </LinearGradient>
      </Defs>
      <Path d={above.fill} fill={`url(#${wash})`} />
      <Path d={below.fill} fill={colors.danger} fillOpacity={0.18} />
      <Path d={above.budgets} stroke={colors.muted} {...DASHED} />
      <Path d={below.budgets} stroke={colors.caution} {...DASHED} />
      <Path d={above.line} stroke={colors.text} {...SOLID} />
      <Path d={below.line} stroke={colors.danger} {...SOLID} />
    </G>
  );
}
