import { type Cost, outstandingOf, ownShareOf, type Trip } from "@leeway/core";

import { t } from "@/i18n/translate";
import { useOffline } from "@/store/hooks";
import { Tick } from "@/ui/tick";

import { useTicks } from "./use-ticks";

/** The user's own tick for a cost. It changes at once, and goes back if the write fails. */
export function ShareTick({ trip, cost }: { trip: Trip; cost: Cost }) {
  const { tick, untick, pending } = useTicks();
  const offline = useOffline();
  const share = ownShareOf(trip, cost);
  if (!share) return null;

  const paid = outstandingOf(share) === 0;
  const nothingToPay = share.amount === 0 && share.paid === 0;
  const toggle = paid ? untick : tick;
  return (
    <Tick
      label={t("payments.tick", { label: cost.label })}
      checked={pending ?? paid}
      disabled={offline || nothingToPay}
      onPress={() => pending === null && toggle(trip, cost)}
    />
  );
}
