import { projectPlan, type Day, type Plan } from "@leeway/core";

export interface Question {
  plan: Plan;
  today: Day;
  /** The days to report on besides today. */
  ask: readonly Day[];
}

export type Answer = ReturnType<typeof answer>;

/** All of the engine's work behind a result. */
export function answer({ plan, today, ask }: Question) {
  const outlook = projectPlan(plan, today);
  const days = [today, ...ask].map((day) =>
    // A projection only looks forward, so an earlier day needs one made from that day.
    (day < today ? projectPlan(plan, day) : outlook).fund.fundOn(day),
  );
  return { outlook, days, nextYear: outlook.leave.yearAhead(1) };
}
