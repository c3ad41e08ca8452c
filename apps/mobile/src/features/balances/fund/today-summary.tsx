import { router } from "expo-router";
import House from "lucide-react-native/icons/house";

import { dateText } from "@/i18n/dates";
import { moneyText, signedMoneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook, usePlan } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";

import { Readout } from "../chart/readout";

export function TodaySummary() {
  const { fund, currency, today } = useOutlook();
  const { openingDate } = usePlan().fund;
  const offline = useOffline();
  const { inFundToday, projectedToday, monthlySaving } = fund;
  const saving =
    monthlySaving === 0
      ? t("fund.today.noSaving")
      : t("fund.today.nextSaving", {
          amount: signedMoneyText(monthlySaving, currency),
          date: dateText(fund.nextSaving, today),
        });
  return (
    <>
      <Readout
        label={t("fund.today.title")}
        figure={moneyText(inFundToday, currency)}
        ink={inFundToday < 0 ? "danger" : "text"}
        detail={`${t("fund.today.updated", { date: dateText(openingDate, today) })} · ${saving}`}
      >
        <Button
          kind="outline"
          label={t("fund.update.title")}
          disabled={offline}
          onPress={() => router.push("/update-balance")}
        />
      </Readout>
      {projectedToday !== null && projectedToday !== inFundToday && (
        <Text variant="label" ink={projectedToday < 0 ? "danger" : "text"} style={{ marginTop: 4 }}>
          {t("fund.today.afterDue", { amount: moneyText(projectedToday, currency) })}
        </Text>
      )}
    </>
  );
}

export function UpdateInvitation() {
  const trip = useOutlook().fund.endedSinceUpdate;
  if (!trip) return null;
  return (
    <Notice
      tone="neutral"
      glyph={House}
      title={t("fund.today.welcomeBack", { trip: trip.title })}
      message={t("fund.today.invitation")}
    />
  );
}
