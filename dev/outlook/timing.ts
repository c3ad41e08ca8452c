export function timed<Value>(work: () => Value) {
  const start = performance.now();
  const value = work();
  return { value, ms: performance.now() - start };
}

/** The sample that the given part of all samples, from 0 to 1, lies below. Zero with none. */
export const quantile = (samples: readonly number[], part: number) =>
  [...samples].sort((a, b) => a - b)[Math.round((samples.length - 1) * part)] ?? 0;

export const median = (samples: readonly number[]) => quantile(samples, 0.5);

export const millisText = (ms: number) => `${ms.toFixed(ms < 1 ? 3 : 1)} ms`;
