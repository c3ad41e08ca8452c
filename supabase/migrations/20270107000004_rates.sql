create function private.has_every_rate(rates jsonb)
returns boolean language sql stable
return (
  select bool_and(coalesce(rates ->> code::text ~ '^(?=.*[1-9])\d{1,9}(\.\d{1,20})?$', false))
  from unnest(enum_range(null::public.currency_code)) code
) and rates ->> 'USD' = '1';

create table public.rate_snapshots (
  date private.day primary key,
  base public.currency_code not null default 'USD' check (base = 'USD'),
  -- Units for one dollar, as decimal text so that no JSON reader drops a digit.
  rates jsonb not null check (private.refuse_if(not private.has_every_rate(rates), 'rates_invalid'))
);

create function public.record_rates(date date, rates jsonb)
returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  -- A snapshot from the future would stay the latest, and hide every good one until then.
  perform private.refuse_if(date is null or date > current_date + 1, 'rates_invalid');
  insert into public.rate_snapshots (date, rates)
  select date, jsonb_object_agg(code, rates ->> code::text)
  from unnest(enum_range(null::public.currency_code)) code
  on conflict on constraint rate_snapshots_pkey do update set rates = excluded.rates;
end $$;

-- At the latest rate, rounded once, half away from zero.
create function private.exchange(
  amount bigint, source public.currency_code, target public.currency_code
) returns bigint language plpgsql set search_path = '' as $$
declare
  latest jsonb;
  numerator numeric;
  denominator numeric;
begin
  if source = target or amount = 0 then
    return amount;
  end if;
  select r.rates into latest from public.rate_snapshots r order by r.date desc limit 1;
  perform private.refuse_if(latest is null, 'no_rates');
  numerator := abs(amount) * (latest ->> target::text)::numeric * private.minor_per_unit(target);
  denominator := (latest ->> source::text)::numeric * private.minor_per_unit(source);
  -- Whole-number division is exact, where `/` would round before `round` does.
  return sign(amount::numeric) * div(2 * numerator + denominator, 2 * denominator);
end $$;
