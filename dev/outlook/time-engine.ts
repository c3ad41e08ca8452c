import { answer, type Question } from "./answer";
import { median, timed } from "./timing";

// The warm-up ends at the first limit reached. CPU time is independent of the machine's load.
const MAX_WARM_UP_RUNS = 3_000;
const MAX_WARM_UP_CPU_MICROSECONDS = 2_000_000;

/** Triggers JIT compilation. The engine caches no results between runs. */
function warmUpEngine(questions: readonly Question[]) {
  const startUsage = process.cpuUsage();
  for (let runIndex = 0; runIndex < MAX_WARM_UP_RUNS; runIndex++) {
    const question = questions[runIndex % questions.length];
    if (!question || process.cpuUsage(startUsage).user > MAX_WARM_UP_CPU_MICROSECONDS) return;
    answer(question);
  }
}

/** Warms up on `warmUpInputs`, then returns the median duration of one run on each `timedInputs`. */
export function measureEngineMs(
  warmUpInputs: readonly Question[],
  timedInputs: readonly Question[],
) {
  warmUpEngine(warmUpInputs);
  return median(timedInputs.map((question) => timed(() => answer(question)).ms));
}
