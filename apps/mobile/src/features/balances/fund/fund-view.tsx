import { type ReactElement, useState } from "react";

import { t } from "@/i18n/translate";
import { ScrubRoot } from "@/platform/scrub-area";
import { useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";

import { TrialView } from "../trial/trial-view";
import { useFocusHandover } from "../use-focus-handover";
import { FundList } from "./fund-list";

export function FundView({ header }: { header: ReactElement }) {
  const { currency } = useOutlook();
  const [trying, setTrying] = useState(false);
  const { handOver, receiver } = useFocusHandover();
  function showTrial(shown: boolean) {
    handOver();
    setTrying(shown);
  }
  return (
    <ScrubRoot>
      {trying ? (
        // Amounts typed in one currency mean nothing in the next.
        <TrialView key={currency} cancelRef={receiver} onClose={() => showTrial(false)} />
      ) : (
        <FundList
          header={header}
          tryButton={
            <Button
              grow
              kind="outline"
              ref={receiver}
              label={t("fund.trial.title")}
              onPress={() => showTrial(true)}
            />
          }
        />
      )}
    </ScrubRoot>
  );
}
