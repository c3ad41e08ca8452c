import CalendarRange from "lucide-react-native/icons/calendar-range";
import Coins from "lucide-react-native/icons/coins";
import Hourglass from "lucide-react-native/icons/hourglass";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import TreePalm from "lucide-react-native/icons/tree-palm";
import Wallet from "lucide-react-native/icons/wallet";

import { dateText, monthName } from "@/i18n/dates";
import { daysText, moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook, usePlan } from "@/store/hooks";
import { SectionHeading } from "@/ui/section-heading";

import { carryChoiceOf } from "./carry-choice";
import { SettingRow } from "./setting-row";

export function FundSettings() {
  const { monthlySaving, savingDay, openingDate } = usePlan().fund;
  const { currency, fund, today } = useOutlook();
  return (
    <>
      <SectionHeading title={t("onboarding.fund")} />
      <SettingRow
        glyph={Wallet}
        to="/update-balance"
        title={t("settings.balance")}
        detail={t("settings.updated", { date: dateText(openingDate, today) })}
        value={moneyText(fund.inFundToday, currency)}
      />
      <SettingRow
        glyph={PiggyBank}
        to="/edit-saving"
        title={t("onboarding.monthlySaving")}
        detail={t("settings.onSavingDay", { day: t("onboarding.dayOfMonth", { day: savingDay }) })}
        value={moneyText(monthlySaving, currency)}
      />
      <SettingRow
        glyph={Coins}
        to="/edit-currency"
        title={t("onboarding.homeCurrency")}
        detail={t(`currencies.${currency}`)}
        value={currency}
      />
    </>
  );
}

export function LeaveSettings() {
  const { annualDays, earnedPerMonth, yearStartMonth, carryLimit } = usePlan().leave;
  const { carriedIn } = useOutlook().leave.thisYear;
  const carries = carryChoiceOf(carryLimit);
  return (
    <>
      <SectionHeading title={t("onboarding.leave")} />
      <SettingRow
        glyph={TreePalm}
        to="/edit-leave"
        title={t("settings.allowance")}
        detail={
          earnedPerMonth > 0
            ? t("settings.perMonth", { days: daysText(earnedPerMonth) })
            : t("onboarding.allAtOnce")
        }
        value={daysText(annualDays)}
      />
      <SettingRow
        glyph={CalendarRange}
        to="/edit-leave"
        title={t("onboarding.yearStartMonth")}
        value={monthName(yearStartMonth)}
      />
      <SettingRow
        glyph={Hourglass}
        to="/edit-leave"
        title={t("settings.carryOver")}
        detail={t("settings.carriedIn", { days: daysText(carriedIn) })}
        value={
          carryLimit
            ? t("settings.leave.upTo", { days: daysText(carryLimit) })
            : t(`settings.leave.${carries}`)
        }
      />
    </>
  );
}
