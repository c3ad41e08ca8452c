import { type Cost, costFigures, ownShareOf, type Trip } from "@leeway/core";
import { useState } from "react";

import { markAlreadyOut, tickShare, untickShare } from "@/data/payments";
import { useWrite } from "@/features/forms/use-write";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook, usePlan } from "@/store/hooks";
import { hideSnack, showSnack } from "@/ui/snackbar";

import { askIfCameBack, askIfFromFund } from "./questions";

/** Ticks and unticks the user's own shares, with the questions before and the choices after. */
export function useTicks() {
  const outlook = useOutlook();
  const { fund } = usePlan();
  const { run, busy } = useWrite();
  const [wanted, setWanted] = useState(false);

  function change(paid: boolean, request: () => Promise<unknown>, onDone?: () => void) {
    // The last tick's Undo must not be mistaken for this one's.
    hideSnack();
    setWanted(paid);
    return run(request, onDone);
  }

  const shareKey = (trip: Trip, cost: Cost) => ({
    cost_id: cost.id,
    seat: trip.seat,
    today: outlook.today,
  });

  async function tick(trip: Trip, cost: Cost) {
    const fromFund = await askIfFromFund(cost, fund);
    if (fromFund === null) return;

    const key = shareKey(trip, cost);
    const { share, outstanding } = costFigures(outlook, trip, cost);
    const undo = {
      label: t("common.undo"),
      onPress: () => change(false, () => untickShare({ ...key, back_to: share?.paid })),
    };
    const sayNotTaken = () => showSnack(t("payments.notTaken"), undo);
    const alreadyOut = {
      label: t("payments.alreadyOut"),
      onPress: () => change(true, () => markAlreadyOut({ cost_id: cost.id }), sayNotTaken),
    };
    const amount = outstanding === null ? cost.label : moneyText(outstanding, outlook.currency);
    const sayTaken = () => showSnack(t("payments.taken", { amount }), alreadyOut, undo);

    await change(
      true,
      () => tickShare({ ...key, from_fund: fromFund }),
      fromFund ? sayTaken : sayNotTaken,
    );
  }

  async function untick(trip: Trip, cost: Cost) {
    const cameBack = await askIfCameBack(cost, ownShareOf(trip, cost));
    if (cameBack === null) return;
    await change(
      false,
      () => untickShare({ ...shareKey(trip, cost), came_back: cameBack }),
      () => showSnack(t("payments.unticked", { label: cost.label })),
    );
  }

  return {
    tick,
    untick,
    /** What the share will be once the write on its way has landed, or null. */
    pending: busy ? wanted : null,
  };
}
