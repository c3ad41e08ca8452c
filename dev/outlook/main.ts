import { readFileSync } from "node:fs";
import { resolve } from "node:path";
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
const runs = readPlans(planFile).map((written) => {
  const plan = toPlan(written);
  return timed(() => toResult(plan, written.today, written.ask));
});

const answers = runs.map((run) => run.value);
console.log(JSON.stringify(answers, null, 2));
console.error(millisText(median(runs.map((run) => run.ms))));
