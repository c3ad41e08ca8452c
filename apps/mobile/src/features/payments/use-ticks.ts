import {
  type Converted,
  type Cost,
  costFigures,
  type Minor,
  ownShareOf,
  type Trip,
} from "@leeway/core";
import { useState } from "react";

import { markAlreadyOut, tickShare, untickShare } from "@/data/payments";
import { useWrite } from "@/features/forms/use-write";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook, usePlan } from "@/store/hooks";
import { hideSnack, showSnack } from "@/ui/snackbar";

import { askIfCameBack, askIfFromFund } from "./questions";

interface Ticked {
  fromFund: boolean;
  /** What Undo goes back to, where the tick topped up an earlier payment. */
  paidBefore?: Minor;
  taken?: Converted;
}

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

  const shareKey = ({ seat }: Trip, costId: string) => ({
    cost_id: costId,
    seat,
    today: outlook.today,
  });

  /** Says what a tick did, and offers the other choice and Undo. */
  function announceTick(trip: Trip, costId: string, { fromFund, paidBefore, taken }: Ticked) {
    const undo = {
      label: t("common.undo"),
      onPress: () =>
        change(false, () => untickShare({ ...shareKey(trip, costId), back_to: paidBefore })),
    };
    const sayNotTaken = () => showSnack(t("payments.notTaken"), undo);
    if (!fromFund) return sayNotTaken();

    const alreadyOut = {
      label: t("payments.alreadyOut"),
      onPress: () => change(true, () => markAlreadyOut({ cost_id: costId }), sayNotTaken),
    };
    const message = taken
      ? t("payments.taken", { amount: moneyText(taken, outlook.currency) })
      : t("payments.shareTaken");
    showSnack(message, alreadyOut, undo);
  }

  async function tick(trip: Trip, cost: Cost) {
    const fromFund = await askIfFromFund(cost, fund);
    if (fromFund === null) return;
    const { share, outstanding } = costFigures(outlook, trip, cost);
    await change(
      true,
      () => tickShare({ ...shareKey(trip, cost.id), from_fund: fromFund }),
      () => announceTick(trip, cost.id, { fromFund, paidBefore: share?.paid, taken: outstanding }),
    );
  }

  async function untick(trip: Trip, cost: Cost) {
    const cameBack = await askIfCameBack(cost, ownShareOf(trip, cost));
    if (cameBack === null) return;
    await change(
      false,
      () => untickShare({ ...shareKey(trip, cost.id), came_back: cameBack }),
      () => showSnack(t("payments.unticked", { label: cost.label })),
    );
  }

  return {
    tick,
    untick,
    announceTick,
    /** What the share will be once the write on its way has landed, or null. */
    pending: busy ? wanted : null,
  };
}
