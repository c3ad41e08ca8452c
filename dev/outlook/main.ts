import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { answer } from "./answer";
import { parsePlanFile } from "./plan-file";
import { measureEngineMs } from "./time-engine";
import { millisText } from "./timing";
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

const questions = toQuestions();
console.log(JSON.stringify(questions.map(answer).map(toResult), null, 2));
console.error(millisText(measureEngineMs(questions, toQuestions())));
