/** The nearest stop in that direction, or `from` itself at the end. */
export function nextStop(stops: readonly number[], from: number, direction: 1 | -1) {
  const ahead = stops.filter((stop) => (stop - from) * direction > 0);
  if (ahead.length === 0) return from;
  return direction > 0 ? Math.min(...ahead) : Math.max(...ahead);
}

/** Whether a move arrives at a stop or passes one. Leaving one does not count. */
export const meetsStop = (stops: readonly number[], from: number, to: number) =>
  stops.some((stop) => stop !== from && (stop - from) * (stop - to) <= 0);
