import type { Fund, FundEntry, Minor } from "@leeway/core";

import { deviceToday } from "@/platform/clock";

import { callRpc } from "./request";

export const changeSaving = (saving: Pick<Fund, "monthlySaving" | "savingDay">) =>
  callRpc("change_saving", {
    monthly_saving: saving.monthlySaving,
    saving_day: saving.savingDay,
    today: deviceToday(),
  });

interface BalanceUpdate {
  amount: Minor;
  /** Costs whose shares are already out of that amount. */
  paidCostIds: string[];
  savingIsIn: boolean;
}

export const updateBalance = ({ amount, paidCostIds, savingIsIn }: BalanceUpdate) =>
  callRpc("update_balance", {
    amount,
    paid_cost_ids: paidCostIds,
    saving_is_in: savingIsIn,
    today: deviceToday(),
  });

export type OneOff = Pick<FundEntry, "id" | "date" | "amount" | "label">;

export const saveOneOff = ({ id, date, amount, label }: OneOff) =>
  callRpc("save_one_off", { entry_id: id, date, amount, label, today: deviceToday() });

export const deleteOneOff = (id: string) => callRpc("delete_one_off", { entry_id: id });
