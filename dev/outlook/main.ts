import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { answer, warmUp } from "./answer";
import { parsePlanFile } from "./plan-file";
import { median, millisText, timed } from "./timing";
import { toPlan } from "./to-plan";
import { toResult } from "./to-result";

function giveUp(message: string): never {
  console.error(message.replace(/\s+/g, " "));
  process.exit(1);
}

function readPlans(file: string) {
  try {
    // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
    return parsePlanFile(readFileSync(resolve(process.env.INIT_CWD ?? ".", file), "utf8"));
  } catch (error) {
    return giveUp(`${file}: ${(error as Error).message}`);
  }
}

const planFile = process.argv[2] ?? giveUp("Usage: npm run -s outlook -- FILE");
const plans = readPlans(planFile);
const toQuestions = () => plans.map((it) => ({ plan: toPlan(it), today: it.today, ask: it.ask }));

// The warm-up has copies of its own, so that what is timed has not been read before.
const questions = toQuestions();
warmUp(toQuestions());
const runs = questions.map((question) => {
  const { value, ms } = timed(() => answer(question));
  return { result: toResult(value), ms };
});

const results = runs.map((run) => run.result);
console.log(JSON.stringify(results, null, 2));
console.error(millisText(median(runs.map((run) => run.ms))));
