/** Well above the relative error that a conversion, or an addition, picks up in doubles. */
export const ERROR_PER_STEP = 16 * Number.EPSILON;

/**
 * What every value within `error` of the estimate rounds to. Null where a half lies that close, and
 * only exact arithmetic can tell.
 */
export function surelyRounded(estimate: number, error: number) {
  const nearest = Math.floor(estimate + 0.5);
  return Math.abs(estimate - nearest) + error < 0.5 ? nearest : null;
}
