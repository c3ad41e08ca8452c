import { answer, type Question } from "./answer";
import { median, timed } from "./timing";

/** Whichever comes first. It counts CPU time, so that a busy machine gets as warm as an idle one. */
const WARM_UP = { runs: 3_000, microseconds: 2_000_000 };

/** Lets Node compile the engine, which keeps nothing else from one run to the next. */
function warmUp(questions: readonly Question[]) {
  const start = process.cpuUsage();
  for (let run = 0; run < WARM_UP.runs; run++) {
    const question = questions[run % questions.length];
    if (!question || process.cpuUsage(start).user > WARM_UP.microseconds) return;
    answer(question);
  }
}

/** The warm engine's median time for a plan that it reads for the first time. */
export function engineMs(forWarmUp: readonly Question[], unread: readonly Question[]) {
  warmUp(forWarmUp);
  return median(unread.map((question) => timed(() => answer(question)).ms));
}
