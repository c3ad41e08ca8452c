import type { Cost, Trip } from "@leeway/core";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";

import { moneyText, typedAmount } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { Field } from "@/ui/field";
import { ListRow } from "@/ui/list-row";
import { Tick } from "@/ui/tick";

import type { TypedCost } from "./cost-draft";
import { paymentText, seatName } from "./cost-text";
import { isPaidUp, sharingSeats } from "./split";

/** A paid toggle for everyone who shares the cost, or has paid toward it. */
export function PaidField({ trip, cost }: { trip: Trip; cost?: Cost }) {
  const { control } = useFormContext<TypedCost>();
  const { value: ticks, onChange } = useController({ control, name: "ticks" }).field;
  const [split, amount, currency] = useWatch({ control, name: ["split", "amount", "currency"] });

  const shares = cost?.shares ?? [];
  const payers = shares.filter(({ paid }) => paid > 0).map(({ seat }) => seat);
  const seats = [...new Set([...sharingSeats(trip, cost, { split, ticks }), ...payers])].sort(
    (a, b) => a - b,
  );
  // The server divides a cost, so its shares show only while they still hold.
  const sharesHold =
    cost !== undefined &&
    currency === cost.currency &&
    amount === typedAmount(cost.amount, currency) &&
    String(split) === String(cost.split);

  const isOnlyPayer = trip.members.length === 1 && seats.length === 1;

  const rows = (
    <View>
      {seats.map((seat) => {
        const title = isOnlyPayer ? t("trips.costs.alreadyPaid") : seatName(trip, seat);
        const former = !trip.members.some((member) => member.seat === seat);
        const share = shares.find((own) => own.seat === seat);
        const change = ticks.find((tick) => tick.seat === seat);
        const paid = change?.paid ?? isPaidUp(share);
        const others = ticks.filter((tick) => tick !== change);
        const toggle = () =>
          onChange(paid === isPaidUp(share) ? [...others, { seat, paid: !paid }] : others);
        const payment =
          share?.paid && !change && cost
            ? sharesHold
              ? paymentText(share, cost)
              : t("trips.costs.paidSoFar", { amount: moneyText(share.paid, cost.currency) })
            : undefined;
        return (
          <ListRow
            key={seat}
            control={
              <Tick
                label={isOnlyPayer ? title : t("payments.tick", { label: title })}
                checked={paid}
                disabled={former}
                onPress={toggle}
              />
            }
            title={title}
            onPress={toggle}
            disabled={former}
            detail={payment}
            value={share && sharesHold ? moneyText(share.amount, currency) : undefined}
          />
        );
      })}
    </View>
  );
  return isOnlyPayer ? rows : <Field label={t("trips.costs.shares")}>{rows}</Field>;
}
