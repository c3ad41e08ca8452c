import { router, useLocalSearchParams } from "expo-router";

import { Page, PageTitle } from "@/features/shell/page";
import { t } from "@/i18n/translate";
import { Segmented } from "@/ui/segmented";

import { FundView } from "./fund/fund-view";
import { LeaveView } from "./leave/leave-view";
import { useFocusTransfer } from "./use-focus-transfer";

const VIEWS = (["fund", "leave"] as const).map((value) => ({
  value,
  label: t(`fund.views.${value}`),
}));

export function BalancesPage() {
  const view = useLocalSearchParams().view === "leave" ? "leave" : "fund";
  // Each view renders its own copy of the switch, so a press unmounts the focused copy.
  const { requestFocus, focusTargetRef } = useFocusTransfer();
  const header = (
    <>
      <PageTitle title={t("shell.tabs.balances")} />
      <Segmented
        tabs
        label={t("fund.views.label")}
        options={VIEWS}
        value={view}
        chosenRef={focusTargetRef}
        onChange={(chosen) => {
          if (chosen === view) return;
          requestFocus();
          router.setParams({ view: chosen });
        }}
      />
    </>
  );
  return (
    <Page>{view === "leave" ? <LeaveView header={header} /> : <FundView header={header} />}</Page>
  );
}
