import type { Stack } from "../../scripts/lib/supabase-cli";

interface TestStack extends Stack {
  /** Where the web build is served, for journeys and the screens bench. */
  webUrl: string;
  /** The loopback port that the rates function fetches from, and the scheduler's secret. */
  rates: { port: number; secret: string };
}

const described = process.env.LEEWAY_TEST_STACK;
if (!described) throw new Error("No test stack is running. Run this through `npm test`.");

export const stack: TestStack = JSON.parse(described);
