import { sql } from "./database";

// From @fawazahmed0/currency-api (CC0), for 29 September 2026.
// prettier-ignore
export const RATES = {
  USD: "1", EUR: "0.88022588", GBP: "0.75538854", JPY: "157.47729333", AUD: "1.42474718",
  CAD: "1.41883839", CHF: "0.83337046", CNY: "6.70778353", HKD: "7.84480304", NZD: "1.76734151",
  SEK: "9.98048953", NOK: "9.54687473", DKK: "6.57977819", SGD: "1.2786578", ZAR: "16.44012275",
  INR: "96.08534228", MXN: "18.00541451", BRL: "5.22423802", THB: "33.63302507", AED: "3.6725",
};

/**
 * Makes this the only snapshot. Every account shares it, so tests that run side by side may call
 * this only with no arguments, and may not call `clearRates`.
 */
export async function setRates(changes: Partial<typeof RATES> = {}, date = "2026-09-29") {
  await sql`
    with others as (delete from rate_snapshots where date <> ${date})
    insert into rate_snapshots (date, rates) values (${date}, ${sql.json({ ...RATES, ...changes })})
    on conflict (date) do update set rates = excluded.rates`;
}

export async function clearRates() {
  await sql`delete from rate_snapshots`;
}
