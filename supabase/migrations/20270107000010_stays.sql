create function private.get_trip_start(trip_id uuid)
returns date language sql stable
return (select min(s.start_date) from public.stays s where s.trip_id = get_trip_start.trip_id);

-- A cost's default `due_date` is the trip's start date, on which the trip's verdict is computed.
-- Left at `previous_start`, it would be missing from that verdict or become overdue.
create function private.move_start_date_costs(trip_id uuid, previous_start date)
returns void language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  new_start date := private.get_trip_start(trip_id);
begin
  update public.costs c set due_date = new_start
  where c.trip_id = trip_id and c.due_date = previous_start and new_start <> previous_start
    and exists (select from public.cost_shares s where s.cost_id = c.id and s.paid < s.amount);
end $$;

create function public.save_stay(
  stay_id uuid, trip_id uuid, place text, start_date date, end_date date,
  budget bigint, currency public.currency_code
) returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  span int4range := private.stay_span(start_date::private.day, end_date::private.day);
  clash text;
  previous_start date;
begin
  perform private.refuse_if(not private.lock_as_owner(trip_id), 'trip_not_found');
  perform private.refuse_if(end_date < start_date, 'end_before_start');

  -- The exclusion constraint would refuse it too, but could not name the other stay.
  select s.place into clash from public.stays s
  where s.trip_id = trip_id and s.id <> stay_id
    and private.stay_span(s.start_date, s.end_date) && span
  order by s.start_date limit 1;
  perform private.refuse_if(found, 'stay_overlap', clash);

  previous_start := private.get_trip_start(trip_id);
  insert into public.stays as s (id, trip_id, place, start_date, end_date, budget, currency)
  values (stay_id, trip_id, private.trimmed(place), start_date, end_date, budget, currency)
  on conflict (id) do update
  set place = excluded.place, start_date = excluded.start_date, end_date = excluded.end_date,
    budget = excluded.budget, currency = excluded.currency
  where s.trip_id = trip_id;
  perform private.refuse_if(not found, 'stay_not_found');

  perform private.refuse_if(count(*) > 100, 'stay_limit', '100'),
    private.refuse_if(max(s.end_date) - min(s.start_date) + 1 > 366, 'trip_length_limit', '366')
  from public.stays s where s.trip_id = trip_id;
  perform private.move_start_date_costs(trip_id, previous_start);
end $$;

create function public.delete_stay(stay_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  trip_id uuid := (select s.trip_id from public.stays s where s.id = stay_id);
  previous_start date;
begin
  if private.lock_as_owner(trip_id) then
    previous_start := private.get_trip_start(trip_id);
    delete from public.stays s where s.id = stay_id;
    perform private.refuse_if(count(*) = 0, 'last_stay') from public.stays s where s.trip_id = trip_id;
    perform private.move_start_date_costs(trip_id, previous_start);
  end if;
end $$;
