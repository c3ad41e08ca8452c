import type { TransactionSql } from "postgres";
import { sql } from "./database";

/** Keeps per-row checks on their indexes. Planned for a small table, they would scan it as it grows. */
export const bulkLoad = (load: (sql: TransactionSql) => Promise<unknown>) =>
  sql.begin(async (sql) => {
    await sql`set local enable_seqscan = off`;
    await sql`discard plans`;
    await load(sql);
  });

interface Load {
  trips: number;
  /** In all, spread evenly over the trips. */
  costs: number;
  today: string;
}

/**
 * Gives each onboarded user trips of their own over the next two years, in one statement. A third
 * of the costs are in euros, so verdicts need `setRates`.
 */
export async function loadTrips(userIds: string[], { trips, costs, today }: Load) {
  await bulkLoad(
    (sql) => sql`
    with planned as materialized (
      select gen_random_uuid() as id, gen_random_uuid() as stay_id, owner, n,
        ${today}::text::date + 14 + n * 700 / ${trips}::int as first_day
      from unnest(${userIds}::uuid[]) owner, generate_series(0, ${trips}::int - 1) n
    ), priced as materialized (
      select gen_random_uuid() as id, p.id as trip_id, p.stay_id, p.first_day,
        k / ${trips}::int as n, 500 + k * 7919::bigint % 9000 as amount
      from planned p, generate_series(p.n, ${costs}::int - 1, ${trips}::int) k
    ), trips as (
      insert into trips (id, owner_id, title, hue, invite_code, next_seat)
      select id, owner, 'Trip ' || n + 1, n % 8, private.new_invite_code(), 1 from planned
    ), members as (
      insert into trip_members (trip_id, seat, user_id) select id, 0, owner from planned
    ), secrets as (
      insert into member_secrets (trip_id, user_id) select id, owner from planned
    ), stays as (
      insert into stays (id, trip_id, place, start_date, end_date, budget, currency)
      select stay_id, id, 'Place ' || n + 1, first_day, first_day + 3, 40000, 'GBP' from planned
    ), costs as (
      insert into costs (id, trip_id, stay_id, label, amount, currency, due_date)
      select id, trip_id, case when n % 2 = 0 then stay_id end, 'Cost ' || n + 1, amount,
        (case when n % 3 = 2 then 'EUR' else 'GBP' end)::currency_code, first_day - n % 14
      from priced
    )
    insert into cost_shares (cost_id, seat, trip_id, amount) select id, 0, trip_id, amount from priced`,
  );
}
