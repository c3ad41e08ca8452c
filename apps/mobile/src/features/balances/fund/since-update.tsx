import PiggyBank from "lucide-react-native/icons/piggy-bank";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";

import { dateText } from "@/i18n/dates";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook, usePlan } from "@/store/hooks";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { SectionHeading } from "@/ui/section-heading";
import { Text } from "@/ui/text";

import { FirstFew } from "../first-few";
import { OneOffRow } from "./one-off-row";
import { PaymentRow } from "./payment-row";
import { signedValue } from "./row-words";

/** How the balance that was entered became today's. */
export function SinceUpdate() {
  const { entriesSinceUpdate: entries, savedSinceUpdate } = useOutlook().fund;
  const [chosen, setChosen] = useState<boolean>();
  if (entries.length === 0 && savedSinceUpdate === 0) return null;

  // An owner's tick is news to the user, and a one-off shows nowhere else.
  const open = chosen ?? entries.some((entry) => entry.byOwner || entry.kind === "one-off");
  const label = t(open ? "fund.since.hide" : "fund.since.show");
  return (
    <>
      <SectionHeading
        title={t("fund.since.title")}
        action={{ label, onPress: () => setChosen(!open) }}
      />
      {open ? <Changes /> : <ChangesSummary />}
    </>
  );
}

function ChangesSummary() {
  const { fund, currency, today } = useOutlook();
  const { openingBalance, openingDate } = usePlan().fund;
  return (
    <Text variant="caption" ink="muted">
      {t("fund.since.summary", {
        opening: moneyText(openingBalance, currency),
        date: dateText(openingDate, today),
        current: moneyText(fund.inFundToday, currency),
      })}
    </Text>
  );
}

function Changes() {
  const { fund, currency, today } = useOutlook();
  const plan = usePlan();
  const date = dateText(plan.fund.openingDate, today);
  const costs = new Map(
    plan.trips.flatMap((trip) => trip.costs.map((cost) => [cost.id, { trip, cost }] as const)),
  );
  return (
    <>
      <ListRow
        leading={<Icon glyph={Wallet} ink="muted" />}
        title={t("fund.since.opening")}
        detail={date}
        value={moneyText(plan.fund.openingBalance, currency)}
      />
      {fund.savedSinceUpdate > 0 && (
        <ListRow
          leading={<Icon glyph={PiggyBank} ink="muted" />}
          title={t("fund.since.saved")}
          detail={t("fund.since.savedSince", { date })}
          {...signedValue(fund.savedSinceUpdate, currency)}
        />
      )}
      <FirstFew items={fund.entriesSinceUpdate} first={5}>
        {(entry) =>
          entry.kind === "one-off" ? (
            <OneOffRow key={entry.id} entry={entry} />
          ) : (
            <PaymentRow key={entry.id} entry={entry} paidFor={costs.get(entry.costId ?? "")} />
          )
        }
      </FirstFew>
    </>
  );
}
