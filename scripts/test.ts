import { announce, choose, command, run } from "./lib/command";
import { enterTestEnvironment, testApp, testStack } from "./lib/test-stack";

const steps: Record<string, (args: string[]) => Promise<unknown>> = {
  unit: (args) => run`vitest run --project unit ${args}`,
  database: (args) => testStack().then((cli) => cli.testDatabase(args)),
  api: (args) => testStack().then(() => run`vitest run --project api ${args}`),
  native: (args) => testStack().then(() => run`jest --config test/native/jest.config.cjs ${args}`),
  journeys: (args) => testApp().then(() => run`playwright test ${args}`),
};

await command(async () => {
  const [only, ...args] = process.argv.slice(2);
  enterTestEnvironment();
  for (const name of only ? [only] : Object.keys(steps)) {
    const step = choose(steps, name);
    announce(name);
    await step(args);
  }
});
