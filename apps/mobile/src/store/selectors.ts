import { projectPlan } from "@leeway/core";
import { lruMemoize } from "@reduxjs/toolkit";

import type { State } from "./state";

/** The one pass of the engine that every badge, chart, list and reminder reads. */
export const outlookOf = lruMemoize(projectPlan);

export const selectOutlook = ({ synced: { plan }, today }: State) =>
  plan ? outlookOf(plan, today) : null;
