export const CARRY_CHOICES = ["none", "some", "all"] as const;

export const carryChoiceOf = (limit: number | null): (typeof CARRY_CHOICES)[number] =>
  limit === null ? "all" : limit > 0 ? "some" : "none";
