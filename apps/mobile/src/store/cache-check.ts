import type { PersistedState } from "redux-persist";
import * as z from "zod/mini";

import { deviceToday } from "@/platform/clock";

import { outlookOf } from "./selectors";
import type { State } from "./state";

/** The parts that the engine doesn't read. */
const outline = z.object({
  synced: z.union([
    z.strictObject({ account: z.null() }),
    z.object({
      account: z.object({ id: z.string(), email: z.string() }),
      plan: z.nullish(
        z.object({
          friendToken: z.string(),
          friends: z.array(z.unknown()),
          friendTrips: z.array(z.unknown()),
        }),
      ),
    }),
  ]),
  pendingLink: z.nullable(z.string()),
  reminders: z.object({ wanted: z.object({}) }),
});

/** Rejects a cache that the app couldn't run on, so the plan is fetched again. */
export async function checkCache(stored: PersistedState) {
  if (!stored) return;
  outline.parse(stored);
  const { plan } = (stored as PersistedState & State).synced;
  if (plan) outlookOf(plan, deviceToday());
  return stored;
}
