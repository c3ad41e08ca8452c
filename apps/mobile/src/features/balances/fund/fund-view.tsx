import { type ReactElement, useState } from "react";

import { t } from "@/i18n/translate";
import { ScrubRoot } from "@/platform/scrub-area";
import { useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";

import { TrialView } from "../trial/trial-view";
import { useFocusTransfer } from "../use-focus-transfer";
import { FundList } from "./fund-list";

export function FundView({ header }: { header: ReactElement }) {
  const { currency } = useOutlook();
  const [trying, setTrying] = useState(false);
  const { requestFocus, focusTargetRef } = useFocusTransfer();
  function showTrial(shown: boolean) {
    requestFocus();
    setTrying(shown);
  }
  return (
    <ScrubRoot>
      {trying ? (
        // Amounts typed in one currency mean nothing in the next.
        <TrialView key={currency} cancelRef={focusTargetRef} onClose={() => showTrial(false)} />
      ) : (
        <FundList
          header={header}
          tryButton={
            <Button
              grow
              kind="outline"
              ref={focusTargetRef}
              label={t("fund.trial.title")}
              onPress={() => showTrial(true)}
            />
          }
        />
      )}
    </ScrubRoot>
  );
}
