import { once } from "node:events";
import { createServer } from "node:http";
import { beforeAll, beforeEach, expect, test } from "vitest";
import { newClient } from "../support/accounts";
import { sql } from "../support/database";
import { invoke, newPlanner, planOf } from "../support/plans";
import { clearRates, RATES } from "../support/rates";
import { stack } from "../support/stack";
import { expectRefusal, repeated } from "./helpers";

const usd = Object.fromEntries(
  Object.entries(RATES).map(([code, rate]) => [code.toLowerCase(), Number(rate)]),
);
const feed = (date, changes = {}) =>
  JSON.stringify({ date, usd: { ...usd, btc: 1e-7, ...changes } });

let reply;
const source = createServer((_, response) => reply(response));
const run = (secret = stack.rates.secret) =>
  invoke({ client: newClient() }, "daily-rates", {}, { "X-Rates-Secret": secret });
const snapshots = () => sql`select date::text, rates from rate_snapshots order by date`;
const first = { date: "2026-09-29", rates: RATES };

beforeAll(async () => {
  await once(source.listen(stack.rates.port, "127.0.0.1"), "listening");
  return () => source.close();
});

beforeEach(async () => {
  await clearRates();
  reply = (response) => response.end(feed(first.date));
  await run();
});

test("a day has one row of the 20 rates, and plans get the latest", async () => {
  await repeated(run);
  expect(await snapshots()).toEqual([first]);
  reply = (response) => response.end(feed("2026-09-30", { eur: 0.9 }));
  expect(await run()).toEqual({ date: "2026-09-30" });
  expect(await snapshots()).toHaveLength(2);
  const { rates } = await planOf(await newPlanner());
  expect(rates).toEqual({ date: "2026-09-30", perDollar: { ...RATES, EUR: "0.9" } });
});

const withRates = (changes) => (response) => response.end(feed(first.date, changes));

test.each([
  ["19 of the 20", withRates({ aed: undefined })],
  ["a zero", withRates({ eur: 0 })],
  ["a negative rate", withRates({ eur: -1 })],
  ["a word for a rate", withRates({ eur: "NaN" })],
  ["another base", withRates({ usd: 1.1 })],
  ["a date in the future", (response) => response.end(feed("2099-01-01"))],
  ["a date that doesn't exist", (response) => response.end(feed("2026-02-30"))],
  ["an error page", (response) => response.end("<html>Bad gateway</html>")],
  ["an error status", (response) => response.writeHead(503).end(feed("2026-09-30"))],
  ["a dropped connection", (response) => response.destroy()],
])("after %s, the last good snapshot stands", async (_, badReply) => {
  reply = badReply;
  await expectRefusal(run(), "rates_invalid");
  expect(await snapshots()).toEqual([first]);
});

test.each(["", "wrong", stack.anonKey])("the secret %j is not the scheduler's", async (secret) => {
  await expectRefusal(run(secret), "not_scheduler");
});
