import { router } from "expo-router";
import House from "lucide-react-native/icons/house";
import { useWindowDimensions } from "react-native";

import { dateText } from "@/i18n/dates";
import { moneyText, signedMoneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook, usePlan } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";
import { COLUMN_WIDTH, SPACE } from "@/ui/tokens";

import { Readout } from "../chart/readout";

const DIGIT_WIDTH = 20;
const BUTTON_AND_MARGINS = 170;

export function TodaySummary() {
  const { fund, currency, today } = useOutlook();
  const { openingDate } = usePlan().fund;
  const offline = useOffline();
  const { width } = useWindowDimensions();
  const { inFundToday, projectedToday, monthlySaving } = fund;
  const figure = moneyText(inFundToday, currency);
  const roomy = figure.length * DIGIT_WIDTH + BUTTON_AND_MARGINS <= Math.min(width, COLUMN_WIDTH);
  const updated = t("fund.today.updated", { date: dateText(openingDate, today) });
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
        figure={figure}
        ink={inFundToday < 0 ? "danger" : "text"}
        detail={[updated, saving].join(roomy ? " · " : "\n")}
      >
        <Button
          kind="outline"
          label={t(roomy ? "fund.update.title" : "fund.update.short")}
          aria-label={roomy ? undefined : t("fund.update.title")}
          disabled={offline}
          onPress={() => router.push("/update-balance")}
        />
      </Readout>
      {projectedToday !== null && projectedToday !== inFundToday && (
        <Text
          variant="label"
          ink={projectedToday < 0 ? "danger" : "text"}
          style={{ marginTop: SPACE.xs }}
        >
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
