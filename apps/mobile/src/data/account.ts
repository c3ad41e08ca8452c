import type { CurrencyCode } from "@leeway/core";

import { callFunction, callRpc } from "./request";

export const renameUser = (name: string) => callRpc("rename_user", { name });

export const changeHomeCurrency = (currency: CurrencyCode) =>
  callRpc("change_currency", { currency });

/** Safe to run again, whether the last try stopped halfway or only lost its reply. */
export const eraseAccount = () => callFunction("delete-account", {});
