import { type ReactElement, useState } from "react";

import { ScrubRoot } from "@/platform/scrub-area";
import { useOutlook } from "@/store/hooks";

import { TrialView } from "../trial/trial-view";
import { FundList } from "./fund-list";

export function FundView({ header }: { header: ReactElement }) {
  const { currency } = useOutlook();
  const [trying, setTrying] = useState(false);
  return (
    <ScrubRoot>
      {trying ? (
        // Amounts typed in one currency mean nothing in the next.
        <TrialView key={currency} onClose={() => setTrying(false)} />
      ) : (
        <FundList header={header} onTry={() => setTrying(true)} />
      )}
    </ScrubRoot>
  );
}
