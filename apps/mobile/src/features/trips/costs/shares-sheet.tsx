import type { Cost, Minor, TripOutlook } from "@leeway/core";
import { View } from "react-native";

import { ShareTick } from "@/features/payments/share-tick";
import { Sheet } from "@/features/shell/sheet";
import { dateText } from "@/i18n/dates";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";

import { RatesNote } from "../rates-note";
import { dotted } from "../trip-text";
import { paymentText, placeOf, seatName } from "./cost-text";
import { PaidMark } from "./paid-mark";

/** A cost with everyone's share, for those who can't edit it. */
export function SharesSheet({
  figures: { trip, status },
  cost,
}: {
  figures: TripOutlook;
  cost: Cost;
}) {
  const { currency, today, toHome } = useOutlook();

  function amounts(amount: Minor) {
    const original = moneyText(amount, cost.currency);
    const converted = cost.currency === currency ? null : toHome(amount, cost.currency);
    return converted === null
      ? { value: original }
      : { value: moneyText(converted, currency), valueDetail: original };
  }

  const whole = amounts(cost.amount);
  const due = t("trips.costs.due", { date: dateText(cost.due, today) });
  return (
    <Sheet title={cost.label}>
      <View>
        <Text variant="display">{whole.value}</Text>
        <Text ink="muted">{dotted(whole.valueDetail, due, placeOf(trip, cost))}</Text>
      </View>
      <View>
        {cost.shares.map((share) => (
          <ListRow
            key={share.seat}
            {...(share.seat === trip.seat && status !== "past"
              ? { control: <ShareTick trip={trip} cost={cost} /> }
              : { leading: <PaidMark share={share} /> })}
            title={seatName(trip, share.seat)}
            detail={paymentText(share, cost)}
            {...amounts(share.amount)}
          />
        ))}
      </View>
      {cost.currency !== currency && <RatesNote />}
    </Sheet>
  );
}
