import type { Minor } from "@leeway/core";
import { StyleSheet, View } from "react-native";

import { AmountField } from "@/features/forms/fields";
import { currencySymbol, moneyText, typedAmount } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { Slider } from "@/platform/slider";
import { useOutlook } from "@/store/hooks";
import { Row } from "@/ui/layout";

import type { SliderRange } from "./slider-range";
import type { TrialEditor } from "./use-trial";

const CHARACTER_WIDTH = 10;
const FIELD_PADDING = 36;

interface Props {
  editor: TrialEditor;
  name: "monthlySaving" | "oneOff";
  label: string;
  amount: Minor;
  range: SliderRange;
}

/** One amount, to be typed exactly or slid through round figures. */
export function AmountSlider({ editor: { control, form }, name, label, amount, range }: Props) {
  const { currency } = useOutlook();
  const { step, notches } = range;
  // Sized for the slider's maximum, so that the layout is stable during a drag.
  const longestText = currencySymbol(currency) + typedAmount(step * notches, currency);
  const minWidth = longestText.length * CHARACTER_WIDTH + FIELD_PADDING;
  return (
    <Row gap="lg" align="flex-start">
      <View style={[styles.field, { minWidth }]}>
        <AmountField
          control={control}
          name={name}
          label={label}
          currency={currency}
          signed={name === "oneOff"}
          onEdit={() => form.trigger(name)}
        />
      </View>
      <View style={styles.slider}>
        <Slider
          label={t("fund.trial.slider", { label })}
          value={Math.min(Math.max(Math.round(amount / step), 0), notches)}
          max={notches}
          valueText={moneyText(amount, currency)}
          onChange={(notch) => {
            form.setValue(name, typedAmount(notch * step, currency));
            form.clearErrors(name);
          }}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 2 },
  // Level with the box, under the field's label.
  slider: { flex: 3, marginTop: 25 },
});
