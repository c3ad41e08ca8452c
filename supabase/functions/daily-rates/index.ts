import { createHash, timingSafeEqual } from "node:crypto";
import { Refusal } from "../_shared/refusal.ts";
import { z } from "../_shared/request.ts";
import { serveJson } from "../_shared/serve.ts";
import { transact } from "../_shared/service.ts";

const SOURCE =
  Deno.env.get("RATES_SOURCE_URL") ||
  "https://latest.currency-api.pages.dev/v1/currencies/usd.json";
const SECRET = Deno.env.get("RATES_SECRET");

// The database picks out the currencies that it needs, and refuses a snapshot with a bad one.
const sourceReply = z.object({ date: z.iso.date(), usd: z.record(z.string(), z.unknown()) });

const digest = (text: string) => createHash("sha256").update(text).digest();

function isScheduler(request: Request) {
  const given = request.headers.get("X-Rates-Secret");
  return SECRET && given && timingSafeEqual(digest(SECRET), digest(given));
}

async function readSource() {
  try {
    const response = await fetch(SOURCE, { signal: AbortSignal.timeout(20_000) });
    if (!response.ok) throw new Error(`The rate source answered ${response.status}.`);
    return sourceReply.parse(await response.json());
  } catch (error) {
    console.error(error);
    throw new Refusal("rates_invalid");
  }
}

serveJson(async (request) => {
  if (!isScheduler(request)) throw new Refusal("not_scheduler", 401);
  const { date, usd } = await readSource();
  const rates = Object.entries(usd).map(([code, rate]) => [code.toUpperCase(), rate]);
  await transact("record_rates", { date, rates: Object.fromEntries(rates) });
  return { date };
});
