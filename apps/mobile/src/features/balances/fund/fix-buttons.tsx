import type { Fix } from "@leeway/core";
import { router } from "expo-router";

import { changeSaving } from "@/data/fund";
import { useWrite } from "@/features/forms/use-write";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOffline, usePlan } from "@/store/hooks";
import { Button } from "@/ui/button";
import { showSnack } from "@/ui/snackbar";

/** The monthly part takes one tap. A one-off opens its form, since it has to be really paid in. */
export function FixButtons({ fix }: { fix: Fix }) {
  const { fund, profile } = usePlan();
  const offline = useOffline();
  const { run, busy } = useWrite();
  const amount = moneyText(fix.monthlySaving, profile.currency);

  const undo = { label: t("common.undo"), onPress: () => run(() => changeSaving(fund)) };
  const saveMore = () =>
    run(
      () => changeSaving({ ...fund, monthlySaving: fix.monthlySaving }),
      () => showSnack(t("fund.fix.saved", { amount }), undo),
    );
  const payIn = () => router.push({ pathname: "/edit-one-off", params: { fix: "yes" } });

  return (
    <>
      {fix.oneOff > 0 && (
        <Button
          grow
          label={t("fund.fix.payIn", { amount: moneyText(fix.oneOff, profile.currency) })}
          disabled={offline}
          onPress={payIn}
          style={fix.extraMonthly > 0 && { width: "100%" }}
        />
      )}
      {fix.extraMonthly > 0 && (
        <Button
          grow
          kind={fix.oneOff > 0 ? "outline" : "primary"}
          label={t("fund.fix.save", { amount })}
          busy={busy}
          disabled={offline || busy}
          onPress={saveMore}
        />
      )}
    </>
  );
}
