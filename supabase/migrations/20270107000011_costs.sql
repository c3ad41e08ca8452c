-- A user's costs are those of every trip that they are on, since all of them reach their phone.
create function private.check_cost_total(user_id uuid)
returns void language plpgsql set search_path = '' as $$
#variable_conflict use_variable
begin
  perform private.refuse_if(count(*) > 10000, 'user_cost_limit', '10000')
  from public.costs c
  where c.trip_id = any (array(select m.trip_id from public.trip_members m where m.user_id = user_id));
end $$;

-- `ticks` is a list of {seat, paid, from_fund?, came_back?} for the toggles that were changed.
create function public.save_cost(
  cost_id uuid, trip_id uuid, label text, amount bigint, currency public.currency_code,
  due_date date, today date, stay_id uuid default null, split integer[] default null,
  ticks jsonb default null
) returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  previous public.costs;
  seats integer[];
  is_paid boolean;
begin
  perform private.refuse_if(not private.lock_as_owner(trip_id), 'trip_not_found');
  select * into previous from public.costs c where c.id = cost_id;
  perform private.refuse_if(previous.trip_id <> trip_id, 'cost_not_found');
  perform private.refuse_if(
    stay_id not in (select s.id from public.stays s where s.trip_id = trip_id), 'stay_not_found'
  );
  seats := array(
    select m.seat from public.trip_members m
    where m.trip_id = trip_id and (split is null or m.seat = any (split)) order by m.seat
  );
  perform private.refuse_if(split = '{}', 'split_empty');
  perform private.refuse_if(not split <@ seats, 'member_not_found');

  -- Unticks come first, so that one save can untick the last payment and change the currency.
  perform public.untick_share(cost_id, t.seat, today, t.came_back)
  from jsonb_to_recordset(ticks) t (seat integer, paid boolean, came_back boolean)
  where not t.paid and previous.id is not null;
  is_paid := private.has_payment(cost_id);
  perform private.refuse_if(
    is_paid and currency <> previous.currency, 'currency_fixed', previous.currency::text
  );

  insert into public.costs as c (id, trip_id, stay_id, label, amount, currency, due_date, split)
  values (
    cost_id, trip_id, stay_id, private.trimmed(label), amount, currency, due_date,
    case when split is not null then seats end
  )
  on conflict (id) do update
  set stay_id = excluded.stay_id, label = excluded.label, amount = excluded.amount,
    currency = excluded.currency, due_date = excluded.due_date, split = excluded.split
  where c.trip_id = trip_id;
  perform private.refuse_if(not found, 'cost_not_found');

  if previous.id is null then
    perform private.refuse_if(count(*) > 1000, 'trip_cost_limit', '1000')
    from public.costs c where c.trip_id = trip_id;
    perform private.check_cost_total(m.user_id) from public.trip_members m where m.trip_id = trip_id;
  elsif amount <> previous.amount then
    -- All that a former member paid counts toward the new amount.
    update public.cost_shares s set amount = s.paid
    where s.cost_id = cost_id and private.user_in_seat(trip_id, s.seat) is null;
  end if;

  -- Once something is paid, "Everyone" goes on meaning those who were there at the time.
  if not (is_paid and split is null and previous.split is null) then
    insert into public.cost_shares (cost_id, seat, trip_id)
    select cost_id, unnest(seats), trip_id
    on conflict do nothing;
  end if;
  perform private.divide_costs(trip_id, array[cost_id]);

  perform public.tick_share(cost_id, t.seat, today, t.from_fund)
  from jsonb_to_recordset(ticks) t (seat integer, paid boolean, from_fund boolean)
  where t.paid;
end $$;

create function public.delete_cost(cost_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
begin
  if private.lock_as_owner(private.trip_of_cost(cost_id)) then
    delete from public.costs c where c.id = cost_id;
  end if;
end $$;
