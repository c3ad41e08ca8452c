import type { Ref } from "react";
import type { View } from "react-native";

import { DateField } from "@/features/forms/fields";
import { SaveFailure } from "@/features/forms/save-failure";
import { useBottomInset } from "@/features/shell/bottom-inset";
import { PageTitle } from "@/features/shell/page";
import { t } from "@/i18n/translate";
import { useBackButton } from "@/platform/back-button";
import { FormScroll } from "@/platform/keyboard";
import { useOffline, useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { FundChart } from "../chart/fund-chart";
import { Readout } from "../chart/readout";
import { Troubles } from "../fund/troubles";
import { AmountSlider } from "./amount-slider";
import { sliderRange } from "./slider-range";
import { trialReading } from "./trial-reading";
import { useTrial } from "./use-trial";

/** Nothing above the sliders changes height, so they stay under the finger. */
export function TrialView({ cancelRef, onClose }: { cancelRef: Ref<View>; onClose: () => void }) {
  const outlook = useOutlook();
  const offline = useOffline();
  const bottom = useBottomInset();
  const { editor, forecast, monthlySaving, oneOff } = useTrial(onClose);
  const { fund } = outlook;
  const changed = monthlySaving !== fund.monthlySaving || oneOff !== 0 || editor.failure !== null;

  useBackButton(onClose);

  return (
    <FormScroll
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottom + SPACE.xl }}
    >
      <PageTitle title={t("fund.trial.title")}>
        <Button ref={cancelRef} kind="link" label={t("common.cancel")} onPress={onClose} />
      </PageTitle>
      <Column gap="md">
        <FundChart
          forecast={forecast}
          summary={<Readout steady {...trialReading(forecast, outlook)} />}
        />
        <AmountSlider
          editor={editor}
          name="monthlySaving"
          label={t("fund.ledger.saving")}
          amount={monthlySaving}
          range={sliderRange(fund.fix?.monthlySaving ?? fund.monthlySaving)}
        />
        <AmountSlider
          editor={editor}
          name="oneOff"
          label={t("fund.oneOff.name")}
          amount={oneOff}
          range={sliderRange(-fund.chart.lowest, 3 * fund.monthlySaving)}
        />
        {oneOff !== 0 && (
          <DateField
            control={editor.control}
            name="date"
            label={t("fund.trial.oneOffDate")}
            onEdit={() => editor.form.trigger("date")}
          />
        )}
        <SaveFailure failure={editor.failure} />
        <Button
          label={t("fund.trial.apply")}
          busy={editor.busy}
          disabled={offline || editor.busy || !changed}
          onPress={editor.submit}
        />
        <Text variant="caption" ink="muted">
          {t("fund.trial.unsaved")}
        </Text>
      </Column>
      <Troubles forecast={forecast} />
    </FormScroll>
  );
}
