import { type ArgumentsOf, callRpc } from "./request";

export const tickShare = (args: ArgumentsOf<"tick_share">) => callRpc("tick_share", args);

export const untickShare = (args: ArgumentsOf<"untick_share">) => callRpc("untick_share", args);

/** The share stays paid, and the fund gets back what its tick took. */
export const markAlreadyOut = (payment: { cost_id: string } | { entry_id: string }) =>
  callRpc("mark_already_out", payment);
